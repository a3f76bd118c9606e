import { isOrderActive, wasOrderStopped } from '@/features/orders/status';
import type { OrderSummary } from '@/store/api/generated';

export type OrderListItem =
  { type: 'heading'; key: 'active' | 'past' } | { type: 'order'; key: string; order: OrderSummary };

/** Puts the orders under the headings Active and Past, and omits an empty group. */
export function groupOrders(orders: readonly OrderSummary[]): OrderListItem[] {
  return (['active', 'past'] as const).flatMap((group): OrderListItem[] => {
    const rows = orders
      .filter((order) => isOrderActive(order.status) === (group === 'active'))
      .map((order) => ({ type: 'order' as const, key: order.id, order }));
    return rows.length > 0 ? [{ type: 'heading', key: group }, ...rows] : [];
  });
}

/** Returns what the order costs the customer: only the fee, if it was not delivered. */
export function calculateCost(order: OrderSummary): number {
  return wasOrderStopped(order.status) ? order.cancelFeeHalalas : order.totalHalalas;
}
