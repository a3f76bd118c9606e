import { type PointerEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { mapColors } from '@/constants/theme';
import { calculateRegion } from '@/features/map/region';
import type { MapCanvasProps } from '@/services/map';

import { LONGITUDE_SCALE, unprojectPoint, type Viewport, ViewportContext } from './projection';
import { Streets } from './Streets';

const MIN_VISIBLE_HEIGHT = 80;

type Size = Pick<Viewport, 'width' | 'height'>;

export function Canvas(props: MapCanvasProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { backgroundColor: mapColors.land }]}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
    >
      {size && <Surface key={props.focusKey} {...props} size={size} />}
    </View>
  );
}

function Surface({ ref, ...props }: MapCanvasProps & { size: Size }) {
  const { size, insets, interactive = true, onPanStart, onPanEnd, children } = props;
  const [region] = useState(() => calculateRegion(props.focus));
  const [pannedCenter, setPannedCenter] = useState<Viewport['center']>();
  const [isPanning, setIsPanning] = useState(false);
  const dragStart = useRef<{ x: number; y: number; viewport: Viewport }>(undefined);

  const { top = 0, bottom = 0 } = insets ?? {};
  const pixelsPerDegree = Math.min(
    Math.max(size.height - top - bottom, MIN_VISIBLE_HEIGHT) / region.latSpan,
    size.width / LONGITUDE_SCALE / region.lngSpan,
  );
  const center = pannedCenter ?? region.center;
  const viewport: Viewport = {
    width: size.width,
    height: size.height,
    pixelsPerDegree,
    center: { ...center, lat: center.lat + (top - bottom) / 2 / pixelsPerDegree },
  };

  useImperativeHandle(ref, () => ({
    panBy({ x, y }) {
      const target = unprojectPoint(
        { ...viewport, center },
        size.width / 2 + x,
        size.height / 2 + y,
      );
      setPannedCenter(target);
      onPanEnd?.(target);
    },
  }));

  function startDrag(event: PointerEvent<SVGSVGElement>) {
    event.currentTarget.setPointerCapture(event.pointerId);
    dragStart.current = { x: event.clientX, y: event.clientY, viewport: { ...viewport, center } };
  }

  function moveDrag({ clientX, clientY }: PointerEvent) {
    const start = dragStart.current;
    if (!start) return;
    if (!isPanning) onPanStart?.();
    setIsPanning(true);
    const x = size.width / 2 - (clientX - start.x);
    const y = size.height / 2 - (clientY - start.y);
    setPannedCenter(unprojectPoint(start.viewport, x, y));
  }

  function endDrag() {
    dragStart.current = undefined;
    if (isPanning) onPanEnd?.(center);
    setIsPanning(false);
  }

  return (
    <ViewportContext value={viewport}>
      <svg
        aria-hidden
        width={size.width}
        height={size.height}
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
        style={{ touchAction: 'none', pointerEvents: interactive ? 'auto' : 'none' }}
        onPointerDown={startDrag}
        onPointerMove={moveDrag}
        onPointerUp={endDrag}
      >
        <Streets isPanning={isPanning} />
        {children}
      </svg>
    </ViewportContext>
  );
}
