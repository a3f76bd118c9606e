import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OrderProgress } from '@/components/orders/OrderProgress';
import { Notice, Text } from '@/components/ui';
import { colors, COMPACT_FONT_SCALE, radii, spacing } from '@/constants/theme';
import { convertToMinutes, formatArrival } from '@/features/format/travel';
import { DELIVERY_STEPS } from '@/features/orders/status';
import { useArrivalEstimate } from '@/hooks/tracking/useArrivalEstimate';
import type { OrderDetail } from '@/store/api/generated';
import { useAppSelector } from '@/store/hooks';
import { selectIsPositionDelayed } from '@/store/slices/driverPosition';

const TRACKED_STATUSES = ['assigned', 'arrived_pickup', 'loading', 'in_transit'] as const;

/** The current step, the arrival estimate and the stepper. */
export function TrackingStatus({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const isDelayed = useAppSelector((state) => selectIsPositionDelayed(state, order.id));
  const status = TRACKED_STATUSES.find((candidate) => candidate === order.status) ?? 'assigned';
  return (
    <>
      <View style={styles.header}>
        <View aria-live="polite" style={styles.text}>
          <Text role="heading" variant="title">
            {t(`tracking.titles.${status}`)}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t('tracking.step', {
              step: DELIVERY_STEPS.indexOf(status) + 1,
              stepCount: DELIVERY_STEPS.length,
              next: t(`tracking.nextSteps.${status}`),
            })}
          </Text>
        </View>
        <EstimateBadge order={order} isDelayed={isDelayed} />
      </View>
      <OrderProgress status={status} />
      {isDelayed && <Notice tone="warning" icon="time" message={t('tracking.delayed')} />}
    </>
  );
}

function EstimateBadge({ order, isDelayed }: { order: OrderDetail; isDelayed: boolean }) {
  const { t } = useTranslation();
  const estimate = useArrivalEstimate(order);
  if (!estimate) return null;

  const count = convertToMinutes(estimate.durationSeconds);

  const color = isDelayed ? 'textSecondary' : 'onPrimary';
  return (
    <View
      accessible
      role="img"
      aria-label={formatArrival(estimate, t)}
      style={[styles.badge, isDelayed && styles.delayedBadge]}
    >
      <Text
        variant="title"
        color={color}
        centered
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        style={styles.count}
      >
        {estimate.estimated ? `~${count}` : count}
      </Text>
      <Text variant="caption" color={color} centered maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
        {t('tracking.minuteUnit', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  badge: {
    minWidth: 54,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: colors.primary,
  },
  delayedBadge: { backgroundColor: colors.muted },
  count: { marginBottom: -spacing.xs },
});
