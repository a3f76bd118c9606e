import { ordersApi } from '../api/ordersApi';
import { isOrderOfAttempt } from '../orderSubmission';
import { draftReplaced } from '../slices/bookingDraft';
import type { Effect } from '../types';

/** An event only tells that an order changed. What the screens show comes from HTTP. */
export const refreshOrders: Effect = ({ dispatch, getState, services }) => [
  services.socket.onEvent('order:status', ({ orderId, version }) => {
    const cachedOrder = ordersApi.endpoints.getOrder.select({ orderId })(getState()).data;
    if (cachedOrder && version < cachedOrder.version) return;
    dispatch(ordersApi.util.invalidateTags(['Order']));
  }),
];

/** Ends a booking whose confirmation succeeded although the app never saw the reply. */
export const detectPlacedOrder: Effect = ({ dispatch, getState, startListening }) => [
  startListening({
    matcher: ordersApi.endpoints.getActiveOrder.matchFulfilled,
    effect({ payload: { order } }) {
      const attempt = getState().payments.attempts.order;
      if (order && attempt && isOrderOfAttempt(order, attempt.idempotencyKey)) {
        dispatch(draftReplaced({}));
      }
    },
  }),
];
