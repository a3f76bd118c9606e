import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDayPeriod } from '@/features/home/greeting';
import { extractPlace } from '@/features/places/stops';
import { extractFirstName } from '@/features/text/names';
import { useOpenOrder } from '@/hooks/orders/useOpenOrder';
import { useKnownPlaces } from '@/hooks/places/useKnownPlaces';
import type { OrderSummary, Place, SavedPlaceKind } from '@/store/api/generated';
import { useGetActiveOrderQuery } from '@/store/api/ordersApi';
import { useGetProfileQuery } from '@/store/api/profileApi';
import { getLoadError } from '@/store/api/queryResult';
import { useAppDispatch } from '@/store/hooks';
import { locateDevice } from '@/store/places';
import { draftUpdated } from '@/store/slices/bookingDraft';

export function useHome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { data: profile } = useGetProfileQuery(undefined, { refetchOnMountOrArgChange: false });
  const activeOrderQuery = useGetActiveOrderQuery();
  const known = useKnownPlaces();
  const [dayPeriod, setDayPeriod] = useState(() => getDayPeriod(Date.now()));

  useFocusEffect(
    useCallback(() => {
      setDayPeriod(getDayPeriod(Date.now()));
      void dispatch(locateDevice({ canAskAgain: false }));
    }, [dispatch]),
  );

  function startFrom(place: Place) {
    dispatch(draftUpdated({ pickup: extractPlace(place), dropoff: null }));
    navigation.navigate('LocationPicker', { stop: 'dropoff' });
  }

  const activeOrder = activeOrderQuery.data?.order;
  const lastMove = known.recentOrders?.find((order) => order.status === 'completed');
  const isLoaded = activeOrder !== undefined && known.recentOrders !== undefined;
  return {
    greeting: t(`home.greetings.${dayPeriod}`, { name: extractFirstName(profile?.fullName ?? '') }),
    activeOrder,
    // A second order cannot be confirmed while one is active.
    repeatableOrder: activeOrder ? undefined : lastMove,
    savedPlaces: known.savedPlaces,
    areSavedPlacesLoading: known.areSavedPlacesLoading,
    recentPlaces: known.recentPlaces,
    isLoaded,
    isNewCustomer: !activeOrder && known.recentOrders?.length === 0,
    error: getLoadError(activeOrderQuery) ?? known.error,
    reloadHome: () => Promise.all([activeOrderQuery.refetch(), known.reloadPlaces()]),
    startBooking: () => navigation.navigate('LocationPicker', { stop: 'pickup' }),
    startFrom,
    addPlace: (kind: SavedPlaceKind) => navigation.navigate('SavePlace', { kind }),
    openSavedPlaces: () => navigation.navigate('SavedPlaces'),
    openOrder: useOpenOrder(),
    payOrder: ({ id }: OrderSummary) => navigation.navigate('PayOrder', { orderId: id }),
  };
}
