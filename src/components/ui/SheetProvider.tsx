import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type PropsWithChildren, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

type CountUpdater = (update: (count: number) => number) => void;

const OpenCountContext = createContext<CountUpdater>(() => undefined);

/** Draws the sheets above its children, and hides those from screen readers while one is open. */
export function SheetProvider({ children }: PropsWithChildren) {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;
  return (
    <OpenCountContext value={setOpenCount}>
      <BottomSheetModalProvider>
        {/* `aria-modal` hides only a view's siblings on iOS, and nothing on Android. */}
        <View
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </OpenCountContext>
  );
}

export function useSheetRegistration(isOpen: boolean) {
  const setOpenCount = use(OpenCountContext);
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
