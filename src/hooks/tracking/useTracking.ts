import { StackActions, useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { getOrderScreen } from '@/features/orders/status';
import { useGetActiveOrderQuery, useGetOrderQuery } from '@/store/api/ordersApi';

export function useTracking(orderId: string) {
  const navigation = useNavigation();
  const { currentData, error, isFetching, refetch } = useGetOrderQuery({ orderId });
  // The active order is cached on the device, so the screen also opens offline.
  const activeOrder = useGetActiveOrderQuery().data?.order;
  const order = currentData ?? (activeOrder?.id === orderId ? activeOrder : undefined);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'share' | null>(null);

  const screenName = order ? getOrderScreen(order.status) : 'Tracking';
  // `replace` acts on the top screen, which may be Chat, or Rate opened by this same render.
  useFocusEffect(
    useCallback(() => {
      if (screenName === 'Tracking') return;
      navigation.dispatch(StackActions.replace(screenName, { orderId }));
    }, [navigation, orderId, screenName]),
  );

  return {
    order: screenName === 'Tracking' ? order : undefined,
    error: order || isFetching ? undefined : error,
    reloadOrder: () => void refetch(),
    openSheet,
    setOpenSheet,
    openChat: () => navigation.navigate('Chat', { orderId }),
  };
}
