import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RouteCard } from '@/components/route/RouteCard';
import { RouteStops } from '@/components/route/RouteStops';
import { Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatDateAndTime } from '@/features/format/dates';
import { formatDistance } from '@/features/format/travel';
import { useLanguage } from '@/i18n/useLanguage';
import type { OrderDetail } from '@/store/api/generated';

import { StatusBadge } from './StatusBadge';

export function RouteSummary({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const { pickup, dropoff, route } = order;
  return (
    <RouteCard pickup={pickup} dropoff={dropoff} polyline={route.polyline}>
      <View style={styles.heading}>
        <StatusBadge status={order.status} />
        <Text variant="caption" color="textSecondary" style={styles.date}>
          {formatDateAndTime(order.createdAt, language)}
        </Text>
        <Text variant="label">{formatDistance(route.distanceMeters, t)}</Text>
      </View>
      <RouteStops pickup={pickup} dropoff={dropoff} />
    </RouteCard>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  date: { flexGrow: 1 },
});
