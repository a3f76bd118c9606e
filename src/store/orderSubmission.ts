import { isOrderActive } from '@/features/orders/status';

import type { OrderDetail, OrderRequest } from './api/generated';
import { ordersApi } from './api/ordersApi';
import type { PaymentSource, Submission } from './paymentAttempts';
import type { AppThunk } from './types';

/** Creates the order and holds its total. The submission's value is the order's id. */
export const submitOrder =
  (
    idempotencyKey: string,
    orderRequest: OrderRequest,
    source: PaymentSource | null,
  ): AppThunk<Promise<Submission<string>>> =>
  async (dispatch) => {
    const { order, orderKey } = await dispatch(createOpenOrder(idempotencyKey, orderRequest));
    if (order.status !== 'pending_payment') return { payment: null, value: order.id };
    return dispatch(submitOrderPayment(orderKey, order.id, source));
  };

/** A null `source` pays from the wallet. */
export const submitOrderPayment =
  (
    idempotencyKey: string,
    orderId: string,
    source: PaymentSource | null,
  ): AppThunk<Promise<Submission<string>>> =>
  async (dispatch) => {
    const request = ordersApi.endpoints.authorizePayment.initiate({
      'Idempotency-Key': idempotencyKey,
      authorizationRequest: { orderId, source: source ?? { type: 'wallet' } },
    });
    const { payment } = await dispatch(request).unwrap();
    return { payment, value: orderId };
  };

/**
 * A key that is retried much later can belong to an order that has ended since. The next key is
 * derived from it, so that every further retry reaches the same new order.
 */
const createOpenOrder =
  (
    idempotencyKey: string,
    orderRequest: OrderRequest,
  ): AppThunk<Promise<{ order: OrderDetail; orderKey: string }>> =>
  async (dispatch) => {
    for (let index = 0; ; index += 1) {
      const orderKey = `${idempotencyKey}:${index}`;
      const request = ordersApi.endpoints.createOrder.initiate({
        'Idempotency-Key': orderKey,
        orderRequest,
      });
      const order = await dispatch(request).unwrap();
      if (order.status === 'pending_payment' || isOrderActive(order.status)) {
        return { order, orderKey };
      }
    }
  };

export function isOrderOfAttempt(order: OrderDetail, idempotencyKey: string): boolean {
  return order.idempotencyKey?.startsWith(`${idempotencyKey}:`) ?? false;
}
