import type { Permit, PermitDetails } from '@otn/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `revoked` is the device's own note on a permit that it keeps only for the trip under way. */
export type KnownPermit = Permit & { revoked?: boolean };

interface PermitsState {
  /** The newest word on each permit. Null until the list has been loaded once. */
  byId: Record<string, KnownPermit> | null;
  /** The rest of each permit that was opened or downloaded, as of `updatedAt`. */
  details: Record<
    string,
    Pick<PermitDetails, 'parts' | 'contacts' | 'documents'> & Pick<Permit, 'updatedAt'>
  >;
}

const initialState: PermitsState = { byId: null, details: {} };

/** Answers can overtake each other, and an old one must not undo a newer one. */
function keepNewer(state: PermitsState, permit: Permit): boolean {
  const known = (state.byId ??= {})[permit.id];
  if (known && known.updatedAt > permit.updatedAt) return false;
  state.byId[permit.id] = permit;
  return true;
}

export const permitsSlice = createSlice({
  name: 'permits',
  initialState,
  reducers: {
    permitsReceived(state, { payload }: PayloadAction<KnownPermit[]>) {
      state.byId ??= {};
      for (const permit of payload) keepNewer(state, permit);
    },
    detailsReceived(state, { payload }: PayloadAction<PermitDetails>) {
      const { permit, parts, contacts, documents } = payload;
      if (!keepNewer(state, permit) && state.details[permit.id]) return;
      const { updatedAt } = permit;
      state.details[permit.id] = { parts, contacts, documents, updatedAt };
    },
    permitsRemoved(state, { payload: ids }: PayloadAction<string[]>) {
      for (const id of ids) {
        delete state.byId?.[id];
        delete state.details[id];
      }
    },
    permitsForgotten: () => initialState,
  },
});

export const { permitsReceived, detailsReceived, permitsRemoved, permitsForgotten } =
  permitsSlice.actions;
