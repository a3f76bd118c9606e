import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors, radii, tones } from '@/constants/theme';
import type { ItemCode } from '@/store/api/generated';

// Ionicons has no furniture, so these outlines are drawn on its grid of 24.
const PATHS: Record<ItemCode, string> = {
  sofa: 'M4 11V8a2 2 0 0 1 2-2h12a2 2 0 0 1 2 2v3M2 13a2 2 0 0 1 4 0v1h12v-1a2 2 0 0 1 4 0v5H2zM12 6v8M5 18v2M19 18v2',
  armchair:
    'M6 11V7a3 3 0 0 1 3-3h6a3 3 0 0 1 3 3v4M4 13a2 2 0 0 1 4 0v1h8v-1a2 2 0 0 1 4 0v5H4zM7 18v2M17 18v2',
  bed: 'M5 12V6h14v6M3 20v-6a2 2 0 0 1 2-2h14a2 2 0 0 1 2 2v6M3 17h18M8 12V9.5h8V12',
  mattress: 'M2 13l4-6h12l4 6v4H2zM2 13h20M9 10h.01M15 10h.01M12 10h.01',
  wardrobe: 'M5 3h14v16H5zM12 3v16M9.5 10v2M14.5 10v2M7 19v2M17 19v2',
  table: 'M2 7h20v3H2zM5 10l-1 9M19 10l1 9M5 13h14',
  chair: 'M8 12V3h8v9M8 7h8M6 12h12v3H6zM7 15v6M17 15v6',
  carpet: 'M5 6h14v12H5zM12 9l3 3-3 3-3-3zM2 8h3M2 12h3M2 16h3M19 8h3M19 12h3M19 16h3',
  fridge: 'M6 2h12v20H6zM6 10h12M9 5v2M9 13v3',
  washer: 'M4 3h16v18H4zM8 13.5a4 4 0 1 0 8 0 4 4 0 1 0-8 0M7 6h3M17 6h.01',
  oven: 'M4 4h16v16H4zM4 9h16M7 12h10v5H7zM8 6.5h.01M12 6.5h.01M16 6.5h.01',
  air_conditioner: 'M2 5h20v8H2zM6 10h12M8 16l-1 3M12 16v4M16 16l1 3',
  tv: 'M2 5h20v12H2zM8 20h8M12 17v3',
  box: 'M12 3l8 4v10l-8 4-8-4V7zM4 7l8 4 8-4M12 11v10M8 5l8 4',
};

export function ItemIcon({ code, isCounted }: { code: ItemCode; isCounted: boolean }) {
  const tone = tones[isCounted ? 'primary' : 'neutral'];
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor: colors[tone.background] }]}>
      <Svg width={24} height={24} viewBox="0 0 24 24">
        <Path
          d={PATHS[code]}
          fill="none"
          stroke={colors[tone.foreground]}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { padding: 8, borderRadius: radii.tile } });
