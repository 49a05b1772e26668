import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useLeaveWarning } from '@/components/forms/use-leave-warning';
import { logged } from '@/lib/log';
import { useAppSelector } from '@/store';
import { fetchDraft, putDraft } from '../api/editor.api';
import { openBackup } from '../services/draft-backup';
import { type DraftSession, openDraftSession } from '../services/draft-session';

async function open(userId: string, permitId: string) {
  // The backup first: one that is gone by then has reached the server.
  const backup = await openBackup(userId, permitId);
  return openDraftSession(
    {
      fetch: () => fetchDraft(permitId),
      put: (next) => putDraft(permitId, next),
      ...backup,
    },
    await fetchDraft(permitId),
  );
}

/** Loads a permit's draft once for each visit, with any edits that earlier visits left unsaved. */
export function useDraftSession(permitId: string) {
  const userId = useAppSelector((state) => state.account.user?.id ?? '');
  return useQuery({
    queryKey: ['draft-session', userId, permitId],
    queryFn: () => open(userId, permitId),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}

/** Follows a session, and saves it whenever the page is hidden or left. */
export function useDraftState(session: DraftSession) {
  const state = useSyncExternalStore(session.subscribe, session.getState);
  useLeaveWarning(state.draft !== state.base.draft);
  useEffect(() => {
    const listening = new AbortController();
    const { signal } = listening;
    const save = () => void session.save();
    // A look that fails is made up for by the next save, which meets the same conflict.
    window.addEventListener(
      'focus',
      () => void session.refresh().catch(logged('fetch the draft')),
      { signal },
    );
    window.addEventListener('online', save, { signal });
    window.addEventListener('beforeunload', save, { signal });
    document.addEventListener('visibilitychange', save, { signal });
    return () => {
      listening.abort();
      save();
    };
  }, [session]);
  return state;
}
