import { type Coordinates, measureOffset } from '@/features/map/coordinates';

export interface Pose extends Coordinates {
  heading: number;
}

function calculateSegmentDistance(point: Coordinates, start: Coordinates, end: Coordinates) {
  const segment = measureOffset(start, end);
  const offset = measureOffset(start, point);
  const squaredLength = segment.east ** 2 + segment.north ** 2;
  const projection = (offset.east * segment.east + offset.north * segment.north) / squaredLength;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, projection));
  return Math.hypot(offset.east - fraction * segment.east, offset.north - fraction * segment.north);
}

/** Returns the part of `route` that is still ahead of `position`, starting at `position`. */
export function trimRoute(route: readonly Coordinates[], position: Coordinates): Coordinates[] {
  const distances = route
    .slice(1)
    .map((end, index) => calculateSegmentDistance(position, route[index] ?? end, end));
  return [position, ...route.slice(distances.indexOf(Math.min(...distances)) + 1)];
}

/** A turn completes in the first third of the move, and takes the shorter way round. */
export function interpolatePose(from: Pose, to: Pose, fraction: number): Pose {
  const turn = ((to.heading - from.heading + 540) % 360) - 180;
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lng: from.lng + (to.lng - from.lng) * fraction,
    heading: (from.heading + turn * Math.min(1, fraction * 3) + 360) % 360,
  };
}
