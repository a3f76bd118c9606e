import { StyleSheet, View } from 'react-native';

import { Divider, SkeletonBlock } from '@/components/ui';

const LABEL_WIDTHS = ['40%', '50%', '25%'] as const;

/** A divider, then three labels with their values. */
export function SkeletonLines() {
  return (
    <>
      <Divider />
      {LABEL_WIDTHS.map((width) => (
        <View key={width} style={styles.line}>
          <SkeletonBlock height={12} width={width} />
          <SkeletonBlock height={12} width={72} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
