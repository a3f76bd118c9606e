import { StackActions, useFocusEffect, useNavigation, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { getLiveOrderScreen } from '@/features/orders/status';
import type { OrderDetail } from '@/store/api/generated';

/** Replaces the calling screen when the order's status belongs to another. */
export function useStatusRedirect(order: OrderDetail | undefined): void {
  const navigation = useNavigation();
  const currentName = useRoute().name;
  const targetName = order && getLiveOrderScreen(order.status);
  const orderId = order?.id;

  // `replace` acts on the top screen, so it waits while another one, such as Chat, is open.
  useFocusEffect(
    useCallback(() => {
      if (!targetName || targetName === currentName) return;
      navigation.dispatch(StackActions.replace(targetName, { orderId }));
    }, [navigation, currentName, targetName, orderId]),
  );
}
