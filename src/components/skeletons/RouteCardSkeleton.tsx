import { SkeletonGroup, SkeletonBlock, Card, Divider } from '@/components/ui';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '@/constants/theme';

const PRICE_LABEL_WIDTHS = ['40%', '50%', '25%'] as const;

/** The map, the stops and the price lines. */
export function RouteCardSkeleton() {
  return (
    <SkeletonGroup>
      <Card style={styles.card}>
        <SkeletonBlock height={108} radius={radii.tile} />
        <SkeletonBlock height={14} width="65%" />
        <SkeletonBlock height={14} width="50%" />
        <Divider />
        {PRICE_LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.line}>
            <SkeletonBlock height={12} width={width} />
            <SkeletonBlock height={12} width={72} />
          </View>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  line: { flexDirection: 'row', justifyContent: 'space-between' },
});
