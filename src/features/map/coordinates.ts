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

/** In metres. Treats the ground as flat, which is exact to a few metres across a city. */
export function measureOffset(origin: Coordinates, point: Coordinates) {
  return {
    east: (point.lng - origin.lng) * METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    north: (point.lat - origin.lat) * METERS_PER_DEGREE,
  };
}

export function calculateDistanceMeters(origin: Coordinates, point: Coordinates): number {
  const { east, north } = measureOffset(origin, point);
  return Math.hypot(east, north);
}
