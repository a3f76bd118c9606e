import { useState } from 'react';

import { useLoadNextPage } from '@/hooks/app/useLoadNextPage';
import { useGetWalletQuery, useListWalletEntriesInfiniteQuery } from '@/store/api/walletApi';

export function useWallet() {
  const summary = useGetWalletQuery();
  const history = useListWalletEntriesInfiniteQuery();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await Promise.all([summary.refetch(), history.refetch()]);
    setIsRefreshing(false);
  }

  return {
    wallet: summary.data,
    entries: history.data?.pages.flatMap((page) => page.items),
    error: summary.error ?? history.error,
    isRefreshing,
    isLoadingNextPage: history.isFetchingNextPage,
    hasNextPageFailed: history.isFetchNextPageError,
    refresh,
    loadNextPage: useLoadNextPage(history),
  };
}
