import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { DriverLocationEvent, OrderDetail } from '../api/generated';
import { userDataCleared } from './session';

/** What the socket or `GET /orders/{id}/tracking` says about the driver. */
interface PositionReport {
  orderId: string;
  position: DriverLocationEvent | null;
  /** The position's age when it arrived. Without a position, the time since assignment. */
  ageSeconds: number;
}

interface DriverPositionState {
  report: PositionReport | null;
  isDelayed: boolean;
}

export const DELAY_THRESHOLD_SECONDS = 60;

const initialState: DriverPositionState = { report: null, isDelayed: false };

/** Both times come from the server's clock. */
function isOutdated(report: PositionReport, current: PositionReport | null): boolean {
  if (current?.orderId !== report.orderId || !current.position) return false;
  if (!report.position) return true;
  const difference =
    Date.parse(report.position.recordedAt) - Date.parse(current.position.recordedAt);
  return difference < 0 || (difference === 0 && report.ageSeconds <= current.ageSeconds);
}

export const driverPositionSlice = createSlice({
  name: 'driverPosition',
  initialState,
  reducers: {
    positionReported(state, { payload: report }: PayloadAction<PositionReport>) {
      if (isOutdated(report, state.report)) return state;
      return { report, isDelayed: report.ageSeconds >= DELAY_THRESHOLD_SECONDS };
    },
    positionDelayed: (state) => ({ ...state, isDelayed: true }),
    driverChanged: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(userDataCleared, () => initialState),
  selectors: {
    selectDriverPosition({ report }, order: OrderDetail) {
      const isOfOrder =
        report?.orderId === order.id && report.position?.driverId === order.driver?.id;
      return isOfOrder ? report.position : null;
    },
    selectIsPositionDelayed: ({ report, isDelayed }, orderId: string) =>
      isDelayed && report?.orderId === orderId,
  },
});

export const { driverChanged, positionDelayed, positionReported } = driverPositionSlice.actions;
export const { selectDriverPosition, selectIsPositionDelayed } = driverPositionSlice.selectors;
