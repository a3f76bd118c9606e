import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getOrderScreen } from '@/features/orders/status';
import { useBookAgain } from '@/hooks/booking/useBookAgain';
import { useOrder } from '@/hooks/orders/useOrder';
import type { OrderDetail } from '@/store/api/generated';

type OrderScreenName = 'Chat' | 'Help' | 'Invoice' | 'PayOrder' | 'Rate' | 'Searching' | 'Tracking';

export function useOrderDetail(orderId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookAgain = useBookAgain();
  const { order, error, reloadOrder } = useOrder(orderId);
  const isUnpaid = order?.status === 'delivered' && order.paymentStatus === 'failed';
  const openScreen = (name: OrderScreenName) => navigation.navigate(name, { orderId });

  function chooseMainAction(loadedOrder: OrderDetail) {
    const screenName = getOrderScreen(loadedOrder.status);
    if (screenName !== 'OrderDetail') {
      return { label: t('history.follow'), onPress: () => openScreen(screenName) };
    }
    if (isUnpaid) return { label: t('payOrder.title'), onPress: () => openScreen('PayOrder') };
    if (loadedOrder.status === 'delivered') return undefined;
    return { label: t('history.bookAgain'), onPress: () => bookAgain(loadedOrder) };
  }

  return {
    order,
    error,
    reloadOrder,
    isUnpaid,
    mainAction: order && chooseMainAction(order),
    openScreen,
  };
}
