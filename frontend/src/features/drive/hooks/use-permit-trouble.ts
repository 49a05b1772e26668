import { selectPermit } from '@/data/permits';
import { permitTrouble } from '@/runtime/trip/permit-trouble';
import { useAppSelector } from '@/store';
import type { StoredTrip } from '@/store/slices/trip.slice';

export const usePermitTrouble = (trip: StoredTrip) =>
  useAppSelector((state) => {
    const permit = selectPermit(state, trip.permitId);
    return permit && permitTrouble(permit, trip, Date.now());
  });
