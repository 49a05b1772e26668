import { useEffect, useState, useSyncExternalStore } from 'react';
import { draftCalls } from '@/api/drafts.api';
import { useLeaveWarning } from '@/components/forms/use-leave-warning';
import { beginVisit } from '@/data/outbox/draft-visit.service';
import { logged } from '@/lib/log';
import { useAppSelector } from '@/store';
import { type DraftSession, openDraftSession } from '../services/draft-session';

async function open(userId: string, permitId: string) {
  // The visit first: edits that are gone by then have reached the server.
  const { resumed, keep, end } = await beginVisit(userId, permitId);
  const server = draftCalls(userId, permitId);
  try {
    const base = resumed?.base ?? (await server.fetch());
    const session = openDraftSession({ ...server, keep }, resumed ?? { base, draft: base.draft });
    return { session, close: () => end(session.save) };
  } catch (error) {
    return { error, close: () => end() };
  }
}

/** Opens a permit's draft, with any edits that an earlier visit left unsent. */
export function useDraftSession(permitId: string) {
  const userId = useAppSelector((state) => state.account.user?.id ?? '');
  const [visits, setVisits] = useState(0);
  const [opened, setOpened] = useState<{ session?: DraftSession; error?: unknown }>();
  useEffect(() => {
    let isWanted = true;
    const opening = open(userId, permitId);
    void opening.then((result) => isWanted && setOpened(result));
    return () => {
      isWanted = false;
      setOpened(undefined);
      void opening.then(({ close }) => close());
    };
  }, [userId, permitId, visits]);
  return { ...opened, reopen: () => setVisits(visits + 1) };
}

/** Follows a session, and saves it whenever the page is hidden or closed. */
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
    return () => listening.abort();
  }, [session]);
  return state;
}
