import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { MAX_PHOTO_COUNT } from '@/constants/photos';

import type { ItemCode, Place, VehicleCode } from '../api/generated';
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
    itemCountChanged(state, { payload }: PayloadAction<{ code: ItemCode; count: number }>) {
      if (payload.count > 0) state.itemCounts[payload.code] = payload.count;
      else delete state.itemCounts[payload.code];
    },
    /** An upload can finish after its screen has closed and the draft has changed. */
    photoAdded(state, { payload }: PayloadAction<string>) {
      if (state.photoIds.length < MAX_PHOTO_COUNT) state.photoIds.push(payload);
    },
    photoRemoved(state, { payload }: PayloadAction<string>) {
      state.photoIds = state.photoIds.filter((photoId) => photoId !== payload);
    },
    /** Starts again from `payload`, or from nothing. */
    draftReplaced: (_, { payload }: PayloadAction<Partial<BookingDraft>>) => ({
      ...initialState,
      ...payload,
    }),
  },
  extraReducers: (builder) => builder.addCase(userDataCleared, () => initialState),
  selectors: { selectDraft: (state) => state },
});

export const { draftUpdated, itemCountChanged, photoAdded, photoRemoved, draftReplaced } =
  bookingDraftSlice.actions;
export const { selectDraft } = bookingDraftSlice.selectors;
