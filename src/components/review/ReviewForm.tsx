import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { PaymentMethodList } from '@/components/payments/PaymentMethodList';
import { Button, Card, IconButton, Notice, Screen, SwitchRow } from '@/components/ui';
import { formatAmount } from '@/features/format/amount';
import { formatCardLabel } from '@/features/payments/cardLabel';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { type Booking, useConfirmation } from '@/hooks/orders/useConfirmation';
import type { ReviewState } from '@/hooks/orders/useReview';
import type { PaymentMethodState } from '@/hooks/payments/usePaymentMethod';

import { TripCard } from './TripCard';

export function ReviewForm({ booking, review }: { booking: Booking; review: ReviewState }) {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason();
  const confirmation = useConfirmation(booking, review.finishBooking);
  const { trip, paymentMethod, isPaying, failure } = confirmation;
  const { draft } = booking;
  // While paying, the active order can be the one that is being confirmed.
  const isBlocked = review.hasActiveOrder && !isPaying;

  const paymentNote = isBlocked || failure ? undefined : describePayment(paymentMethod, t);

  const footer = (
    <>
      {isBlocked && (
        <Notice
          tone="warning"
          message={t('review.activeOrder')}
          action={{ label: t('review.viewOrder'), onPress: review.openActiveOrder }}
        />
      )}
      {!isBlocked && failure && <Notice {...failure} />}
      <Button
        label={t('review.confirm', { amount: formatAmount(trip.price.totalHalalas) })}
        disabled={disabledReason !== undefined || isBlocked || !paymentMethod.selection}
        busy={isPaying}
        onPress={confirmation.confirmOrder}
      />
    </>
  );

  return (
    <Screen
      title={t('review.title')}
      headerAction={
        <IconButton
          icon="create-outline"
          label={t('review.editVehicle')}
          disabled={isPaying}
          onPress={review.editVehicle}
        />
      }
      footer={footer}
      footerNote={disabledReason ?? paymentNote}
    >
      <TripCard {...draft} {...trip} />
      <Card variant="list">
        <SwitchRow
          icon="keypad-outline"
          title={t('tracking.deliveryCode')}
          subtitle={t('review.deliveryCodeHint')}
          value={draft.deliveryCodeEnabled}
          disabled={isPaying}
          onChange={review.setDeliveryCodeEnabled}
        />
      </Card>
      <PaymentMethodList paymentMethod={paymentMethod} disabled={isPaying} />
    </Screen>
  );
}

/** Names the selected method beside Confirm, since the list can be scrolled out of view. */
function describePayment({ selection, cards }: PaymentMethodState, t: TFunction) {
  if (!selection) return undefined;
  if (selection.type === 'wallet') return t('review.walletNote');
  const card = selection.type === 'saved_card' && cards.find(({ id }) => id === selection.cardId);
  const otherMethod = t(selection.type === 'apple_pay' ? 'payments.applePay' : 'payments.newCard');
  return t('review.holdNote', {
    method: card ? formatCardLabel(card.brand, card.last4) : otherMethod,
  });
}
