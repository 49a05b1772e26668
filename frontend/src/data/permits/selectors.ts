import type { Permit, PermitDetails } from '@otn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { withUnsent } from '@/data/outbox/with-unsent';
import type { RootState } from '@/store';

export const selectPermit = (state: RootState, id: string): Permit | undefined =>
  state.permits.byId?.[id];

/** A permit as the user should see it: what the server said, with their unsent edits on top. */
export const selectPermitDetails = createSelector(
  [
    selectPermit,
    (state: RootState, id: string) => state.permits.details[id],
    (state: RootState) => state.outbox.edits,
  ],
  (permit, rest, edits): PermitDetails | undefined =>
    permit && rest && withUnsent({ ...rest, permit }, edits),
);

/** Where the approved length and the driver's own differ, the longer keeps a stretch in force. */
export function selectVehicleLengthM(state: RootState, id: string): number {
  const { vehicleProfile, vehicleEdit } = selectPermitDetails(state, id) ?? {};
  return Math.max(vehicleProfile?.lengthM ?? 0, vehicleEdit?.lengthM ?? 0);
}
