import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorName, colors, radii, sizes, spacing } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { fill: 'primary', content: 'onPrimary' },
  secondary: { fill: 'muted', content: 'text' },
  outline: { fill: 'surface', content: 'text' },
  inverse: { fill: 'surface', content: 'primary' },
  black: { fill: 'black', content: 'onPrimary' },
  destructive: { fill: 'errorTint', content: 'error' },
  link: { fill: 'transparent', content: 'primary' },
} as const satisfies Record<string, { fill: ColorName; content: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  /** An icon's name, or a brand's own mark. */
  icon?: IconName | ReactElement;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, disabled, busy, style } = props;
  const { fill, content } = VARIANTS[variant];
  const contentColor = disabled ? 'textSecondary' : content;
  const fillColor = disabled && variant !== 'link' ? 'border' : fill;
  const mark =
    typeof icon === 'string' ? <Icon name={icon} size={20} color={contentColor} /> : icon;
  return (
    <Pressable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fillColor] },
        variant === 'outline' && styles.outline,
        variant === 'link' && styles.link,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors[contentColor]} /> : mark}
      <Text variant="bodyStrong" color={contentColor} centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
  outline: { borderWidth: 1, borderColor: colors.inputBorder },
  link: { minHeight: sizes.target, minWidth: sizes.target, paddingHorizontal: 0 },
  label: { flexShrink: 1 },
});
