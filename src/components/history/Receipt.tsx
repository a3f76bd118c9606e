import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AmountRow, PriceBreakdown } from '@/components/orders/PriceBreakdown';
import { Card, Divider, ListRow, Section } from '@/components/ui';
import { spacing } from '@/constants/theme';
import { describePaymentMethod } from '@/features/history/paymentMethod';
import { wasOrderStopped } from '@/features/orders/status';
import type { OrderDetail } from '@/store/api/generated';

const METHOD_ICONS = {
  wallet: 'wallet-outline',
  card: 'card-outline',
  applepay: 'logo-apple',
} as const;

export function Receipt({ order }: { order: OrderDetail }) {
  const { t } = useTranslation();
  const { cancelFeeHalalas, refundedHalalas, paymentMethod, paymentStatus } = order;
  const wasStopped = wasOrderStopped(order.status);
  const refundLabel = paymentMethod === 'wallet' ? 'refundedToWallet' : 'releasedToCard';
  return (
    <Section title={t('history.receipt.title')}>
      <Card style={styles.card}>
        <PriceBreakdown {...order} isVoid={wasStopped} />
        {wasStopped && refundedHalalas > 0 && (
          <AmountRow label={t(`history.receipt.${refundLabel}`)} halalas={refundedHalalas} />
        )}
        {wasStopped && (
          <AmountRow
            isTotal
            label={t(cancelFeeHalalas > 0 ? 'cancellation.fee' : 'history.receipt.charged')}
            halalas={cancelFeeHalalas}
          />
        )}
        <View>
          <Divider />
          <ListRow
            icon={METHOD_ICONS[paymentMethod]}
            title={describePaymentMethod(order, t)}
            subtitle={
              wasStopped && paymentStatus === 'held'
                ? t('history.receipt.releasing')
                : t(`history.receipt.status.${paymentStatus}`)
            }
          />
        </View>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
