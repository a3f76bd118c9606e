import { Fragment, useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  type Details,
  type EdgePadding,
  type MapStyleElement,
  Marker as NativeMarker,
  Polyline,
  PROVIDER_GOOGLE,
  type Region,
} from 'react-native-maps';

import { MARKER_IMAGES } from '@/constants/markers';
import { mapColors } from '@/constants/theme';
import type { Coordinates } from '@/features/map/coordinates';
import { calculateRegion } from '@/features/map/region';

import type {
  MapCanvasProps,
  MapInsets,
  MapLineProps,
  MapMarkerProps,
  MapOffset,
  MapService,
} from '../map';

const CAMERA_DURATION_MS = 300;
const MIN_VISIBLE_HEIGHT = 80;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const HIDDEN = [{ visibility: 'off' }];

const MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: mapColors.land }] },
  { elementType: 'labels.text.fill', stylers: [{ color: mapColors.label }] },
  { elementType: 'labels.icon', stylers: HIDDEN },
  { featureType: 'poi', stylers: HIDDEN },
  { featureType: 'transit', stylers: HIDDEN },
  { featureType: 'road', elementType: 'geometry', stylers: [{ color: mapColors.road }] },
  { featureType: 'road.highway', elementType: 'geometry', stylers: [{ color: mapColors.highway }] },
  { featureType: 'water', elementType: 'geometry', stylers: [{ color: mapColors.water }] },
];

const convertToLatLng = ({ lat, lng }: Coordinates) => ({ latitude: lat, longitude: lng });

function buildRegion(points: readonly Coordinates[]): Region {
  const { center, latSpan, lngSpan } = calculateRegion(points);
  return { ...convertToLatLng(center), latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

/** Android throws if it has to frame a region in a map that the padding covers. */
function fitPadding({ top = 0, bottom = 0 }: MapInsets, mapHeight: number): EdgePadding {
  const maxPadding = Math.max(0, mapHeight - MIN_VISIBLE_HEIGHT);
  const scale = top + bottom > maxPadding ? maxPadding / (top + bottom) : 1;
  return { top: top * scale, bottom: bottom * scale, left: 0, right: 0 };
}

function Canvas({ ref, ...props }: MapCanvasProps) {
  const {
    focus,
    focusKey,
    insets = {},
    interactive = true,
    onPanStart,
    onPanEnd,
    children,
  } = props;
  const map = useRef<MapView>(null);
  const isPanning = useRef(false);
  const [initialRegion] = useState(() => buildRegion(focus));
  const [loadCount, setLoadCount] = useState(0);
  const [height, setHeight] = useState(0);
  // Padding or a camera command crashes a map that is not yet loaded and laid out.
  const isReady = loadCount > 0 && height > 0;

  const moveCamera = useEffectEvent(() => {
    isPanning.current = false;
    map.current?.animateToRegion(buildRegion(focus), CAMERA_DURATION_MS);
  });
  useEffect(() => {
    if (isReady) moveCamera();
  }, [isReady, focusKey]);

  async function panBy({ x, y }: MapOffset) {
    const mapView = map.current;
    if (!mapView) return;
    const origin = await mapView.pointForCoordinate((await mapView.getCamera()).center);
    const center = await mapView.coordinateForPoint({ x: origin.x + x, y: origin.y + y });
    mapView.animateCamera({ center }, { duration: CAMERA_DURATION_MS });
    onPanEnd?.({ lat: center.latitude, lng: center.longitude });
  }
  useImperativeHandle(ref, () => ({ panBy }));

  function startPan(_: Region, { isGesture }: Details) {
    if (!isGesture) return;
    isPanning.current = true;
    onPanStart?.();
  }

  function endPan({ latitude, longitude }: Region) {
    if (isPanning.current) onPanEnd?.({ lat: latitude, lng: longitude });
    isPanning.current = false;
  }

  return (
    // Android's MapView ignores `pointerEvents`, and would take the drags of a scroll view.
    <View aria-hidden style={[styles.frame, !interactive && styles.static]}>
      <MapView
        ref={map}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle="light"
        customMapStyle={MAP_STYLE}
        initialRegion={initialRegion}
        mapPadding={isReady ? fitPadding(insets, height) : undefined}
        paddingAdjustmentBehavior="never"
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsBuildings={false}
        showsIndoors={false}
        onMapReady={() => setLoadCount((count) => count + 1)}
        onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        onRegionChangeStart={startPan}
        onRegionChangeComplete={endPan}
      >
        {/* When its screen returns, Android loads the map again with each line's first points. */}
        <Fragment key={loadCount}>{children}</Fragment>
      </MapView>
    </View>
  );
}

function Marker({ kind, position, heading }: MapMarkerProps) {
  // Android ignores `icon`. iOS draws `image` as a view, which needs `tracksViewChanges`.
  const source = MARKER_IMAGES[kind];
  const picture = Platform.OS === 'ios' ? { icon: source } : { image: source };
  return (
    <NativeMarker
      coordinate={convertToLatLng(position)}
      {...picture}
      anchor={CENTER_ANCHOR}
      rotation={heading}
      zIndex={heading === undefined ? 1 : 2}
      tracksViewChanges={false}
    />
  );
}

function Line({ points, color, width }: MapLineProps) {
  return (
    <Polyline coordinates={points.map(convertToLatLng)} strokeColor={color} strokeWidth={width} />
  );
}

export const nativeMap: MapService = { Canvas, Marker, Line };

const styles = StyleSheet.create({
  frame: { ...StyleSheet.absoluteFill, direction: 'ltr' },
  static: { pointerEvents: 'none' },
});
