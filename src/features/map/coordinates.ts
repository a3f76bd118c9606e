import { decode } from '@mapbox/polyline';

export interface Coordinates {
  lat: number;
  lng: number;
}

export const RIYADH_CENTER: Coordinates = { lat: 24.6951, lng: 46.6802 };

const MAX_LINE_POINT_COUNT = 1_000;

/** Decodes a route, thinned to what a map draws quickly. The last point is always kept. */
export function decodePolyline(polyline: string): Coordinates[] {
  const points = decode(polyline);
  const step = Math.ceil(points.length / MAX_LINE_POINT_COUNT);
  return points
    .filter((_, index) => index % step === 0 || index === points.length - 1)
    .map(([lat, lng]) => ({ lat, lng }));
}

/** Formats as the API's `lat,lng` parameter. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

const METERS_PER_DEGREE = 111_195;

/** Treats the ground as flat, which is exact to a few metres across a city. */
export function calculateDistanceMeters(origin: Coordinates, destination: Coordinates): number {
  const east = (destination.lng - origin.lng) * Math.cos((origin.lat * Math.PI) / 180);
  return Math.hypot(destination.lat - origin.lat, east) * METERS_PER_DEGREE;
}
