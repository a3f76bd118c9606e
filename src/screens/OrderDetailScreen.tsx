import { useTranslation } from 'react-i18next';

import { DriverCard } from '@/components/drivers/DriverCard';
import { OrderItems } from '@/components/history/OrderItems';
import { RatingCard } from '@/components/history/RatingCard';
import { Receipt } from '@/components/history/Receipt';
import { RouteSummary } from '@/components/history/RouteSummary';
import { Timeline } from '@/components/history/Timeline';
import { RouteCardSkeleton } from '@/components/skeletons/RouteCardSkeleton';
import { RowGroupSkeleton } from '@/components/skeletons/RowGroupSkeleton';
import { Button, ErrorState, ListRow, Notice, RowGroup, Screen, Section } from '@/components/ui';
import { useUnreadCount } from '@/hooks/chat/useUnreadCount';
import { useOrderDetail } from '@/hooks/history/useOrderDetail';
import type { ScreenProps } from '@/navigation/types';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const { order, error, reloadOrder, openScreen, mainAction, isUnpaid } = useOrderDetail(
    route.params.orderId,
  );
  const unreadCount = useUnreadCount(order?.driver ? order.id : undefined);

  if (!order) {
    return (
      <Screen title={t('history.detailTitle')}>
        {error ? (
          <ErrorState error={error} onRetry={reloadOrder} />
        ) : (
          <>
            <RouteCardSkeleton />
            <RowGroupSkeleton rowCount={3} />
          </>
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
        <Section title={t('driver.title')}>
          <DriverCard driver={order.driver} vehicleCode={order.vehicleCode} />
        </Section>
      )}
      <OrderItems order={order} />
      <Timeline order={order} />
      <RowGroup>
        {isCompleted && (
          <ListRow
            icon="document-text-outline"
            title={t('invoice.title')}
            onPress={() => openScreen('Invoice')}
          />
        )}
        {order.driver && (
          <ListRow
            icon="chatbubble-outline"
            title={t('history.chat')}
            subtitle={unreadCount > 0 ? t('chat.unread', { count: unreadCount }) : null}
            onPress={() => openScreen('Chat')}
          />
        )}
        <ListRow
          icon="help-buoy-outline"
          title={t('history.help')}
          onPress={() => openScreen('Help')}
        />
      </RowGroup>
    </Screen>
  );
}
