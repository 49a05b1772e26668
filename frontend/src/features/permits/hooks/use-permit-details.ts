import { useQuery } from '@tanstack/react-query';
import { refreshPermit } from '@/data/permits/refresh.service';
import { selectPermitDetails } from '@/data/permits/selectors';
import { useAppSelector } from '@/store';

/** What the device holds at once, refreshed behind it. `error` matters only without `details`. */
export function usePermitDetails(id: string, partId?: string) {
  const details = useAppSelector((state) => selectPermitDetails(state, id, partId));
  const { error, refetch } = useQuery({
    queryKey: ['permit-refresh', id, details?.permit.updatedAt],
    queryFn: () => refreshPermit(id).then(() => null),
    staleTime: 10_000,
  });
  return { details, error, retry: () => void refetch() };
}
