import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { UnreadBadge } from '@/components/chat/UnreadBadge';
import { OrderProgress } from '@/components/orders/OrderProgress';
import { Button, Card, Icon, Text } from '@/components/ui';
import { VehicleArtwork } from '@/components/vehicles/VehicleArtwork';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { formatArrival } from '@/features/format/travel';
import { extractFirstName } from '@/features/text/names';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { useArrivalEstimate } from '@/hooks/tracking/useArrivalEstimate';
import type { OrderDetail, OrderStatus, VehicleCode } from '@/store/api/generated';

const TITLED_STATUSES = [
  'searching',
  'assigned',
  'arrived_pickup',
  'loading',
  'in_transit',
] as const;

interface ActiveOrderCardProps {
  order: OrderDetail;
  onOpen: () => void;
  onPay: () => void;
}

export function ActiveOrderCard({ order, onOpen, onPay }: ActiveOrderCardProps) {
  const { t } = useTranslation();
  // Offline, the estimate would stand still.
  const estimate = useArrivalEstimate(useIsOnline() ? order : null);

  if (order.paymentStatus === 'failed') {
    return (
      <Card variant="tinted">
        <Summary
          vehicleCode={order.vehicleCode}
          title={t('home.unpaid.title')}
          caption={t('home.unpaid.message', { amount: formatAmount(order.totalHalalas) })}
        />
        <Button label={t('payOrder.title')} onPress={onPay} />
      </Card>
    );
  }

  const name = extractFirstName(order.driver?.fullName ?? '');
  const destination = order.status === 'assigned' ? order.pickup : order.dropoff;
  const caption = estimate
    ? formatArrival(estimate, t)
    : t('places.picker.otherStop.dropoff', { label: destination.label });
  return (
    <Card variant="tinted" onPress={onOpen}>
      <View style={styles.row}>
        <Summary
          vehicleCode={order.vehicleCode}
          title={t(getTitleKey(order.status), { name })}
          caption={caption}
        />
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </View>
      <OrderProgress status={order.status} />
      {order.driver && <UnreadBadge orderId={order.id} />}
    </Card>
  );
}

function getTitleKey(status: OrderStatus) {
  return `home.statuses.${TITLED_STATUSES.find((titled) => titled === status) ?? 'delivered'}` as const;
}

function Summary(props: { vehicleCode: VehicleCode; title: string; caption: string }) {
  return (
    <View style={[styles.row, styles.summary]}>
      <VehicleArtwork code={props.vehicleCode} />
      <View style={styles.text}>
        <Text variant="bodyStrong">{props.title}</Text>
        <Text variant="caption" color="textSecondary">
          {props.caption}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  summary: { flexGrow: 1, flexShrink: 1 },
  text: { flex: 1 },
});
