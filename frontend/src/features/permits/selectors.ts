import type { Permit, PermitDetails } from '@otn/domain';
import { createSelector } from '@reduxjs/toolkit';
import { withUnsent } from '@/features/outbox/with-unsent';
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
