import { listRecentPlaces } from '@/features/places/recentPlaces';
import { useListOrderPagesInfiniteQuery } from '@/store/api/historyApi';
import { useListSavedPlacesQuery } from '@/store/api/placesApi';
import { getLoadError } from '@/store/api/queryResult';

/** The customer's saved places, and their latest orders with the stops of those. */
export function useKnownPlaces() {
  const saved = useListSavedPlacesQuery();
  const orders = useListOrderPagesInfiniteQuery();
  const recentOrders = orders.data?.pages[0]?.items;

  return {
    savedPlaces: saved.data?.items,
    areSavedPlacesLoading: !saved.data && !saved.isError,
    recentOrders,
    recentPlaces: listRecentPlaces(recentOrders ?? [], saved.data?.items ?? []),
    error: getLoadError(orders),
    reloadPlaces: () => Promise.all([saved.refetch(), orders.refetch()]),
  };
}
