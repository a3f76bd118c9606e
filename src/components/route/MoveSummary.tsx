import { StyleSheet, View } from 'react-native';

import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import { spacing } from '@/constants/theme';
import type { OrderSummary } from '@/store/api/generated';

import { RouteStops } from './RouteStops';

type Move = Pick<OrderSummary, 'pickup' | 'dropoff' | 'vehicleCode'>;

/** Both stops, one line each, beside the vehicle. */
export function MoveSummary({ move }: { move: Move }) {
  return (
    <View style={styles.row}>
      <RouteStops compact pickup={move.pickup} dropoff={move.dropoff} />
      <VehicleArtwork code={move.vehicleCode} width={68} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
