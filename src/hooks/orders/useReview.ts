import { useEffectEvent, useLayoutEffect, useState } from 'react';

import type { CompleteDraft } from '@/features/booking/orderRequest';
import { useQuote } from '@/hooks/booking/useQuote';
import { useNotificationPermission } from '@/hooks/notifications/useNotificationPermission';
import type { ScreenProps } from '@/navigation/types';
import { useServices } from '@/services/context';
import { useGetActiveOrderQuery } from '@/store/api/ordersApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftReplaced, draftUpdated, selectDraft } from '@/store/slices/bookingDraft';

import { useOpenOrder } from './useOpenOrder';

/** The draft with its quote, and the ways out of Review. */
export function useReview({ navigation }: ScreenProps<'Review'>) {
  const dispatch = useAppDispatch();
  const openOrder = useOpenOrder();
  const draft = useAppSelector(selectDraft);
  const { quote, vehicle, isOutdated, error, reloadQuote } = useQuote();
  const activeOrder = useGetActiveOrderQuery().data?.order;
  const [confirmedOrderId, setConfirmedOrderId] = useState<string>();
  const { pickup, dropoff } = draft;
  // `detectPlacedOrder` clears the draft if the order appears before the reply does.
  const placedOrderId = confirmedOrderId ?? (pickup ? undefined : activeOrder?.id);
  useOpenPlacedOrder(navigation, placedOrderId);

  const completeDraft: CompleteDraft | undefined =
    pickup && dropoff && vehicle
      ? { ...draft, pickup, dropoff, vehicleCode: vehicle.code }
      : undefined;

  function finishBooking(orderId: string) {
    setConfirmedOrderId(orderId);
    dispatch(draftReplaced({}));
  }

  return {
    booking:
      completeDraft && quote && vehicle && !isOutdated
        ? { draft: completeDraft, quotedTrip: { route: quote, price: vehicle } }
        : undefined,
    isDraftEmpty: !(pickup && dropoff) && !placedOrderId,
    isVehicleUnavailable: quote !== undefined && !vehicle,
    hasActiveOrder: Boolean(activeOrder),
    error,
    reloadQuote,
    finishBooking,
    openActiveOrder: () => activeOrder && openOrder(activeOrder),
    setDeliveryCodeEnabled: (deliveryCodeEnabled: boolean) =>
      dispatch(draftUpdated({ deliveryCodeEnabled })),
    editVehicle: () => navigation.popTo('VehicleChoice'),
    returnHome: () => navigation.popTo('Tabs', { screen: 'Home' }),
  };
}

export type ReviewState = ReturnType<typeof useReview>;

/** Replaces the booking screens with Searching, so that going back leads to Home. */
function useOpenPlacedOrder(navigation: ScreenProps<'Review'>['navigation'], orderId?: string) {
  const { haptics } = useServices();
  const { requestPermission } = useNotificationPermission();
  const openOrder = useEffectEvent((placedOrderId: string) => {
    haptics.play('success');
    navigation.popTo('Tabs', { screen: 'Home' });
    navigation.navigate('Searching', { orderId: placedOrderId });
    void requestPermission();
  });
  useLayoutEffect(() => {
    if (orderId) openOrder(orderId);
  }, [orderId]);
}
