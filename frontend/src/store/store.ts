import { combineSlices, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import { restored } from './actions';
import { accountSlice } from './slices/account.slice';
import { lockoutSlice } from './slices/lockout.slice';
import { offlineSlice } from './slices/offline.slice';
import { outboxSlice } from './slices/outbox.slice';
import { paceSlice } from './slices/pace.slice';
import { permitsSlice } from './slices/permits.slice';
import { settingsSlice } from './slices/settings.slice';
import { storageSlice } from './slices/storage.slice';
import { transfersSlice } from './slices/transfers.slice';
import { tripSlice } from './slices/trip.slice';

const slices = combineSlices(
  accountSlice,
  lockoutSlice,
  offlineSlice,
  outboxSlice,
  paceSlice,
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
