import type { PropsWithChildren } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

import { Pressable } from './Pressable';

type CardProps = PropsWithChildren<{
  /** `list` holds ListRows and Dividers; `tinted` highlights. */
  variant?: 'plain' | 'list' | 'tinted';
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}>;

export function Card({ variant = 'plain', onPress, style, children }: CardProps) {
  const Container = onPress ? Pressable : View;
  return (
    <Container style={[styles.plain, styles[variant], style]} {...(onPress && { onPress })}>
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  plain: {
    gap: spacing.md,
    padding: spacing.lg,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
  tinted: { borderColor: colors.primaryBorder, backgroundColor: colors.primaryTint },
});
