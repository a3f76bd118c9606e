import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';

import { useDiscardGuard } from '@/hooks/app/useDiscardGuard';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useServices } from '@/services/context';
import { useRateOrderMutation } from '@/store/api/historyApi';
import { useGetOrderQuery } from '@/store/api/ordersApi';

export function useRate(orderId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isOnline = useIsOnline();
  const { data: order, error: loadError, refetch } = useGetOrderQuery({ orderId });
  const [rateOrder, { isLoading: isSaving, isSuccess, error: saveError }] = useRateOrderMutation();
  const [editedStars, setStars] = useState<number>();
  const [editedReview, setReview] = useState<string>();

  const savedReview = order?.rating?.review ?? '';
  const stars = editedStars ?? order?.rating?.stars ?? 0;
  const review = editedReview ?? savedReview;
  const discardGuard = useDiscardGuard(review !== savedReview && !isSuccess);

  useEffect(() => {
    if (!isSuccess) return;
    haptics.play('success');
    toast.success(t('rating.thanks'));
    navigation.goBack();
  }, [isSuccess, haptics, navigation, t]);

  const starsReason = stars === 0 ? t('rating.chooseStars') : undefined;
  return {
    order,
    loadError,
    refetch,
    stars,
    setStars,
    review,
    setReview,
    isSaving,
    saveError,
    discardGuard,
    disabledReason: isOnline ? starsReason : t('common.offlineReason'),
    submitRating: () => void rateOrder({ orderId, ratingRequest: { stars, review } }),
    close: navigation.goBack,
  };
}
