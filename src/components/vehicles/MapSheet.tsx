import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { PanelHandle, SheetBackground } from '@/components/ui';
import { spacing } from '@/constants/theme';

const COLLAPSED_HEIGHT = 150;

/** Opens at `height`, where its content scrolls, and drags down to uncover the map behind it. */
export function MapSheet({ height, children }: PropsWithChildren<{ height: number }>) {
  return (
    <BottomSheet
      index={1}
      snapPoints={[COLLAPSED_HEIGHT, height]}
      enableDynamicSizing={false}
      animateOnMount={false}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={PanelHandle}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
