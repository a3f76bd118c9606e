import { useNavigation } from '@react-navigation/native';

import { convertToDraft } from '@/features/booking/orderRequest';
import type { OrderSummary } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { draftReplaced } from '@/store/slices/bookingDraft';

/** Returns a function that opens Review with a past order's details, at a fresh price. */
export function useBookAgain() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (order: OrderSummary) => {
    dispatch(draftReplaced(convertToDraft(order)));
    navigation.navigate('Review');
  };
}
