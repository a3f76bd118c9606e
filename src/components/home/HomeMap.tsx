import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton, PANEL_OVERLAP } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { RIYADH_CENTER } from '@/features/map/coordinates';
import { useDeviceLocation } from '@/hooks/places/useDeviceLocation';
import { useServices } from '@/services/context';

const HEIGHT_FRACTION = 0.36;
/** On a short screen the map yields this much to the panel. */
const MIN_PANEL_HEIGHT = 420;

export function HomeMap() {
  const { t } = useTranslation();
  const { Canvas, Marker } = useServices().map;
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { position, isLocating, requestPosition } = useDeviceLocation();
  const [recenterCount, setRecenterCount] = useState(0);
  const center = position ?? RIYADH_CENTER;

  async function recenterMap() {
    await requestPosition();
    setRecenterCount((count) => count + 1);
  }

  return (
    <View
      style={{
        height: Math.min(height * HEIGHT_FRACTION, height - MIN_PANEL_HEIGHT) + PANEL_OVERLAP,
      }}
    >
      <Canvas
        focus={[center]}
        // Rounded to about 100 m, so that the noise of a new reading does not move the camera.
        focusKey={`${center.lat.toFixed(3)},${center.lng.toFixed(3)},${recenterCount}`}
        insets={{ top, bottom: PANEL_OVERLAP }}
      >
        {position && <Marker kind="customer" position={position} />}
      </Canvas>
      <IconButton
        icon="locate"
        variant="floating"
        label={t('home.recenter')}
        busy={isLocating}
        style={styles.recenter}
        onPress={recenterMap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  recenter: { position: 'absolute', end: spacing.gutter, bottom: PANEL_OVERLAP + spacing.lg },
});
