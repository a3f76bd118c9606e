import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelHandle, SheetBackground } from '@/components/ui';
import { spacing } from '@/constants/theme';

const COLLAPSED_HEIGHT = 150;

/** Opens at `height`, where its content scrolls, and drags down to uncover the map behind it. */
export function MapSheet({ height, children }: PropsWithChildren<{ height: number }>) {
  // In a container of zero height BottomSheet loses its index, so it is mounted again afterwards.
  const [hasHeight, setHasHeight] = useState(true);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.container]}
      onLayout={({ nativeEvent }) => setHasHeight(nativeEvent.layout.height > 0)}
    >
      {hasHeight && (
        <BottomSheet
          index={1}
          snapPoints={[COLLAPSED_HEIGHT, height]}
          enableDynamicSizing={false}
          enableOverDrag={false}
          overDragResistanceFactor={0}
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
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { pointerEvents: 'box-none' },
  content: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
});
