import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, shadows, spacing } from '@/constants/theme';

import { IconButton } from './IconButton';
import { PanelHandle } from './Panel';
import { useSheetRegistration } from './SheetProvider';
import { Text } from './Text';

export type SheetProps = PropsWithChildren<{
  visible: boolean;
  /** Called for the close button, a drag down, the backdrop, Android's back and navigation. */
  onClose: () => void;
  /** Shown with a close button. */
  title?: string;
}>;

/** A modal sheet as tall as its content. It is drawn in the tree, so it follows the direction. */
export function Sheet({ visible, onClose, title, children }: SheetProps) {
  const { t } = useTranslation();
  const { modal, handleDismiss } = usePresentation(visible, onClose);
  const insets = useSafeAreaInsets();
  // The sheet grows by the keyboard's height, which is its only keyboard adjustment.
  const keyboardHeight = useKeyboardState((state) => state.height);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title ?? null}
      stackBehavior="push"
      enableOverDrag={false}
      overDragResistanceFactor={0}
      topInset={insets.top + spacing.lg}
      backdropComponent={Backdrop}
      backgroundComponent={SheetBackground}
      handleComponent={PanelHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[
            styles.content,
            { paddingBottom: Math.max(insets.bottom, keyboardHeight) + spacing.lg },
          ]}
        >
          {title && (
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton
                icon="close"
                variant="muted"
                label={t('common.close')}
                onPress={onClose}
              />
            </View>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps the modal in step with `visible`. */
function usePresentation(visible: boolean, onClose: () => void) {
  const navigation = useNavigation();
  const modal = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);
  useSheetRegistration(visible);

  useEffect(() => {
    if (!visible) return;
    const presentedModal = modal.current;
    isPresented.current = true;
    presentedModal?.present();
    return () => {
      Keyboard.dismiss();
      // Dismissing a modal that has already closed itself blocks its next presentation.
      if (isPresented.current) presentedModal?.dismiss();
      isPresented.current = false;
    };
  }, [visible]);

  useEffect(() => {
    if (!visible) return;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    // Sheets are drawn above the whole stack, so one would cover the next screen.
    const removeBlurListener = navigation.addListener('blur', () => onClose());
    return () => {
      backSubscription.remove();
      removeBlurListener();
    };
  }, [visible, onClose, navigation]);

  function handleDismiss() {
    if (!isPresented.current) return;
    isPresented.current = false;
    onClose();
  }

  return { modal, handleDismiss };
}

function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={t('common.back')}
      accessibilityHint={t('common.close')}
    />
  );
}

export function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, styles.background]} />;
}

const styles = StyleSheet.create({
  background: {
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
    pointerEvents: 'none',
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
