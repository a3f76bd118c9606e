import { generatedApi, type OrderPage } from './generated';
import { cacheOrder } from './ordersApi';
import { definePagedQuery } from './paging';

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
        ...definePagedQuery('/orders'),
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
