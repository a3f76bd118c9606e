import { StyleSheet, View } from 'react-native';

import { RowGroup, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

export function RowGroupSkeleton({ rowCount }: { rowCount: number }) {
  return (
    <SkeletonGroup>
      <RowGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock height={40} width={40} radius={radii.tile} />
            <View style={styles.lines}>
              <SkeletonBlock height={14} width="55%" />
              <SkeletonBlock height={10} width="35%" />
            </View>
          </View>
        ))}
      </RowGroup>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { height: 60, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
});
