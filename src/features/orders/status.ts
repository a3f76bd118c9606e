import type { OrderStatus } from '@/store/api/generated';

/** The steps through which the driver moves an order. */
export const DELIVERY_STEPS: readonly OrderStatus[] = [
  'assigned',
  'arrived_pickup',
  'loading',
  'in_transit',
  'delivered',
];

export function isOrderActive(status: OrderStatus): boolean {
  return status === 'searching' || DELIVERY_STEPS.includes(status);
}

/** Tells whether the order ended without a delivery. */
export function wasOrderStopped(status: OrderStatus): boolean {
  return status === 'cancelled' || status === 'expired';
}

/** Returns the screen that shows an order in `status`. */
export function getOrderScreen(status: OrderStatus): 'Searching' | 'Tracking' | 'OrderDetail' {
  if (status === 'searching') return 'Searching';
  return DELIVERY_STEPS.includes(status) && status !== 'delivered' ? 'Tracking' : 'OrderDetail';
}

/** For an order that the customer is following: Searching also offers the retry after expiry. */
export function getLiveOrderScreen(status: OrderStatus) {
  return status === 'expired' ? 'Searching' : getOrderScreen(status);
}
