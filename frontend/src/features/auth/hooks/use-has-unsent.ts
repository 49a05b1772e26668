import { unsentDrafts } from '@/data/outbox/unsent-drafts';
import { useObservable } from '@/lib/use-observable';
import { useAppSelector } from '@/store';

/** Whether anything of the user's waits in the outbox. */
export function useHasUnsent() {
  const drafts = useObservable(unsentDrafts);
  return useAppSelector(
    ({ outbox, account }) =>
      outbox.edits.length + outbox.records.length > 0 ||
      drafts.some(({ userId }) => userId === account.user?.id),
  );
}
