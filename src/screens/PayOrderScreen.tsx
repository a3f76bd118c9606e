import { useTranslation } from 'react-i18next';

import { PriceBreakdown } from '@/components/orders/PriceBreakdown';
import { PaymentMethodList } from '@/components/payments/PaymentMethodList';
import { CheckoutSkeleton } from '@/components/review/CheckoutSkeleton';
import { RouteStops } from '@/components/route/RouteStops';
import { Button, Card, Divider, ErrorState, Notice, Screen } from '@/components/ui';
import { formatAmount } from '@/features/format/amount';
import { formatCardLabel } from '@/features/payments/cardLabel';
import { useIsOnline } from '@/hooks/app/useIsOnline';
import { usePayOrder } from '@/hooks/orders/usePayOrder';
import type { ScreenProps } from '@/navigation/types';

export function PayOrderScreen(props: ScreenProps<'PayOrder'>) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { order, error, refetch, paymentMethod, isBusy, failureMessage, payOrder } =
    usePayOrder(props);
  if (!order) {
    return (
      <Screen title={t('payOrder.title')}>
        {error ? <ErrorState error={error} onRetry={refetch} /> : <CheckoutSkeleton />}
      </Screen>
    );
  }

  const { cardBrand, cardLast4 } = order;
  const footer = (
    <>
      {failureMessage && <Notice message={failureMessage} />}
      <Button
        label={t('payments.payAmount', { amount: formatAmount(order.totalHalalas) })}
        disabled={!isOnline || !paymentMethod.selection}
        busy={isBusy}
        onPress={payOrder}
      />
    </>
  );
  return (
    <Screen
      title={t('payOrder.title')}
      footer={footer}
      footerNote={isOnline ? undefined : t('common.offlineReason')}
    >
      {order.paymentStatus === 'failed' && cardBrand && cardLast4 && (
        <Notice
          tone="warning"
          message={t('payOrder.refused', { card: formatCardLabel(cardBrand, cardLast4) })}
        />
      )}
      <Card>
        <RouteStops compact pickup={order.pickup} dropoff={order.dropoff} />
        <Divider />
        <PriceBreakdown {...order} />
      </Card>
      <PaymentMethodList paymentMethod={paymentMethod} disabled={isBusy} />
    </Screen>
  );
}
