import { ordersApi } from '../api/ordersApi';
import type { Effect } from '../types';

/** An event only tells that an order changed. What the screens show comes from HTTP. */
export const refreshOrders: Effect = ({ dispatch, getState, services }) => [
  services.socket.onEvent('order:status', ({ orderId, version }) => {
    const cachedOrder = ordersApi.endpoints.getOrder.select({ orderId })(getState()).data;
    if (cachedOrder && version < cachedOrder.version) return;
    dispatch(ordersApi.util.invalidateTags(['Order']));
  }),
];
