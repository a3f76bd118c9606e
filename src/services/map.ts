import type { ComponentType, PropsWithChildren, Ref } from 'react';

import type { MARKER_IMAGES } from '@/constants/markers';
import type { Coordinates } from '@/features/map/coordinates';

export interface MapService {
  /** Fills its parent. Its children are Lines and Markers. */
  Canvas: ComponentType<MapCanvasProps>;
  Marker: ComponentType<MapMarkerProps>;
  Line: ComponentType<MapLineProps>;
}

/** A distance on the screen in points, to the right and down. */
export interface MapOffset {
  x: number;
  y: number;
}

export interface MapInsets {
  top?: number;
  bottom?: number;
}

export interface MapHandle {
  /** Centres the point at `offset` from the present centre, and reports it to `onPanEnd`. */
  panBy(offset: MapOffset): void;
}

export type MapCanvasProps = PropsWithChildren<{
  ref?: Ref<MapHandle>;
  /** The points that the camera frames at first, and again whenever `focusKey` changes. */
  focus: readonly Coordinates[];
  focusKey?: string | number;
  /** How much of the map other views cover. The camera centres on the rest. */
  insets?: MapInsets;
  interactive?: boolean;
  /** Called for the customer's gestures only, never for a change of focus. */
  onPanStart?: () => void;
  onPanEnd?: (center: Coordinates) => void;
}>;

export interface MapMarkerProps {
  kind: keyof typeof MARKER_IMAGES;
  position: Coordinates;
  /** Degrees clockwise from north. */
  heading?: number;
}

export interface MapLineProps {
  points: readonly Coordinates[];
  color: string;
  width: number;
}
