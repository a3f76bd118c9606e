import { StyleSheet, View } from 'react-native';

import { colors, radii, type Tone } from '@/constants/theme';

import type { IconName } from './Icon';
import { ListRow } from './ListRow';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch. The native Switch ignores a live change of direction. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 48,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.round,
    backgroundColor: colors.inputBorder,
  },
  activeTrack: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 22, height: 22, borderRadius: radii.round, backgroundColor: colors.surface },
});
