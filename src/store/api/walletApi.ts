import { generatedApi, type WalletEntryPage } from './generated';

const walletApi = generatedApi
  .enhanceEndpoints({
    endpoints: {
      getWallet: { providesTags: ['Wallet'] },
      refundWalletBalance: { invalidatesTags: ['Wallet'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      listWalletEntries: build.infiniteQuery<WalletEntryPage, void, string | null>({
        query: ({ pageParam }) => ({
          url: '/wallet/transactions',
          params: { cursor: pageParam ?? undefined },
        }),
        infiniteQueryOptions: {
          initialPageParam: null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        providesTags: ['Wallet'],
      }),
    }),
  });

export const {
  useGetWalletQuery,
  useListWalletEntriesInfiniteQuery,
  useRefundWalletBalanceMutation,
  useTopUpWalletMutation,
} = walletApi;
