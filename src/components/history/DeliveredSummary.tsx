import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile, Text } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import { describePaymentMethod } from '@/features/history/paymentMethod';
import type { OrderDetail } from '@/store/api/generated';

export function DeliveredSummary({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  return (
    <View style={styles.summary}>
      <IconTile name="checkmark-circle" tone="success" size={104} round />
      <Text role="heading" variant="headline" centered>
        {t('history.status.delivered')}
      </Text>
      <Text color="textSecondary" centered>
        {`${formatAmount(order.totalHalalas)} · ${describePaymentMethod(order, t)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
});
