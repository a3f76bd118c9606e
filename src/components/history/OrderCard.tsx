import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderProgress } from '@/components/orders/OrderProgress';
import { MoveSummary } from '@/components/route/MoveSummary';
import { Button, Card, Divider, Pressable, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { formatTimeOrDate } from '@/features/format/dates';
import { calculateCost } from '@/features/history/orderList';
import { isOrderActive } from '@/features/orders/status';
import { useLanguage } from '@/i18n/useLanguage';
import type { OrderSummary } from '@/store/api/generated';

import { Stars } from './Stars';
import { StatusBadge } from './StatusBadge';

interface OrderCardProps {
  order: OrderSummary;
  onOpen: (order: OrderSummary) => void;
  onBookAgain: (order: OrderSummary) => void;
}

export function OrderCard({ order, onOpen, onBookAgain }: OrderCardProps) {
  const { t } = useTranslation();
  const { language } = useLanguage();
  const cost = calculateCost(order);
  return (
    <Card style={styles.card}>
      <Pressable style={styles.summary} onPress={() => onOpen(order)}>
        <View style={styles.heading}>
          <StatusBadge status={order.status} />
          <Text variant="caption" color="textSecondary" style={styles.date}>
            {formatTimeOrDate(order.createdAt, language)}
          </Text>
          <Text variant="bodyStrong" color={cost > 0 ? 'text' : 'textSecondary'}>
            {cost > 0 ? formatAmount(cost) : t('history.noCharge')}
          </Text>
        </View>
        <MoveSummary move={order} />
        {isOrderActive(order.status) && <OrderProgress status={order.status} />}
      </Pressable>
      {order.status === 'completed' && (
        <>
          <Divider />
          <View style={styles.footer}>
            {order.rating ? (
              <Stars stars={order.rating.stars} />
            ) : (
              <Text variant="caption" color="textSecondary">
                {t('rating.notRated')}
              </Text>
            )}
            <Button
              variant="link"
              label={t('history.bookAgain')}
              onPress={() => onBookAgain(order)}
            />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 0, marginBottom: spacing.md },
  summary: { gap: spacing.md, paddingVertical: spacing.lg - 2 },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  date: { flexGrow: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingVertical: spacing.xs,
  },
});
