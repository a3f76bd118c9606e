import { StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '@/constants/theme';

import { Text } from './Text';

interface FooterProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  /** One line above the buttons, such as the reason that one is disabled. */
  note?: string;
}

/** The pinned area of a screen's main action, clear of the home bar. */
export function Footer({ note, children, onLayout }: FooterProps) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.footer, { paddingBottom: bottom + spacing.md }]} onLayout={onLayout}>
      {note && (
        <Text variant="caption" color="textSecondary" centered>
          {note}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
});
