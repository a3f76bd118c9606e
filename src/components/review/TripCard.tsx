import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PriceBreakdown } from '@/components/orders/PriceBreakdown';
import { RouteMap } from '@/components/route/RouteMap';
import { RouteStops } from '@/components/route/RouteStops';
import { Card, Divider, Notice } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { PricedMove } from '@/features/orders/priceLines';
import type { OrderDetail } from '@/store/api/generated';

// Keeps the markers of so low a map whole.
const MAP_INSETS = { top: spacing.sm, bottom: spacing.sm };

type TripCardProps = PricedMove & Pick<OrderDetail, 'pickup' | 'dropoff'>;

/** The route on a small map, the stops and the price. */
export function TripCard({ pickup, dropoff, ...move }: TripCardProps) {
  const { t } = useTranslation();
  const { polyline, estimated } = move.route;
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <RouteMap
          pickup={pickup}
          dropoff={dropoff}
          polyline={polyline}
          insets={MAP_INSETS}
          interactive={false}
        />
      </View>
      <RouteStops pickup={pickup} dropoff={dropoff} />
      {estimated && <Notice tone="info" message={t('review.estimated')} />}
      <Divider />
      <PriceBreakdown {...move} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: 'hidden' },
  map: { height: 124, marginHorizontal: -spacing.lg },
});
