import { useMutation, useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { findUnsentDrafts } from '@/data/outbox/draft-sender.service';
import { refreshPermit } from '@/data/permits';
import { AppError } from '@/lib/failure';
import { logged } from '@/lib/log';
import { releaseDraft } from '../api/editor.api';
import type { DraftSession } from '../services/draft-session';

/** Saves the draft, releases it, and opens the permit's page. */
export function useRelease(permitId: string, session: DraftSession) {
  const queries = useQueryClient();
  return useMutation({
    async mutationFn() {
      await session.save();
      const { base, saveError, conflict } = session.getState();
      if (saveError) throw saveError;
      if (conflict) throw new AppError('conflict');
      const unsent = await findUnsentDrafts();
      // The step names them, and keeps its button off until they are sent or discarded.
      if (unsent.some((each) => each.permitId === permitId)) throw new AppError('blocked');
      await releaseDraft(permitId, base.version);
    },
    onSuccess() {
      refreshPermit(permitId).catch(logged('fetch the released permit'));
      void queries.invalidateQueries({ refetchType: 'none' });
      router.navigate(`/office/permits/${permitId}`);
    },
    // A conflict is then shown with what the other dispatcher changed.
    onError: () => void session.refresh().catch(logged('fetch the draft')),
  });
}
