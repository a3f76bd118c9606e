import { ordersApi, useGetOrderQuery } from '@/store/api/ordersApi';
import { getLoadError } from '@/store/api/queryResult';

/** Until the order loads, falls back on the active order, which is stored for offline launches. */
export function useOrder(orderId: string) {
  const query = useGetOrderQuery({ orderId });
  const activeQuery = ordersApi.endpoints.getActiveOrder.useQueryState();
  const activeOrder = activeQuery.data?.order;
  const order = query.currentData ?? (activeOrder?.id === orderId ? activeOrder : undefined);
  return {
    order,
    /** When `order.serverTime` arrived, on the phone's clock. */
    receivedAtMs: (query.currentData ? query : activeQuery).fulfilledTimeStamp ?? 0,
    error: order ? undefined : getLoadError(query),
    reloadOrder: query.refetch,
  };
}
