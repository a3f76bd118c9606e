import { useMemo } from 'react';

import { colors } from '@/constants/theme';
import { type Coordinates, decodePolyline } from '@/features/map/coordinates';
import { useServices } from '@/services/context';
import type { MapCanvasProps } from '@/services/map';

interface RouteMapProps extends Pick<MapCanvasProps, 'insets' | 'interactive'> {
  pickup: Coordinates;
  dropoff: Coordinates;
  /** Absent while the route loads. */
  polyline?: string;
}

/** Fills its parent with both stops and the route between them. */
export function RouteMap({ pickup, dropoff, polyline = '', ...canvasProps }: RouteMapProps) {
  const { Canvas, Line, Marker } = useServices().map;
  const points = useMemo(() => decodePolyline(polyline), [polyline]);
  return (
    <Canvas focus={[pickup, dropoff, ...points]} focusKey={polyline} {...canvasProps}>
      {points.length > 1 && <Line points={points} color={colors.primary} width={5} />}
      <Marker kind="pickupStop" position={pickup} />
      <Marker kind="dropoffStop" position={dropoff} />
    </Canvas>
  );
}
