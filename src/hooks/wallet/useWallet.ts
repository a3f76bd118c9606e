import { useLoadNextPage } from '@/hooks/app/useLoadNextPage';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useGetWalletQuery, useListWalletEntriesInfiniteQuery } from '@/store/api/walletApi';

export function useWallet() {
  const summary = useGetWalletQuery();
  const history = useListWalletEntriesInfiniteQuery();
  const { isRefreshing, refreshList } = usePullToRefresh(() =>
    Promise.all([summary.refetch(), history.refetch()]),
  );

  return {
    wallet: summary.data,
    entries: history.data?.pages.flatMap((page) => page.items),
    error: summary.error ?? history.error,
    isRefreshing,
    isLoadingNextPage: history.isFetchingNextPage,
    hasNextPageFailed: history.isFetchNextPageError,
    refreshList,
    loadNextPage: useLoadNextPage(history),
  };
}
