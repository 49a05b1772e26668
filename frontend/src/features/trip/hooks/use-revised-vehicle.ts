import { selectOfflineCopy } from '@/data/offline';
import { selectPermitDetails } from '@/data/permits';
import { useAppSelector } from '@/store';

/** A part's approved vehicle in a revision that the device holds, and in the newest. */
export const useRevisedVehicle = (permitId: string, partId: string, known: number) => ({
  before: useAppSelector(
    (state) =>
      selectOfflineCopy(state, permitId, known)?.parts.find(({ id }) => id === partId)
        ?.vehicleProfile,
  ),
  after: useAppSelector((state) => selectPermitDetails(state, permitId, partId)?.vehicleProfile),
});
