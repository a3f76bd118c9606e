import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Place, VehicleCode } from '../api/generated';
import { userDataCleared } from './session';

export interface BookingDraft {
  pickup: Place | null;
  dropoff: Place | null;
  vehicleCode: VehicleCode | null;
  loaderCount: number;
  itemCounts: Record<string, number>;
  itemDescription: string;
  /** The ids of the finished uploads. */
  photoIds: string[];
  deliveryCodeEnabled: boolean;
}

const initialState: BookingDraft = {
  pickup: null,
  dropoff: null,
  vehicleCode: null,
  loaderCount: 0,
  itemCounts: {},
  itemDescription: '',
  photoIds: [],
  deliveryCodeEnabled: false,
};

export const bookingDraftSlice = createSlice({
  name: 'bookingDraft',
  initialState,
  reducers: {
    draftUpdated: (state, { payload }: PayloadAction<Partial<BookingDraft>>) => ({
      ...state,
      ...payload,
    }),
    /** Starts again from `payload`, or from nothing. */
    draftReplaced: (_, { payload }: PayloadAction<Partial<BookingDraft>>) => ({
      ...initialState,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(userDataCleared, () => initialState),
  selectors: { selectDraft: (state) => state },
});

export const { draftUpdated, draftReplaced } = bookingDraftSlice.actions;
export const { selectDraft } = bookingDraftSlice.selectors;
