import { StyleSheet } from 'react-native';

import { Card, SkeletonBlock, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/constants/theme';

import { SkeletonLines } from './SkeletonLines';

/** The map, the stops and the price lines. */
export function RouteCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <SkeletonBlock height={108} radius={radii.tile} />
        <SkeletonBlock height={14} width="65%" />
        <SkeletonBlock height={14} width="50%" />
        <SkeletonLines />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
