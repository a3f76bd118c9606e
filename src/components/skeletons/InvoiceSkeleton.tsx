import { StyleSheet, View } from 'react-native';

import { Card, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

import { SkeletonLines } from './SkeletonLines';

export function InvoiceSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <View style={styles.heading}>
          <SkeletonBlock height={40} width={40} radius={radii.tile} />
          <SkeletonBlock height={18} width="55%" />
          <SkeletonBlock height={12} width="70%" />
        </View>
        <SkeletonLines />
        <SkeletonLines />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.md },
});
