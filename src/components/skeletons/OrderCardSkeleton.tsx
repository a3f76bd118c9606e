import { StyleSheet, View } from 'react-native';

import { Card, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

export function OrderCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <View style={styles.row}>
          <SkeletonBlock height={26} width={88} />
          <SkeletonBlock height={14} width={80} />
        </View>
        <View style={styles.row}>
          <View style={styles.stops}>
            <SkeletonBlock height={14} width="70%" />
            <SkeletonBlock height={14} width="55%" />
          </View>
          <SkeletonBlock height={44} width={68} radius={radii.tile} />
        </View>
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  stops: { flex: 1, gap: spacing.lg, paddingVertical: spacing.xs },
});
