import { useTranslation } from 'react-i18next';

import { CheckoutSkeleton } from '@/components/review/CheckoutSkeleton';
import { ReviewForm } from '@/components/review/ReviewForm';
import { Button, EmptyState, ErrorState, Screen } from '@/components/ui';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { type ReviewState, useReview } from '@/hooks/orders/useReview';
import type { ScreenProps } from '@/navigation/types';

export function ReviewScreen(props: ScreenProps<'Review'>) {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason();
  const review = useReview(props);
  if (review.booking) return <ReviewForm booking={review.booking} review={review} />;
  return (
    <Screen
      title={t('review.title')}
      footer={<Button disabled label={t('review.confirmUnpriced')} onPress={review.reloadQuote} />}
      footerNote={disabledReason}
    >
      <MissingBooking review={review} />
    </Screen>
  );
}

function MissingBooking({ review }: { review: ReviewState }) {
  const { t } = useTranslation();
  if (review.isDraftEmpty) {
    return (
      <EmptyState
        icon="location-outline"
        title={t('review.emptyTitle')}
        action={{ label: t('review.emptyAction'), onPress: review.returnHome }}
      />
    );
  }
  if (review.isVehicleUnavailable) {
    return (
      <EmptyState
        icon="swap-horizontal-outline"
        title={t('review.vehicleUnavailable')}
        action={{ label: t('review.chooseVehicle'), onPress: review.editVehicle }}
      />
    );
  }
  if (review.error) return <ErrorState error={review.error} onRetry={review.reloadQuote} />;
  return <CheckoutSkeleton />;
}
