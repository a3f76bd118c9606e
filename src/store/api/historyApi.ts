import { generatedApi, type OrderPage } from './generated';
import { cacheOrder } from './ordersApi';

const historyApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      rateOrder: { invalidatesTags: ['Order'], onQueryStarted: cacheOrder },
      recordRatingPrompt: { invalidatesTags: ['Order'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listOrderPages: build.infiniteQuery<OrderPage, void, string | null>({
        query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam ?? undefined } }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (page) => page.nextCursor,
        },
        providesTags: ['Order'],
      }),
    }),
  });

export const {
  useGetInvoiceQuery,
  useListOrderPagesInfiniteQuery,
  useRateOrderMutation,
  useRecordRatingPromptMutation,
} = historyApi;
