import type { Dispatch } from '@reduxjs/toolkit';

import { type AuthorizationResult, generatedApi, type OrderDetail } from './generated';

interface WriteLifecycle {
  dispatch: Dispatch;
  getState: () => { api: ReturnType<typeof generatedApi.reducer> };
  queryFulfilled: Promise<{ data: OrderDetail | AuthorizationResult }>;
}

/** Shows a write's result at once, without waiting for the refetch. */
export async function cacheOrder(
  _: unknown,
  { dispatch, getState, queryFulfilled }: WriteLifecycle,
) {
  const result = await queryFulfilled.catch(() => undefined);
  if (!result) return;
  const order = 'order' in result.data ? result.data.order : result.data;
  // 3-D Secure is about to make this reply outdated.
  if (order.status === 'pending_payment') return;
  const arg = { orderId: order.id };
  const cachedOrder = generatedApi.endpoints.getOrder.select(arg)(getState()).data;
  // An event can bring a later status before a slow reply arrives.
  if (cachedOrder && order.version < cachedOrder.version) return;
  dispatch(generatedApi.util.upsertQueryEntries([{ endpointName: 'getOrder', arg, value: order }]));
}

export const ordersApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getActiveOrder: { providesTags: ['Order'] },
    getOrder: { providesTags: ['Order'] },
    createOrder: { invalidatesTags: ['Order'] },
    authorizePayment: { invalidatesTags: ['Order'], onQueryStarted: cacheOrder },
    cancelOrder: { invalidatesTags: ['Order', 'Wallet'], onQueryStarted: cacheOrder },
  },
});

export const { useCancelOrderMutation, useGetActiveOrderQuery, useGetOrderQuery } = ordersApi;
