import { useQuery } from '@tanstack/react-query';
import { resumeTrip } from '@/runtime/trip/trips';

/** Has the stored trip guided again, once for each visit to Drive. */
export const useResumedTrip = (tripId: string | undefined) =>
  useQuery({
    queryKey: ['resumed', tripId],
    queryFn: () => resumeTrip().then(() => tripId),
    staleTime: Infinity,
    gcTime: 0,
  });
