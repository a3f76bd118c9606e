import { generatedApi, type WalletEntryPage } from './generated';
import { definePagedQuery } from './paging';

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
        ...definePagedQuery('/wallet/transactions'),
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
