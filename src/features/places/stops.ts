import { calculateDistanceMeters, type Coordinates } from '@/features/map/coordinates';
import type { Place } from '@/store/api/generated';

export type StopName = 'pickup' | 'dropoff';

/** A point in the picker. What is not known of it yet comes from reverse geocoding. */
export interface Pin extends Coordinates {
  label?: string;
  note?: string | null;
  insideServiceArea?: boolean;
}

export const OTHER_STOP = { pickup: 'dropoff', dropoff: 'pickup' } as const;
export const MIN_STOP_DISTANCE_METERS = 200;

export function areStopsTooClose(first: Coordinates, second: Coordinates): boolean {
  return calculateDistanceMeters(first, second) < MIN_STOP_DISTANCE_METERS;
}

/** Drops the other fields of a saved place. */
export function extractPlace({ lat, lng, label, note }: Place): Place {
  return { lat, lng, label, note };
}
