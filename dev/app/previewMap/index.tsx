/** An SVG map for the preview, screenshots and tests. The product's map is react-native-maps. */
import { useContext } from 'react';
import { Image } from 'react-native-svg';

import { MARKER_IMAGES, MARKER_SIZE } from '@/constants/markers';
import { type MapLineProps, type MapMarkerProps, type MapService } from '@/services/map';

import { Canvas } from './Canvas';
import { buildPath, projectPoint, ViewportContext } from './projection';

function Marker({ kind, position, heading = 0 }: MapMarkerProps) {
  const { x, y } = projectPoint(useContext(ViewportContext), position);
  return (
    <g data-testid={`marker-${kind}`} transform={`translate(${x} ${y}) rotate(${heading})`}>
      <Image
        href={MARKER_IMAGES[kind]}
        x={-MARKER_SIZE / 2}
        y={-MARKER_SIZE / 2}
        width={MARKER_SIZE}
        height={MARKER_SIZE}
      />
    </g>
  );
}

function Line({ points, color, width }: MapLineProps) {
  const path = buildPath(useContext(ViewportContext), points);
  return <path data-testid="route-line" d={path} stroke={color} strokeWidth={width} />;
}

export const previewMap: MapService = { Canvas, Marker, Line };
