import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, PANEL_OVERLAP } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { useDeviceLocation } from '@/hooks/places/useDeviceLocation';
import type { PinState } from '@/hooks/places/usePin';
import { useServices } from '@/services/context';
import type { MapHandle } from '@/services/map';

import { CenterPin } from './CenterPin';

export interface PickerMapProps {
  pin: PinState;
  tone: 'success' | 'primary';
  /** Why the point cannot be used. */
  problem?: string;
  /** Drawn on the map. */
  markers?: ReactNode;
  /** Floats at the top of the map. */
  banner?: ReactNode;
}

export function PickerMap({ pin, tone, problem, markers, banner }: PickerMapProps) {
  const { t } = useTranslation();
  const { Canvas } = useServices().map;
  const { isLocating } = useDeviceLocation();
  const map = useRef<MapHandle>(null);

  return (
    <View style={styles.map}>
      <Canvas
        ref={map}
        focus={[pin.camera.point]}
        focusKey={pin.camera.key}
        insets={{ bottom: PANEL_OVERLAP }}
        onPanStart={pin.startPan}
        onPanEnd={pin.endPan}
      >
        {markers}
      </Canvas>
      <View style={styles.visibleArea}>
        {!problem && <View style={styles.banner}>{banner}</View>}
        <CenterPin
          tone={tone}
          isLifted={pin.isMoving}
          problem={pin.isMoving ? undefined : problem}
          onDragStart={pin.startPan}
          onDragEnd={(offset) => map.current?.panBy(offset)}
        />
        <View style={styles.locateButton}>
          <Chip
            floating
            icon="locate"
            label={t(isLocating ? 'places.location.locating' : 'places.location.use')}
            onPress={pin.moveToDevice}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  visibleArea: { flex: 1, marginBottom: PANEL_OVERLAP, pointerEvents: 'box-none' },
  banner: {
    position: 'absolute',
    top: spacing.md,
    start: spacing.gutter,
    end: spacing.gutter,
    alignItems: 'flex-start',
    pointerEvents: 'box-none',
  },
  locateButton: { position: 'absolute', bottom: spacing.lg, end: spacing.gutter },
});
