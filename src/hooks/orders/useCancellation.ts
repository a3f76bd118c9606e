import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { MAX_REASON_LENGTH } from '@/constants/textLimits';
import { getErrorMessage } from '@/features/errors/apiError';
import { convertToDeviceTime } from '@/features/orders/deadlines';
import { isTooLong } from '@/features/text/length';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useSecondsUntil } from '@/hooks/app/useSecondsUntil';
import type { CancellationTerms, OrderDetail } from '@/store/api/generated';
import { useCancelOrderMutation } from '@/store/api/ordersApi';

import { useOrder } from './useOrder';

export const CANCELLATION_REASONS = ['plansChanged', 'longWait', 'wrongDetails', 'other'] as const;
type CancellationReason = (typeof CANCELLATION_REASONS)[number];

export function useCancellation(order: OrderDetail, terms: CancellationTerms) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Subscribing refetches the order, so the sheet opens with the server's current fee.
  const { receivedAtMs } = useOrder(order.id);
  const { serverTime } = order;
  const { freeUntil } = terms;
  const remainingSeconds = useSecondsUntil(
    freeUntil ? convertToDeviceTime(freeUntil, { serverTime, receivedAtMs }) : 0,
  );
  const freeSeconds = freeUntil ? remainingSeconds : null;
  const [sendCancellation, { error, isLoading }] = useCancelOrderMutation();
  const [reason, setReason] = useState<CancellationReason | null>(null);
  const [otherReason, setOtherReason] = useState('');
  const feeHalalas = freeSeconds === 0 ? terms.lateFeeHalalas : terms.feeHalalas;

  async function cancelOrder() {
    const presetReason = reason && t(`cancellation.reasons.${reason}`);
    const { data } = await sendCancellation({
      orderId: order.id,
      cancellationRequest: {
        expectedFeeHalalas: feeHalalas,
        reason: reason === 'other' ? otherReason : presetReason,
      },
    });
    if (data?.status === 'cancelled') toast.success(t('cancellation.done'));
  }

  return {
    feeHalalas,
    freeSeconds,
    reason,
    toggleReason: (choice: CancellationReason) => setReason(choice === reason ? null : choice),
    otherReason,
    setOtherReason,
    errorMessage: error && getErrorMessage(error, t),
    canCancel: isOnline && !(reason === 'other' && isTooLong(otherReason, MAX_REASON_LENGTH)),
    isCancelling: isLoading,
    cancelOrder,
  };
}
