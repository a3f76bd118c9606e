import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Coordinates } from '@/features/map/coordinates';

interface DeviceLocationState {
  /** The last known position. */
  position: Coordinates | null;
  isLocating: boolean;
}

const initialState: DeviceLocationState = { position: null, isLocating: false };

export const deviceLocationSlice = createSlice({
  name: 'deviceLocation',
  initialState,
  reducers: {
    locatingStarted: (state) => ({ ...state, isLocating: true }),
    locatingFinished: (state, { payload }: PayloadAction<Coordinates | null>) => ({
      position: payload ?? state.position,
      isLocating: false,
    }),
  },
  selectors: { selectDeviceLocation: (state) => state },
});

export const { locatingStarted, locatingFinished } = deviceLocationSlice.actions;
export const { selectDeviceLocation } = deviceLocationSlice.selectors;
