import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CancelOrderSheet } from '@/components/orders/CancelOrderSheet';
import { MoveSummary } from '@/components/route/MoveSummary';
import { Button, Card, IconTile, Notice, Skeleton, Text } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { formatAmount } from '@/features/format/amount';
import type { OrderDetail } from '@/store/api/generated';

import { SearchProgress } from './SearchProgress';

export function SearchSkeleton() {
  return (
    <>
      <Skeleton height={48} width="70%" />
      <Skeleton height={90} />
      <Skeleton height={sizes.button} />
    </>
  );
}

export function ActiveSearch(props: { order: OrderDetail; receivedAtMs: number }) {
  const { order, receivedAtMs } = props;
  const { t } = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const hasDriverWithdrawn = order.timeline.some(({ status }) => status === 'assigned');
  return (
    <>
      <SearchProgress
        vehicleCode={order.vehicleCode}
        startedAt={order.timeline.at(-1)?.createdAt ?? order.createdAt}
        expiresAt={order.searchExpiresAt ?? order.serverTime}
        serverTime={order.serverTime}
        receivedAtMs={receivedAtMs}
      />
      {hasDriverWithdrawn && <Notice tone="warning" message={t('searching.driverWithdrew')} />}
      <Card>
        <MoveSummary move={order} />
      </Card>
      <Button
        variant="secondary"
        label={t('searching.cancel')}
        onPress={() => setIsSheetVisible(true)}
      />
      <CancelOrderSheet
        order={order}
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}

interface ExpiredSearchProps {
  order: OrderDetail;
  onRetry: () => void;
  onCancel: () => void;
}

export function ExpiredSearch({ order, onRetry, onCancel }: ExpiredSearchProps) {
  const { t } = useTranslation();
  const isWallet = order.paymentMethod === 'wallet';
  const amount = formatAmount(order.refundedHalalas);
  return (
    <>
      <View style={styles.row}>
        <IconTile name="hourglass-outline" tone="warning" size={48} />
        <View style={styles.text}>
          <Text role="heading" variant="title">
            {t('history.status.expired')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(isWallet ? 'searching.walletRefunded' : 'searching.holdReleased', { amount })}
          </Text>
        </View>
      </View>
      <Card>
        <MoveSummary move={order} />
      </Card>
      <Button label={t('searching.retry')} onPress={onRetry} />
      <Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
