import type { Customer } from './Customer';

/** Creates a completed order for which the app has already asked for a rating. */
export async function createPastOrder(
  customer: Customer,
  options: Parameters<Customer['createOrder']>[0] = {},
) {
  const order = await customer.createOrder({ ...options, status: 'completed' });
  await customer.api.put(`/orders/${order.id}/rating-prompt`, {});
  return order;
}
