import { searchTextOf, searchWords, statusAt, type Permit, type PermitStatus } from '@otn/domain';
import { useQuery } from '@tanstack/react-query';
import { LISTED_PERMITS, searchPermits } from '@/api/permits.api';
import { refreshPermits } from '@/data/permits/refresh.service';
import { isAssignedTo } from '@/data/permits/selectors';
import { useNow } from '@/lib/use-now';
import { useAppSelector } from '@/store';

const RETRY_EVERY_MS = 5_000;

/** What can be driven stands first. Within that the user's own do, and then those on the device. */
const RANKS: Record<PermitStatus, number> = {
  inTrip: 0,
  ready: 0,
  completed: 0,
  draft: 1,
  expired: 2,
  withdrawn: 2,
};

export function usePermitList(search: string) {
  const byId = useAppSelector((state) => state.permits.byId);
  const copies = useAppSelector((state) => state.offline.copies);
  const user = useAppSelector((state) => state.account.user);
  const nowMs = useNow();
  const stored = Object.values(byId ?? {});
  const words = searchWords(search);

  const refresh = useQuery({
    queryKey: ['permit-list-refresh'],
    queryFn: () => refreshPermits().then(() => null),
    // A connection can come back with no word from the system.
    refetchInterval: ({ state }) => state.error !== null && RETRY_EVERY_MS,
  });
  const older = useQuery({
    queryKey: ['permit-search', words],
    queryFn: () => searchPermits(search),
    enabled: words.join('').length > 1 && stored.length >= LISTED_PERMITS,
  });

  const rank = (permit: Permit) =>
    4 * RANKS[statusAt(permit, nowMs)] +
    (isAssignedTo(permit, user) ? 0 : 2) +
    (copies[permit.id] ? 0 : 1);
  const permits = stored
    .filter((permit) => words.every((word) => searchTextOf(permit.id, permit).includes(word)))
    .concat(older.data?.filter(({ id }) => !byId?.[id]) ?? [])
    .map((permit) => ({ permit, rank: rank(permit) }))
    .sort((a, b) => a.rank - b.rank || (a.permit.updatedAt < b.permit.updatedAt ? 1 : -1))
    .map(({ permit }) => permit);

  return {
    permits,
    storedCount: stored.length,
    isLoaded: byId !== null,
    error: refresh.error,
    refresh: refresh.refetch,
  };
}
