import { type Coordinates, RIYADH_CENTER } from './coordinates';

export interface Region {
  center: Coordinates;
  latSpan: number;
  lngSpan: number;
}

const STREET_LEVEL_SPAN_DEGREES = 0.012;
/** Leaves room for the markers at the edges. */
const MARGIN_FACTOR = 1.45;

/** Returns the region that shows all `points`: street level for one, Riyadh for none. */
export function calculateRegion(points: readonly Coordinates[]): Region {
  const shownPoints = points.length > 0 ? points : [RIYADH_CENTER];
  const lat = measureRange(shownPoints.map((point) => point.lat));
  const lng = measureRange(shownPoints.map((point) => point.lng));
  return { center: { lat: lat.middle, lng: lng.middle }, latSpan: lat.span, lngSpan: lng.span };
}

function measureRange(values: number[]) {
  const [min, max] = [Math.min(...values), Math.max(...values)];
  return {
    middle: (min + max) / 2,
    span: Math.max((max - min) * MARGIN_FACTOR, STREET_LEVEL_SPAN_DEGREES),
  };
}
