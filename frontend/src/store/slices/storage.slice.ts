import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const storageSlice = createSlice({
  name: 'storage',
  initialState: { isFailing: false },
  reducers: {
    writeEnded: (_state, { payload }: PayloadAction<{ isFailing: boolean }>) => payload,
  },
});

export const { writeEnded } = storageSlice.actions;
