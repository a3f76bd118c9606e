import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getOrderScreen } from '@/features/orders/status';
import { useOrder } from '@/hooks/orders/useOrder';
import { useStatusRedirect } from '@/hooks/orders/useStatusRedirect';

export function useTracking(orderId: string) {
  const navigation = useNavigation();
  const { order, error, reloadOrder } = useOrder(orderId);
  const [openSheet, setOpenSheet] = useState<'cancel' | 'share' | null>(null);
  useStatusRedirect(order);

  return {
    order: order && getOrderScreen(order.status) === 'Tracking' ? order : undefined,
    error,
    reloadOrder,
    openSheet,
    setOpenSheet,
    openChat: () => navigation.navigate('Chat', { orderId }),
  };
}
