import { useNavigation, useNavigationState } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { useIsForeground } from '@/hooks/app/useIsForeground';
import {
  useListOrderPagesInfiniteQuery,
  useRecordRatingPromptMutation,
} from '@/store/api/historyApi';

/** On any other screen the customer may be typing or paying. Tracking gives way to Order detail. */
const INTERRUPTIBLE_SCREENS = ['Tabs', 'OrderDetail'];

/**
 * Opens Rate once for the newest order when it completes, or at the next launch.
 * Its subscription also keeps the order list in the offline cache.
 */
export function useRatingPrompt(): void {
  const navigation = useNavigation();
  const screenName = useNavigationState((state) => state.routes.at(-1)?.name ?? '');
  const canInterrupt = useIsForeground() && INTERRUPTIBLE_SCREENS.includes(screenName);
  const [launchTime] = useState(Date.now);
  const promptedOrderId = useRef<string>(undefined);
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
    if (!orderId || !canInterrupt || orderId === promptedOrderId.current) return;
    promptedOrderId.current = orderId;
    navigation.navigate('Rate', { orderId });
    void recordPrompt({ orderId });
  }, [orderId, canInterrupt, navigation, recordPrompt]);
}
