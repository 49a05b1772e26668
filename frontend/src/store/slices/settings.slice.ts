import type { Units, RouteOptions } from '@otn/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@/i18n/languages';

export interface Settings {
  /** Null follows the account, and then the device. */
  language: Language | null;
  voiceOn: boolean;
  /** From 0 to 1. */
  volume: number;
  units: Units;
  appearance: 'system' | 'light' | 'dark';
  escortByDefault: boolean;
  escortVehicle: RouteOptions;
  /** The truck and the options last used in free navigation. */
  truck: RouteOptions;
}

const vehicle = (
  lengthM: number,
  widthM: number,
  heightM: number,
  totalWeightT: number,
  loadT: number,
) => ({
  lengthM,
  widthM,
  heightM,
  totalWeightT,
  axles: [{ loadT }],
  avoidMotorways: false,
  avoidTolls: false,
});

const initialState: Settings = {
  language: null,
  voiceOn: true,
  volume: 1,
  units: 'metric',
  appearance: 'system',
  escortByDefault: false,
  // A van with a roof sign, and the largest articulated truck that needs no permit.
  escortVehicle: vehicle(6, 2.1, 3.2, 3.5, 2.2),
  truck: vehicle(16.5, 2.55, 4, 40, 11.5),
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }: PayloadAction<Partial<Settings>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
