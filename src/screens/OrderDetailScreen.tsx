import { useTranslation } from 'react-i18next';

import { OrderItems } from '@/components/history/OrderItems';
import { RatingCard } from '@/components/history/RatingCard';
import { Receipt } from '@/components/history/Receipt';
import { RouteSummary } from '@/components/history/RouteSummary';
import { Timeline } from '@/components/history/Timeline';
import { DriverCard } from '@/components/drivers/DriverCard';
import {
  Button,
  Card,
  Divider,
  ErrorState,
  ListRow,
  Notice,
  Screen,
  Section,
  Skeleton,
} from '@/components/ui';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useOrderDetail } from '@/hooks/history/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { order, error, refetch, openScreen, mainAction, isUnpaid } = useOrderDetail(
    route.params.orderId,
  );
  const unreadCount = useUnreadCount(order?.driver ? order.id : undefined);

  if (!order) {
    return (
      <Screen title={t('history.detailTitle')}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          [280, 72, 200].map((height) => <Skeleton key={height} height={height} />)
        )}
      </Screen>
    );
  }
  const isCompleted = order.status === 'completed';
  return (
    <Screen title={t('history.detailTitle')} footer={mainAction && <Button {...mainAction} />}>
      {isUnpaid && <Notice message={t('history.unpaid')} />}
      <RouteSummary order={order} />
      {isCompleted && <RatingCard rating={order.rating} onRate={() => openScreen('Rate')} />}
      <Receipt order={order} />
      {order.driver && (
        <Section title={t('history.driver')}>
          <DriverCard driver={order.driver} vehicleCode={order.vehicleCode} />
        </Section>
      )}
      <OrderItems order={order} />
      <Timeline order={order} />
      <Card variant="list">
        {isCompleted && (
          <>
            <ListRow
              icon="document-text-outline"
              title={t('invoice.title')}
              onPress={() => openScreen('Invoice')}
            />
            <Divider />
          </>
        )}
        {order.driver && (
          <>
            <ListRow
              icon="chatbubble-outline"
              title={t('history.chat')}
              subtitle={unreadCount > 0 ? t('chat.unread', { count: unreadCount }) : null}
              onPress={() => openScreen('Chat')}
            />
            <Divider />
          </>
        )}
        <ListRow
          icon="help-buoy-outline"
          title={t('history.help')}
          onPress={() => openScreen('Help')}
        />
      </Card>
    </Screen>
  );
}
