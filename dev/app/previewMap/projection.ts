import { createContext } from 'react';

import type { Coordinates } from '@/features/map/coordinates';

/** An equirectangular view, which is accurate enough at the size of a city. */
export interface Viewport {
  center: Coordinates;
  pixelsPerDegree: number;
  width: number;
  height: number;
}

export const LONGITUDE_SCALE = Math.cos((24.7 * Math.PI) / 180);

export const ViewportContext = createContext<Viewport>({
  center: { lat: 0, lng: 0 },
  pixelsPerDegree: 1,
  width: 0,
  height: 0,
});

export function projectPoint(viewport: Viewport, { lat, lng }: Coordinates) {
  const { center, pixelsPerDegree, width, height } = viewport;
  return {
    x: width / 2 + (lng - center.lng) * LONGITUDE_SCALE * pixelsPerDegree,
    y: height / 2 - (lat - center.lat) * pixelsPerDegree,
  };
}

export function unprojectPoint(viewport: Viewport, x: number, y: number): Coordinates {
  const { center, pixelsPerDegree, width, height } = viewport;
  return {
    lat: center.lat - (y - height / 2) / pixelsPerDegree,
    lng: center.lng + (x - width / 2) / LONGITUDE_SCALE / pixelsPerDegree,
  };
}

export function buildPath(viewport: Viewport, points: readonly Coordinates[]): string {
  const pixels = points.map((point) => projectPoint(viewport, point));
  return `M${pixels.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
