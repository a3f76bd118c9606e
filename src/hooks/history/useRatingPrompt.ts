import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import {
  useListOrderPagesInfiniteQuery,
  useRecordRatingPromptMutation,
} from '@/store/api/historyApi';

/**
 * Opens Rate once for the newest order when it completes, or at the next launch.
 * Its subscription also keeps the order list in the offline cache.
 */
export function useRatingPrompt(): void {
  const navigation = useNavigation();
  const [launchTime] = useState(Date.now);
  const [recordPrompt] = useRecordRatingPromptMutation();
  const { orderId } = useListOrderPagesInfiniteQuery(undefined, {
    selectFromResult({ data, fulfilledTimeStamp = 0 }) {
      const order = data?.pages[0]?.items[0];
      // The stored list may be older than a rating that was already given.
      const isDue =
        fulfilledTimeStamp >= launchTime && order?.status === 'completed' && !order.ratingPrompted;
      return { orderId: isDue ? order.id : undefined };
    },
  });

  useEffect(() => {
    if (!orderId) return;
    navigation.navigate('Rate', { orderId });
    void recordPrompt({ orderId });
  }, [orderId, navigation, recordPrompt]);
}
