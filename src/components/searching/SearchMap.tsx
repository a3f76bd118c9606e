import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, PANEL_OVERLAP } from '@/components/ui';
import { MARKER_IMAGES, MARKER_SIZE } from '@/constants/markers';
import { mapColors, spacing } from '@/constants/theme';
import type { Coordinates } from '@/features/map/coordinates';
import { useServices } from '@/services/context';

import { SearchRings } from './SearchRings';

interface SearchMapProps {
  /** Absent while the order loads. */
  pickup?: Coordinates;
  isSearching: boolean;
}

export function SearchMap({ pickup, isSearching }: SearchMapProps) {
  const { Canvas } = useServices().map;
  const { top } = useSafeAreaInsets();
  const insets = { top, bottom: PANEL_OVERLAP };
  return (
    <View style={styles.map}>
      {pickup && (
        <>
          <Canvas focus={[pickup]} insets={insets} interactive={false} />
          {/* The map cannot move, so the marker can be a view, which the rings do not tint. */}
          <View style={[styles.overlay, insets]}>
            {isSearching && <SearchRings />}
            <Image source={MARKER_IMAGES.pickupStop} alt="" style={styles.marker} />
          </View>
        </>
      )}
      <View style={[styles.backButton, { top: top + spacing.sm }]}>
        <BackButton floating />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 150, overflow: 'hidden', backgroundColor: mapColors.land },
  overlay: {
    position: 'absolute',
    start: 0,
    end: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  marker: { width: MARKER_SIZE, height: MARKER_SIZE },
  backButton: { position: 'absolute', start: spacing.gutter },
});
