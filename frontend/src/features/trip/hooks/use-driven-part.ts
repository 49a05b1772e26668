import { usePartTitle } from '@/i18n/part-title';
import { useAppSelector } from '@/store';
import type { StoredTrip } from '@/store/slices/trip.slice';

/** The title of a trip's part, where its permit has several. */
export function useDrivenPart(trip: StoredTrip | null) {
  const titleOf = usePartTitle();
  const parts = useAppSelector((state) => trip && state.permits.details[trip.permitId]?.parts);
  const part = parts?.find(({ id }) => id === trip?.partId);
  return part && parts!.length > 1 ? titleOf(part) : undefined;
}
