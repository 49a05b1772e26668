import { nextPart, type Permit, type PermitDetails, type User } from '@otn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { withUnsent } from '@/data/outbox/with-unsent';
import type { RootState } from '@/store';
import type { KnownPermit } from '@/store/slices/permits.slice';
import { selectRunningTrip } from '@/store/slices/trip.slice';

export const selectPermit = (state: RootState, id: string): KnownPermit | undefined =>
  state.permits.byId?.[id];

export const isAssignedTo = ({ assignedTo }: Permit, user: User | null) =>
  !!user && !!assignedTo?.includes(user.id);

function selectRunningPartId(state: RootState, id: string) {
  const trip = selectRunningTrip(state);
  return trip?.permitId === id ? trip.partId : undefined;
}

/**
 * A permit as the user should see it: what the server said, with their unsent edits and arrivals on
 * top. Its part is the one asked for, or else the one that is being driven or is next.
 */
export const selectPermitDetails = createSelector(
  [
    selectPermit,
    (state: RootState, id: string) => state.permits.details[id],
    (state: RootState) => state.outbox.edits,
    (state: RootState, id: string) => state.trip.arrivals[id],
    (state: RootState, id: string, partId?: string) => partId ?? selectRunningPartId(state, id),
  ],
  (permit, rest, edits, arrivals, wantedId): PermitDetails | undefined => {
    if (!permit || !rest) return undefined;
    const details = withUnsent({ ...rest, permit }, edits);
    const parts = details.parts.map((part) =>
      arrivals?.includes(part.id) ? { ...part, driven: true } : part,
    );
    const part = parts.find(({ id }) => id === wantedId) ?? nextPart(parts, arrivals?.at(-1));
    const { id: partId, vehicleProfile, vehicleEdit } = part;
    return { ...details, parts, partId, vehicleProfile, vehicleEdit };
  },
);

/** Where the approved length and the driver's own differ, the longer keeps a stretch in force. */
export function selectVehicleLengthM(state: RootState, id: string, partId?: string): number {
  const { vehicleProfile, vehicleEdit } = selectPermitDetails(state, id, partId) ?? {};
  return Math.max(vehicleProfile?.lengthM ?? 0, vehicleEdit?.lengthM ?? 0);
}
