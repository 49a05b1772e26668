import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { unsentDrafts } from '@/data/outbox/unsent-drafts';
import { useObservable } from '@/lib/use-observable';
import { useAppSelector } from '@/store';

/** The edits that wait in this browser, for one permit or for all. */
export function useUnsentDrafts(permitId?: string) {
  const userId = useAppSelector((state) => state.account.user?.id);
  const all = useObservable(unsentDrafts).filter((each) => !permitId || each.permitId === permitId);
  return { all, own: all.filter((each) => each.userId === userId) };
}

/** What the office shows of a permit is out of date once its waiting edits have gone. */
export function useRefreshAfterSending(isWaiting: boolean) {
  const queries = useQueryClient();
  useEffect(() => {
    if (isWaiting) return () => void queries.invalidateQueries({ queryKey: ['office'] });
  }, [isWaiting, queries]);
}
