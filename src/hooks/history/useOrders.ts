import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { groupOrders } from '@/features/history/orderList';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useLoadNextPage } from '@/hooks/app/useLoadNextPage';
import { usePullToRefresh } from '@/hooks/app/usePullToRefresh';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useOpenOrder } from '@/hooks/orders/useOpenOrder';
import { useListOrderPagesInfiniteQuery } from '@/store/api/historyApi';

export function useOrders() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useListOrderPagesInfiniteQuery();
  const { data, error, isFetching, isFetchingNextPage } = query;
  const { isRefreshing, refreshList: refreshOrders } = usePullToRefresh(query.refetch);
  const items = useMemo(
    () => data && groupOrders(data.pages.flatMap((page) => page.items)),
    [data],
  );

  return {
    items,
    // Offline, the banner already explains why the list may be old.
    error: isFetching || (data && !isOnline) ? undefined : error,
    isRefreshing,
    isFetchingNextPage,
    refreshOrders,
    loadNextPage: useLoadNextPage(query),
    bookAgain: useBookAgain(),
    openOrder: useOpenOrder(),
    startBooking: () => navigation.navigate('LocationPicker', { stop: 'pickup' }),
  };
}
