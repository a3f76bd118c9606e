import { useNavigation } from '@react-navigation/native';

import { getOrderScreen } from '@/features/orders/status';
import type { OrderSummary } from '@/store/api/generated';

/** Returns a function that opens the screen for an order's status. */
export function useOpenOrder() {
  const navigation = useNavigation();
  return ({ id, status }: Pick<OrderSummary, 'id' | 'status'>) =>
    navigation.navigate(getOrderScreen(status), { orderId: id });
}
