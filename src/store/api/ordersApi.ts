import type { Dispatch } from '@reduxjs/toolkit';

import { type AuthorizationResult, generatedApi, type OrderDetail } from './generated';

interface WriteLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: OrderDetail | AuthorizationResult }>;
}

/** Shows a write's result at once, without waiting for the refetch. */
export async function cacheOrder(_: unknown, { dispatch, queryFulfilled }: WriteLifecycle) {
  const result = await queryFulfilled.catch(() => undefined);
  if (!result) return;
  const order = 'order' in result.data ? result.data.order : result.data;
  // 3-D Secure is about to make this reply outdated.
  if (order.status === 'pending_payment') return;
  const entry = { endpointName: 'getOrder', arg: { orderId: order.id }, value: order } as const;
  dispatch(generatedApi.util.upsertQueryEntries([entry]));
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
