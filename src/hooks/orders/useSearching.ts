import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { convertToRetryDraft } from '@/features/booking/orderRequest';
import { getOrderScreen } from '@/features/orders/status';
import type { ScreenProps } from '@/navigation/types';
import { useGetOrderQuery } from '@/store/api/ordersApi';
import { useAppDispatch } from '@/store/hooks';
import { draftReplaced } from '@/store/slices/bookingDraft';

export function useSearching({ navigation, route }: ScreenProps<'Searching'>) {
  const { orderId } = route.params;
  const dispatch = useAppDispatch();
  const query = useGetOrderQuery({ orderId });
  const order = query.currentData;
  const status = order?.status;

  useFocusEffect(
    useCallback(() => {
      if (!status || status === 'searching' || status === 'expired') return;
      navigation.replace(getOrderScreen(status), { orderId });
    }, [navigation, orderId, status]),
  );

  function retrySearch() {
    if (!order) return;
    dispatch(draftReplaced(convertToRetryDraft(order)));
    navigation.replace('Review');
  }

  return {
    order,
    receivedAtMs: query.fulfilledTimeStamp ?? Infinity,
    error: order || query.isFetching ? undefined : query.error,
    refetch: query.refetch,
    retrySearch,
    returnHome: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
}
