import { StyleSheet, View } from 'react-native';

import { Card, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

export function RatingSkeleton() {
  return (
    <SkeletonGroup>
      <View style={[styles.centered, styles.summary]}>
        <SkeletonBlock height={104} width={104} radius={radii.round} />
        <SkeletonBlock height={24} width="40%" />
        <SkeletonBlock height={14} width="55%" />
      </View>
      <Card style={styles.centered}>
        <SkeletonBlock height={60} width={60} />
        <SkeletonBlock height={16} width="70%" />
        <SkeletonBlock height={40} width="80%" />
        <SkeletonBlock height={100} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', gap: spacing.lg },
  summary: { paddingBottom: spacing.xl },
});
