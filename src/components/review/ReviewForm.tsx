import { useTranslation } from 'react-i18next';

import { PaymentMethodList } from '@/components/payments/PaymentMethodList';
import { Button, Notice, Screen } from '@/components/ui';
import { formatAmount } from '@/features/format/amount';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { type Booking, useConfirmation } from '@/hooks/orders/useConfirmation';
import type { ReviewState } from '@/hooks/orders/useReview';

import { OptionsCard } from './OptionsCard';
import { TripCard } from './TripCard';

export function ReviewForm({ booking, review }: { booking: Booking; review: ReviewState }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const confirmation = useConfirmation(booking, review.finishBooking);
  const { trip, paymentMethod, isPaying, failure } = confirmation;
  const { draft } = booking;
  // While paying, the active order can be the one that is being confirmed.
  const isBlocked = review.hasActiveOrder && !isPaying;

  function getFooterNote() {
    if (!isOnline) return t('common.offlineReason');
    if (isBlocked || failure || !paymentMethod.selection) return undefined;
    return t(paymentMethod.selection.type === 'wallet' ? 'review.walletNote' : 'review.holdNote');
  }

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
        disabled={!isOnline || isBlocked || !paymentMethod.selection}
        busy={isPaying}
        onPress={confirmation.confirmOrder}
      />
    </>
  );

  return (
    <Screen title={t('review.title')} footer={footer} footerNote={getFooterNote()}>
      <TripCard {...draft} {...trip} />
      <PaymentMethodList paymentMethod={paymentMethod} disabled={isPaying} />
      <OptionsCard
        draft={draft}
        disabled={isPaying}
        onDeliveryCodeChange={review.setDeliveryCodeEnabled}
        onEditVehicle={review.editVehicle}
      />
    </Screen>
  );
}
