import { skipToken } from '@reduxjs/toolkit/query';

import { getLatestResult } from '@/store/api/queryResult';
import { useGetVehicleRecommendationQuery } from '@/store/api/quotesApi';
import { useAppSelector } from '@/store/hooks';
import { selectDraft } from '@/store/slices/bookingDraft';

/** How the draft's counted items fit each vehicle. The rule is the server's. */
export function useVehicleRecommendation() {
  const { itemCounts } = useAppSelector(selectDraft);
  const itemCount = Object.values(itemCounts).reduce((sum, count) => sum + count, 0);
  const query = useGetVehicleRecommendationQuery(
    itemCount > 0 ? { recommendationRequest: { itemCounts } } : skipToken,
  );
  const { data, isOutdated, error } = getLatestResult(query);
  return {
    itemCount,
    recommendation: data,
    isOutdated,
    error,
    reloadRecommendation: query.refetch,
  };
}
