import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, PANEL_OVERLAP } from '@/components/ui';
import { colors, sizes, spacing } from '@/constants/theme';
import { decodePolyline } from '@/features/map/coordinates';
import { useArrivalEstimate } from '@/hooks/tracking/useArrivalEstimate';
import { useTrackingCamera } from '@/hooks/tracking/useTrackingCamera';
import { useServices } from '@/services/context';
import type { OrderDetail } from '@/store/api/generated';

import { DriverLayer } from './DriverLayer';

export function TrackingMap({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { Canvas, Marker } = useServices().map;
  const insets = useSafeAreaInsets();
  const estimate = useArrivalEstimate(order);
  const isApproaching = order.status === 'assigned';
  const polyline = estimate?.polyline ?? (isApproaching ? '' : order.route.polyline);
  const route = useMemo(() => decodePolyline(polyline), [polyline]);
  const nextStop = isApproaching ? 'pickup' : 'dropoff';
  const camera = useTrackingCamera(polyline ? nextStop : 'none');

  return (
    <View style={styles.map}>
      <Canvas
        focus={[order[nextStop], ...route]}
        focusKey={camera.focusKey}
        insets={{ top: insets.top + sizes.target / 2, bottom: PANEL_OVERLAP }}
        onPanStart={camera.releaseCamera}
      >
        <DriverLayer
          order={order}
          route={route}
          color={isApproaching ? colors.info : colors.primary}
        />
        <Marker key={nextStop} kind={`${nextStop}Stop`} position={order[nextStop]} />
      </Canvas>
      <IconButton
        icon="scan-outline"
        variant="floating"
        label={t('tracking.fitRoute')}
        onPress={camera.fitRoute}
        style={styles.fitButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  fitButton: { position: 'absolute', end: spacing.gutter, bottom: PANEL_OVERLAP + spacing.md },
});
