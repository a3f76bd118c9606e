import type { Dispatch } from '@reduxjs/toolkit';

import { type AuthorizationResult, generatedApi, type OrderDetail } from './generated';

interface WriteLifecycle {
  dispatch: Dispatch;
  queryFulfilled: Promise<{ data: OrderDetail | AuthorizationResult }>;
}

/** Lets the next screen show a write's result at once, without waiting for its own request. */
export async function cacheOrder(_: unknown, { dispatch, queryFulfilled }: WriteLifecycle) {
  const result = await queryFulfilled.catch(() => undefined);
  if (!result) return;
  const order = 'order' in result.data ? result.data.order : result.data;
  const entry = { endpointName: 'getOrder', arg: { orderId: order.id }, value: order } as const;
  dispatch(generatedApi.util.upsertQueryEntries([entry]));
}

export const ordersApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getActiveOrder: { providesTags: ['Order'] },
    getOrder: { providesTags: ['Order'] },
    createOrder: { invalidatesTags: ['Order'], onQueryStarted: cacheOrder },
    authorizePayment: { invalidatesTags: ['Order'], onQueryStarted: cacheOrder },
    cancelOrder: { invalidatesTags: ['Order', 'Wallet'], onQueryStarted: cacheOrder },
  },
});

export const { useCancelOrderMutation, useGetActiveOrderQuery, useGetOrderQuery } = ordersApi;
