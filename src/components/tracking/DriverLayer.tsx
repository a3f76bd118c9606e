import { useMemo } from 'react';

import type { Coordinates } from '@/features/map/coordinates';
import { type Pose, trimRoute } from '@/features/tracking/geometry';
import { useAnimatedPose } from '@/hooks/tracking/useAnimatedPose';
import { useServices } from '@/services/context';
import type { OrderDetail, VehicleCode } from '@/store/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectDriverPosition } from '@/store/slices/driverPosition';

const LINE_WIDTH = 5;

interface DriverLayerProps {
  order: OrderDetail;
  route: readonly Coordinates[];
  color: string;
}

/** The vehicle and the route ahead of it. Only this part of the map reads the position. */
export function DriverLayer({ order, route, color }: DriverLayerProps) {
  const { Line } = useServices().map;
  const position = useAppSelector((state) => selectDriverPosition(state, order));
  const points = useMemo(() => (position ? trimRoute(route, position) : route), [route, position]);
  const hasRoute = points.length > 1;
  return (
    <>
      {hasRoute && <Line points={points} color={color} width={LINE_WIDTH} />}
      {position && (
        <Vehicle code={order.vehicleCode} target={position} lineColor={hasRoute ? color : null} />
      )}
    </>
  );
}

/** Draws its own short line to `target`, so that no frame redraws the whole route. */
function Vehicle(props: { code: VehicleCode; target: Pose; lineColor: string | null }) {
  const { code, target, lineColor } = props;
  const { Line, Marker } = useServices().map;
  const pose = useAnimatedPose(target);
  return (
    <>
      {lineColor && <Line points={[pose, target]} color={lineColor} width={LINE_WIDTH} />}
      <Marker kind={code} position={pose} heading={pose.heading} />
    </>
  );
}
