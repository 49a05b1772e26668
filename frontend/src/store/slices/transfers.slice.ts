import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Transfer =
  | { phase: 'preparing' }
  | { phase: 'loading'; doneBytes: number; totalBytes: number }
  | { phase: 'failed'; code: string };

/** The downloads of this run of the app, by permit. Not stored. */
export const transfersSlice = createSlice({
  name: 'transfers',
  initialState: {} as Record<string, Transfer | undefined>,
  reducers: {
    transferChanged(state, { payload }: PayloadAction<{ permitId: string; transfer?: Transfer }>) {
      state[payload.permitId] = payload.transfer;
    },
  },
});

export const { transferChanged } = transfersSlice.actions;
