import { convertToRetryDraft } from '@/features/booking/orderRequest';
import type { ScreenProps } from '@/navigation/types';
import { useAppDispatch } from '@/store/hooks';
import { draftReplaced } from '@/store/slices/bookingDraft';

import { useOrder } from './useOrder';
import { useStatusRedirect } from './useStatusRedirect';

export function useSearching({ navigation, route }: ScreenProps<'Searching'>) {
  const dispatch = useAppDispatch();
  const { order, receivedAtMs, error, reloadOrder } = useOrder(route.params.orderId);
  useStatusRedirect(order);

  function retrySearch() {
    if (!order) return;
    dispatch(draftReplaced(convertToRetryDraft(order)));
    navigation.replace('Review');
  }

  return {
    order,
    receivedAtMs,
    error,
    reloadOrder,
    retrySearch,
    returnHome: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
}
