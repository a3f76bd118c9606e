import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radii } from '@/constants/theme';

interface ProgressBarProps {
  label: string;
  percent: number;
  color?: ColorName;
}

export function ProgressBar({ label, percent, color = 'primary' }: ProgressBarProps) {
  const value = Math.min(100, Math.round(percent));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={value}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${value}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.round, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.round },
});
