import { useNavigation } from '@react-navigation/native';
import { shallowEqual } from 'react-redux';

import { useQuote } from '@/hooks/booking/useQuote';
import type { ItemCode } from '@/store/api/generated';
import { useGetItemCatalogQuery } from '@/store/api/quotesApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { draftUpdated, itemCountChanged, selectDraft } from '@/store/slices/bookingDraft';

import { useVehicleRecommendation } from './useVehicleRecommendation';

export function useVehicleGuide() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { itemCounts } = useAppSelector(selectDraft);
  const catalogQuery = useGetItemCatalogQuery();
  const result = useVehicleRecommendation();
  const { quote } = useQuote();
  const vehicleCode = result.recommendation?.vehicleCode;

  return {
    catalogQuery,
    itemCounts,
    result,
    vehicleCode,
    totalHalalas: quote?.vehicles.find(({ code }) => code === vehicleCode)?.totalHalalas,
    selectedHomeSize: catalogQuery.data?.homeSizes.find((size) =>
      shallowEqual(size.itemCounts, itemCounts),
    ),
    setItemCount: (code: ItemCode, count: number) => dispatch(itemCountChanged({ code, count })),
    setItemCounts: (counts: Record<string, number>) =>
      dispatch(draftUpdated({ itemCounts: counts })),
    chooseVehicle() {
      dispatch(draftUpdated({ vehicleCode }));
      navigation.goBack();
    },
  };
}
