import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/constants/theme';

/** How far a Panel covers the map above it. */
export const PANEL_OVERLAP = radii.sheet;

export function PanelHandle() {
  return <View aria-hidden style={styles.handle} />;
}

/** The cream panel below a map. It does not drag, and its children bring their own gutter. */
export function Panel({ style, children, ...props }: ViewProps) {
  return (
    <View style={[styles.panel, style]} {...props}>
      <PanelHandle />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    marginTop: -PANEL_OVERLAP,
    borderTopStartRadius: radii.sheet,
    borderTopEndRadius: radii.sheet,
    backgroundColor: colors.background,
    boxShadow: shadows.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: spacing.sm + 2,
    borderRadius: radii.round,
    backgroundColor: colors.handle,
  },
});
