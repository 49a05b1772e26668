import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { accountSlice } from '@/features/auth/account.slice';
import { offlineSlice } from '@/features/offline/offline.slice';
import { transfersSlice } from '@/features/offline/transfers.slice';
import { outboxSlice } from '@/features/outbox/outbox.slice';
import { permitsSlice } from '@/features/permits/permits.slice';
import { settingsSlice } from '@/features/settings/settings.slice';
import { lockoutSlice } from '@/features/sharing/lockout.slice';
import { tripSlice } from '@/features/trip/trip.slice';
import { restored } from './actions';
import { storageSlice } from './storage.slice';

const slices = combineSlices(
  accountSlice,
  lockoutSlice,
  offlineSlice,
  outboxSlice,
  permitsSlice,
  settingsSlice,
  storageSlice,
  transfersSlice,
  tripSlice,
);

export type RootState = ReturnType<typeof slices>;

function reducer(state: RootState | undefined, action: UnknownAction): RootState {
  if (!restored.match(action)) return slices(state, action);
  const kept = action.payload.replacesAll ? undefined : state;
  return slices({ ...kept, ...action.payload.slices }, action);
}

export const store = configureStore({
  reducer,
  // These checks walk the whole state on every action, which a GPS fix cannot afford.
  middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
});
