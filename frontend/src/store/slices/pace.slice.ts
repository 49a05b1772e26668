import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** By language: how much longer than estimated the device's voice takes to say something. */
type Ratios = Record<string, number>;

export const paceSlice = createSlice({
  name: 'pace',
  initialState: {} as Ratios,
  reducers: {
    paceLearned: (_state, { payload }: PayloadAction<Ratios>) => payload,
  },
});

export const { paceLearned } = paceSlice.actions;
