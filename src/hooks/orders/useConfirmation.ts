import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { buildOrderRequest, type CompleteDraft } from '@/features/booking/orderRequest';
import { getRefusal } from '@/features/errors/apiError';
import { formatAmount } from '@/features/format/amount';
import { usePayment } from '@/hooks/payments/usePayment';
import { usePaymentMethod } from '@/hooks/payments/usePaymentMethod';
import { useServices } from '@/services/context';
import type { OrderDetail } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { submitOrder } from '@/store/orderSubmission';

type PricedTrip = Pick<OrderDetail, 'route' | 'price'>;

export interface Booking {
  draft: CompleteDraft;
  quotedTrip: PricedTrip;
}

interface Failure {
  tone: 'error' | 'warning';
  message: string;
}

/** Confirms the booking at the total that is on the screen, and never at another. */
export function useConfirmation(booking: Booking, onConfirmed: (orderId: string) => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { haptics } = useServices();
  const [repricedTrip, setRepricedTrip] = useState<PricedTrip>();
  const [failure, setFailure] = useState<Failure>();
  const trip = repricedTrip ?? booking.quotedTrip;
  const amountHalalas = trip.price.totalHalalas;
  const paymentMethod = usePaymentMethod({ amountHalalas, allowWallet: true });
  const { makePayment, isPaying } = usePayment(paymentMethod);

  function showFailure(message: string, error: unknown) {
    haptics.play('error');
    const refusal = getRefusal(error);
    if (refusal?.code === 'price_changed') {
      // The API leaves `details` untyped; for this code it is the new route and price.
      const newTrip = refusal.details as PricedTrip;
      const totals = {
        oldTotal: formatAmount(amountHalalas),
        newTotal: formatAmount(newTrip.price.totalHalalas),
      };
      setRepricedTrip(newTrip);
      setFailure({ tone: 'warning', message: t('review.priceChanged', totals) });
    } else if (refusal?.code !== 'active_order_exists') {
      // For that code, the refetched active order brings up its own notice, with a link.
      setFailure({ tone: 'error', message });
    }
  }

  async function confirmOrder() {
    if (!paymentMethod.selection) return;
    const request = buildOrderRequest(booking.draft, paymentMethod.selection, amountHalalas);
    setFailure(undefined);
    const outcome = await makePayment({
      scope: 'order',
      amountHalalas,
      details: JSON.stringify(request),
      submitPayment: (idempotencyKey, source) =>
        dispatch(submitOrder(idempotencyKey, request, source)),
    });
    if (outcome.status === 'succeeded') onConfirmed(outcome.value);
    if (outcome.status === 'failed') showFailure(outcome.message, outcome.error);
  }

  return { trip, paymentMethod, isPaying, failure, confirmOrder };
}
