import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';

import { groupOrders } from '@/features/history/orderList';
import { getOrderScreen } from '@/features/orders/status';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useLoadNextPage } from '@/hooks/app/useLoadNextPage';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import type { OrderSummary } from '@/store/api/generated';
import { useListOrderPagesInfiniteQuery } from '@/store/api/historyApi';

export function useOrders() {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const query = useListOrderPagesInfiniteQuery();
  const { data, error, isFetching, isFetchingNextPage } = query;
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = useMemo(
    () => data && groupOrders(data.pages.flatMap((page) => page.items)),
    [data],
  );

  async function refreshOrders() {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    items,
    // Offline, the banner already explains why the list may be old.
    error: isFetching || (data && !isOnline) ? undefined : error,
    isRefreshing,
    isFetchingNextPage,
    refreshOrders,
    loadNextPage: useLoadNextPage(query),
    bookAgain: useBookAgain(),
    openOrder: ({ id, status }: OrderSummary) =>
      navigation.navigate(getOrderScreen(status), { orderId: id }),
    startBooking: () => navigation.navigate('LocationPicker', { stop: 'pickup' }),
  };
}
