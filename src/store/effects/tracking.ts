import { calculateDistanceMeters } from '@/features/map/coordinates';

import type { DriverLocationEvent } from '../api/generated';
import { trackingApi } from '../api/trackingApi';
import {
  DELAY_THRESHOLD_SECONDS,
  driverChanged,
  positionDelayed,
  positionReported,
} from '../slices/driverPosition';
import type { Effect } from '../types';

const ESTIMATE_REFRESH_METERS = 100;

export const trackDriver: Effect = ({ dispatch, getState, services, startListening }) => {
  const { getTracking } = trackingApi.endpoints;
  const refreshEstimate = () => dispatch(trackingApi.util.invalidateTags(['Tracking']));

  function isEstimateOutdated(position: DriverLocationEvent): boolean {
    const { data, isSuccess } = getTracking.select({ orderId: position.orderId })(getState());
    if (!isSuccess) return false;
    const origin = data.position;
    return !origin || calculateDistanceMeters(origin, position) > ESTIMATE_REFRESH_METERS;
  }

  return [
    services.socket.onEvent('driver:location', (position) => {
      dispatch(positionReported({ orderId: position.orderId, position, ageSeconds: 0 }));
      if (isEstimateOutdated(position)) refreshEstimate();
    }),
    services.socket.onEvent('order:status', ({ status }) => {
      if (status === 'searching') dispatch(driverChanged());
      refreshEstimate();
    }),
    startListening({
      matcher: getTracking.matchFulfilled,
      effect({ payload: { position, positionAgeSeconds: ageSeconds }, meta }) {
        const { orderId } = meta.arg.originalArgs;
        if (ageSeconds !== null) dispatch(positionReported({ orderId, position, ageSeconds }));
      },
    }),
    startListening({
      predicate: (_, state, previous) =>
        state.driverPosition.report !== previous.driverPosition.report,
      // A timer measures the delay, so it does not matter what time the phone thinks it is.
      async effect(_, { cancelActiveListeners, delay }) {
        cancelActiveListeners();
        const { report, isDelayed } = getState().driverPosition;
        if (!report || isDelayed) return;
        await delay((DELAY_THRESHOLD_SECONDS - report.ageSeconds) * 1000);
        dispatch(positionDelayed());
      },
    }),
  ];
};
