import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';

import { type ColorName, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Pressable } from './Pressable';
import { Text } from './Text';

interface ListRowProps extends Pick<AccessibilityProps, 'role' | 'aria-checked'> {
  title: string;
  titleColor?: ColorName;
  subtitle?: string | null;
  subtitleLineCount?: number;
  icon?: IconName;
  tone?: Tone;
  /** Takes the icon's position. */
  leading?: ReactNode;
  /** Defaults to a chevron when the row is pressable. */
  trailing?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
}

export function ListRow({ subtitleLineCount, ...props }: ListRowProps) {
  const { title, titleColor, subtitle, icon, tone, leading, trailing, onPress, ...control } = props;
  const chevron = onPress && <Icon name="chevron-forward" size={20} color="textSecondary" />;
  const content = (
    <>
      {icon ? <IconTile name={icon} tone={tone} /> : leading}
      <View style={styles.text}>
        <Text variant="bodyStrong" color={control.disabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      style={styles.row}
      haptic={control['aria-checked'] !== undefined}
      onPress={() => onPress()}
      {...control}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
});
