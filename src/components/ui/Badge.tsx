import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, type Tone, tones } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const color = tone === 'neutral' ? 'text' : tones[tone].foreground;
  return (
    <View style={[styles.badge, { backgroundColor: colors[tones[tone].background] }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
});
