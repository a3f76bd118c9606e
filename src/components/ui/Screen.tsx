import { type PropsWithChildren, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, COMPACT_FONT_SCALE, spacing } from '@/constants/theme';

import { Footer } from './Footer';
import { Header } from './Header';
import { Text } from './Text';

type ScreenProps = PropsWithChildren<{
  /** `stack` has a back button, `tab` a large title, and `bare` no header. */
  variant?: 'stack' | 'tab' | 'bare';
  title?: string;
  headerAction?: ReactNode;
  footer?: ReactNode;
  footerNote?: string;
  /** Set to false when the child is a list that scrolls itself. */
  scrollable?: boolean;
}>;

/** A page that keeps its content clear of the system bars and the keyboard. */
export function Screen(props: ScreenProps) {
  const { variant = 'stack', title, headerAction, footer, footerNote, scrollable = true } = props;
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottomInset = footer || variant === 'tab' ? 0 : insets.bottom;
  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {variant === 'stack' && <Header title={title} action={headerAction} />}
      {variant === 'tab' && (
        <Text
          role="heading"
          variant="headline"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          style={styles.tabTitle}
        >
          {title}
        </Text>
      )}
      {scrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {props.children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{props.children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer
            note={footerNote}
            onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          >
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  tabTitle: {
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
