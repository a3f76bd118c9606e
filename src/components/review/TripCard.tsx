import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PriceBreakdown } from '@/components/orders/PriceBreakdown';
import { RouteMap } from '@/components/route/RouteMap';
import { RouteStops } from '@/components/route/RouteStops';
import { Badge, Card, Divider } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatDistance, formatDuration } from '@/features/format/travel';
import type { PricedMove } from '@/features/orders/priceLines';
import type { OrderDetail } from '@/store/api/generated';

type TripCardProps = PricedMove & Pick<OrderDetail, 'pickup' | 'dropoff'>;

/** The route on a small map, the stops and the price. */
export function TripCard({ pickup, dropoff, ...move }: TripCardProps) {
  const { t } = useTranslation();
  const { distanceMeters, durationSeconds, polyline, estimated } = move.route;
  const summary = t('review.routeSummary', {
    distance: formatDistance(distanceMeters, t),
    duration: formatDuration(durationSeconds, t),
  });
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <RouteMap pickup={pickup} dropoff={dropoff} polyline={polyline} interactive={false} />
        <View style={styles.summary}>
          <Badge
            tone={estimated ? 'warning' : 'primary'}
            label={estimated ? t('review.estimated') : summary}
          />
        </View>
      </View>
      <RouteStops pickup={pickup} dropoff={dropoff} />
      <Divider />
      <PriceBreakdown {...move} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: 'hidden' },
  map: { height: 124, marginHorizontal: -spacing.lg, pointerEvents: 'none' },
  summary: { position: 'absolute', top: spacing.sm, end: spacing.sm },
});
