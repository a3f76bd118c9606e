import { skipToken } from '@reduxjs/toolkit/query';

import { getOrderScreen } from '@/features/orders/status';
import type { ArrivalEstimate, OrderStatus, OrderSummary, Stop } from '@/store/api/generated';
import { useGetTrackingQuery } from '@/store/api/trackingApi';

const REFRESH_INTERVAL_MS = 30_000;

const DESTINATIONS: Partial<Record<OrderStatus, Stop>> = {
  assigned: 'pickup',
  in_transit: 'dropoff',
};

/** Returns the driver's route and time to their next stop, or null while there is none. */
export function useArrivalEstimate(
  order: Pick<OrderSummary, 'id' | 'status'> | null | undefined,
): ArrivalEstimate | null {
  const isTracked = order && getOrderScreen(order.status) === 'Tracking';
  const { estimate } = useGetTrackingQuery(isTracked ? { orderId: order.id } : skipToken, {
    pollingInterval: REFRESH_INTERVAL_MS,
    skipPollingIfUnfocused: true,
    selectFromResult: ({ currentData }) => ({ estimate: currentData?.estimate }),
  });
  return order && estimate && estimate.destination === DESTINATIONS[order.status] ? estimate : null;
}
