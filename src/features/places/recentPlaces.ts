import { calculateDistanceMeters } from '@/features/map/coordinates';
import type { OrderSummary, Place } from '@/store/api/generated';

const MAX_RECENT_PLACE_COUNT = 4;
const SAME_PLACE_METERS = 30;

/** Returns the distinct stops of `orders`, newest first, without those already saved. */
export function listRecentPlaces(orders: OrderSummary[], savedPlaces: Place[]): Place[] {
  const recentPlaces: Place[] = [];
  for (const stop of orders.flatMap((order) => [order.dropoff, order.pickup])) {
    const isListed = [...savedPlaces, ...recentPlaces].some(
      (place) => calculateDistanceMeters(place, stop) < SAME_PLACE_METERS,
    );
    if (!isListed) recentPlaces.push(stop);
  }
  return recentPlaces.slice(0, MAX_RECENT_PLACE_COUNT);
}
