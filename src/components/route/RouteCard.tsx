import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import { spacing } from '@/constants/theme';
import type { OrderDetail } from '@/store/api/generated';

import { RouteMap } from './RouteMap';

// Keeps the markers of so low a map whole.
const MAP_INSETS = { top: spacing.md, bottom: spacing.md };

type RouteCardProps = Pick<OrderDetail, 'pickup' | 'dropoff'> & { polyline: string };

/** A card under a small map of the route. */
export function RouteCard({ children, ...route }: PropsWithChildren<RouteCardProps>) {
  return (
    <Card style={styles.card}>
      <View style={styles.map}>
        <RouteMap {...route} insets={MAP_INSETS} interactive={false} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0, overflow: 'hidden' },
  map: { height: 132, marginHorizontal: -spacing.lg },
});
