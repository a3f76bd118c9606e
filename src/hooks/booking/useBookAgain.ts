import { useNavigation } from '@react-navigation/native';

import type { OrderSummary } from '@/store/api/generated';
import { useAppDispatch } from '@/store/hooks';
import { draftReplaced } from '@/store/slices/bookingDraft';

/** Returns a function that opens Review with a past order's details, at a fresh price. */
export function useBookAgain() {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  return (order: OrderSummary) => {
    const { pickup, dropoff, vehicleCode, loaderCount, itemCounts } = order;
    const itemDescription = order.itemDescription ?? '';
    dispatch(
      draftReplaced({ pickup, dropoff, vehicleCode, loaderCount, itemCounts, itemDescription }),
    );
    navigation.navigate('Review');
  };
}
