import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { MAX_REVIEW_LENGTH } from '@/constants/textLimits';
import { isTooLong } from '@/features/text/length';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useOrder } from '@/hooks/orders/useOrder';
import { useServices } from '@/services/context';
import { useRateOrderMutation } from '@/store/api/historyApi';

export function useRate(orderId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { order, error: loadError, reloadOrder } = useOrder(orderId);
  const [rateOrder, { isLoading: isSaving, error: saveError }] = useRateOrderMutation();
  const [editedStars, setStars] = useState<number>();
  const [editedReview, setReview] = useState<string>();

  const savedReview = order?.rating?.review ?? '';
  const stars = editedStars ?? order?.rating?.stars ?? 0;
  const review = editedReview ?? savedReview;
  const discardGuard = useDiscardGuard(review !== savedReview);

  async function submitRating() {
    if ((await rateOrder({ orderId, ratingRequest: { stars, review } })).error) return;
    haptics.play('success');
    toast.success(t('rating.thanks'));
    discardGuard.leaveScreen();
  }

  function findDisabledReason() {
    if (stars === 0) return t('rating.chooseStars');
    return isTooLong(review, MAX_REVIEW_LENGTH) ? t('common.shortenText') : undefined;
  }

  return {
    order,
    loadError,
    reloadOrder,
    stars,
    setStars,
    review,
    setReview,
    isSaving,
    saveError,
    discardGuard,
    disabledReason: useDisabledReason(findDisabledReason()),
    submitRating,
    skipRating: navigation.goBack,
  };
}
