import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { getErrorMessage } from '@/features/errors/apiError';
import { countSecondsUntil, getCancellationFee } from '@/features/orders/deadlines';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import type { CancellationTerms, OrderDetail } from '@/store/api/generated';
import { useCancelOrderMutation, useGetOrderQuery } from '@/store/api/ordersApi';

import { useServerTime } from './useServerTime';

export const CANCELLATION_REASONS = ['plansChanged', 'longWait', 'wrongDetails', 'other'] as const;
type CancellationReason = (typeof CANCELLATION_REASONS)[number];

export function useCancellation(order: OrderDetail, terms: CancellationTerms) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // Subscribing refetches the order, so the sheet opens with the server's current fee.
  const { fulfilledTimeStamp = Infinity } = useGetOrderQuery({ orderId: order.id });
  const nowMs = useServerTime({ serverTime: order.serverTime, receivedAtMs: fulfilledTimeStamp });
  const [sendCancellation, { error, isLoading }] = useCancelOrderMutation();
  const [reason, setReason] = useState<CancellationReason | null>(null);
  const [otherReason, setOtherReason] = useState('');
  const feeHalalas = getCancellationFee(terms, nowMs);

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
    freeSeconds: terms.freeUntil === null ? null : countSecondsUntil(terms.freeUntil, nowMs),
    reason,
    toggleReason: (choice: CancellationReason) => setReason(choice === reason ? null : choice),
    otherReason,
    setOtherReason,
    errorMessage: error && getErrorMessage(error, t),
    isOnline,
    isCancelling: isLoading,
    cancelOrder,
  };
}
