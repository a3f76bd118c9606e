import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { usePayment } from '@/hooks/payments/usePayment';
import { usePaymentMethod } from '@/hooks/payments/usePaymentMethod';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/context';
import { useAppDispatch } from '@/store/hooks';
import { submitOrderPayment } from '@/store/orderSubmission';

import { useOrder } from './useOrder';

/** Pays for a delivered order whose capture was refused, and leaves once nothing is due. */
export function usePayOrder({ navigation, route }: ScreenProps<'PayOrder'>) {
  const { orderId } = route.params;
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const { order, error, reloadOrder } = useOrder(orderId);
  const amountHalalas = order?.totalHalalas ?? 0;
  const paymentMethod = usePaymentMethod({ amountHalalas, allowWallet: true });
  const { makePayment, isPaying } = usePayment(paymentMethod);
  const [failureMessage, setFailureMessage] = useState<string>();
  const isSettled = order !== undefined && order.status !== 'delivered';

  useFocusEffect(
    useCallback(() => {
      if (isSettled) navigation.popTo('OrderDetail', { orderId });
    }, [isSettled, navigation, orderId]),
  );

  async function payOrder() {
    setFailureMessage(undefined);
    const outcome = await makePayment({
      scope: 'repayment',
      amountHalalas,
      details: orderId,
      submitPayment: (idempotencyKey, source) =>
        dispatch(submitOrderPayment(idempotencyKey, orderId, source)),
    });
    if (outcome.status === 'cancelled') return;
    haptics.play(outcome.status === 'succeeded' ? 'success' : 'error');
    if (outcome.status === 'failed') setFailureMessage(outcome.message);
  }

  return {
    order,
    error,
    reloadOrder,
    paymentMethod,
    // A held payment is being captured.
    isBusy: isPaying || order?.paymentStatus !== 'failed',
    failureMessage,
    payOrder,
  };
}
