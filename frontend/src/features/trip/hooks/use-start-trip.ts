import { useMutation } from '@tanstack/react-query';
import { startTrip } from '@/runtime/trip/trips';

/** The data is why the trip cannot start, or null once it runs. */
export const useStartTrip = (...trip: Parameters<typeof startTrip>) =>
  useMutation({ mutationFn: () => startTrip(...trip) });
