import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BackButton, PANEL_OVERLAP } from '@/components/ui';
import { colors, spacing } from '@/constants/theme';
import type { Coordinates } from '@/features/map/coordinates';
import { useServices } from '@/services/context';

import { SearchRings } from './SearchRings';

interface SearchMapProps {
  /** Absent while the order loads. */
  pickup?: Coordinates;
  isSearching: boolean;
}

export function SearchMap({ pickup, isSearching }: SearchMapProps) {
  const { Canvas, Marker } = useServices().map;
  const { top } = useSafeAreaInsets();
  const insets = { top, bottom: PANEL_OVERLAP };
  return (
    <View style={styles.map}>
      {pickup && (
        <Canvas focus={[pickup]} insets={insets} interactive={false}>
          <Marker kind="pickupStop" position={pickup} />
        </Canvas>
      )}
      <View style={[styles.overlay, insets]}>{isSearching && <SearchRings />}</View>
      <View style={[styles.backButton, { top: top + spacing.sm }]}>
        <BackButton floating />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, minHeight: 150, overflow: 'hidden', backgroundColor: colors.muted },
  overlay: { position: 'absolute', start: 0, end: 0, pointerEvents: 'none' },
  backButton: { position: 'absolute', start: spacing.gutter },
});
