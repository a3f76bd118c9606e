import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DriverCard } from '@/components/drivers/DriverCard';
import { Button, Panel, Skeleton } from '@/components/ui';
import { sizes, spacing } from '@/constants/theme';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import type { OrderDetail } from '@/store/api/generated';

import { DeliveryCodeCard } from './DeliveryCodeCard';
import { TrackingStatus } from './TrackingStatus';

interface TrackingPanelProps {
  /** Absent while it loads. */
  order?: OrderDetail;
  onChat: () => void;
  onCancel: () => void;
}

export function TrackingPanel({ order, onChat, onCancel }: TrackingPanelProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount(order?.id);
  const chatLabel = t(unreadCount > 0 ? 'tracking.chatUnread' : 'chat.title', { unreadCount });
  return (
    <Panel style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}>
      <ScrollView contentContainerStyle={styles.content} alwaysBounceVertical={false}>
        {order ? <OrderContent order={order} /> : <LoadingContent />}
      </ScrollView>
      {order && (
        <View style={styles.actions}>
          <Button icon="chatbubble" label={chatLabel} onPress={onChat} style={styles.chat} />
          <Button
            variant="destructive"
            label={t('common.cancel')}
            onPress={onCancel}
            style={styles.cancel}
          />
        </View>
      )}
    </Panel>
  );
}

function OrderContent({ order }: { order: OrderDetail }) {
  const driverCard = order.driver && (
    <DriverCard driver={order.driver} vehicleCode={order.vehicleCode} />
  );
  const codeCard = order.deliveryCode && <DeliveryCodeCard code={order.deliveryCode} />;
  // A small screen shows one card: the plate matters at the pickup, the code at the drop-off.
  const isCodeFirst = order.status === 'in_transit';
  return (
    <>
      <TrackingStatus order={order} />
      {isCodeFirst && codeCard}
      {driverCard}
      {!isCodeFirst && codeCard}
    </>
  );
}

function LoadingContent() {
  return (
    <>
      <Skeleton height={54} width="70%" />
      <Skeleton height={4} />
      <Skeleton height={148} />
      <Skeleton height={sizes.button} />
    </>
  );
}

const styles = StyleSheet.create({
  panel: { maxHeight: '66%' },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  actions: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
  },
  chat: { flexGrow: 4, flexShrink: 1 },
  cancel: { flexGrow: 1 },
});
