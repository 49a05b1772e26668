import { useQuery } from '@tanstack/react-query';
import { loadApprovedRoute } from '@/data/permits/route.service';
import { selectPermit } from '@/data/permits/selectors';
import { useAppSelector } from '@/store';

/** A part's route in the given revision, or of the newest that the device knows of. */
export function useApprovedRoute(id: string, partId: string | undefined, revision?: number) {
  const newest = useAppSelector((state) => selectPermit(state, id)?.revision);
  const wanted = revision ?? newest;
  return useQuery({
    queryKey: ['approved-route', id, wanted, partId],
    queryFn: () => loadApprovedRoute(id, wanted!, partId!),
    enabled: wanted !== undefined && partId !== undefined,
    // A revision never changes.
    staleTime: Infinity,
    structuralSharing: false,
  });
}
