import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, {
  type Details,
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

import type { MapCanvasProps, MapLineProps, MapMarkerProps, MapOffset, MapService } from '../map';

const CAMERA_DURATION_MS = 300;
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

function Canvas({ ref, ...props }: MapCanvasProps) {
  const { focus, focusKey, insets, interactive = true, onPanStart, onPanEnd, children } = props;
  const map = useRef<MapView>(null);
  const isPanning = useRef(false);
  const [initialRegion] = useState(() => buildRegion(focus));
  const [isLoaded, setIsLoaded] = useState(false);
  const [hasSize, setHasSize] = useState(false);
  // Padding or a camera command crashes a map that is not yet loaded and laid out.
  const isReady = isLoaded && hasSize;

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
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={styles.map}
      pointerEvents={interactive ? 'auto' : 'none'}
      importantForAccessibility="no-hide-descendants"
      accessibilityElementsHidden
      customMapStyle={MAP_STYLE}
      initialRegion={initialRegion}
      mapPadding={isReady ? { top: 0, bottom: 0, left: 0, right: 0, ...insets } : undefined}
      paddingAdjustmentBehavior="never"
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsBuildings={false}
      showsIndoors={false}
      onMapReady={() => setIsLoaded(true)}
      onLayout={({ nativeEvent }) => setHasSize(nativeEvent.layout.height > 0)}
      onRegionChangeStart={startPan}
      onRegionChangeComplete={endPan}
    >
      {children}
    </MapView>
  );
}

function Marker({ kind, position, heading }: MapMarkerProps) {
  return (
    <NativeMarker
      coordinate={convertToLatLng(position)}
      icon={MARKER_IMAGES[kind]}
      anchor={CENTER_ANCHOR}
      rotation={heading}
      zIndex={heading === undefined ? 1 : 2}
      tracksViewChanges={false}
      flat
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
  map: { ...StyleSheet.absoluteFill, direction: 'ltr' },
});
