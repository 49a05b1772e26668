import { useQuery } from '@tanstack/react-query';
import { loadApprovedRoute } from '@/data/permits/route.service';
import { selectPermit } from '@/data/permits/selectors';
import { useAppSelector } from '@/store';

/** The route of the given revision, or of the newest that the device knows of. */
export function useApprovedRoute(id: string, revision?: number) {
  const newest = useAppSelector((state) => selectPermit(state, id)?.revision);
  const wanted = revision ?? newest;
  return useQuery({
    queryKey: ['approved-route', id, wanted],
    queryFn: () => loadApprovedRoute(id, wanted!),
    enabled: wanted !== undefined,
    // A revision never changes.
    staleTime: Infinity,
    structuralSharing: false,
  });
}
