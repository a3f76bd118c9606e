import { useTranslation } from 'react-i18next';

import { PriceBreakdown } from '@/components/orders/PriceBreakdown';
import { PaymentMethodList } from '@/components/payments/PaymentMethodList';
import { CheckoutSkeleton } from '@/components/review/CheckoutSkeleton';
import { RouteStops } from '@/components/route/RouteStops';
import { Button, Card, Divider, ErrorState, Notice, Screen } from '@/components/ui';
import { formatAmount } from '@/features/format/amount';
import { formatCardLabel } from '@/features/payments/cardLabel';
import { useDisabledReason } from '@/hooks/app/useDisabledReason';
import { usePayOrder } from '@/hooks/orders/usePayOrder';
import type { ScreenProps } from '@/navigation/types';

export function PayOrderScreen(props: ScreenProps<'PayOrder'>) {
  const { t } = useTranslation();
  const disabledReason = useDisabledReason();
  const { order, error, reloadOrder, paymentMethod, isBusy, failureMessage, payOrder } =
    usePayOrder(props);
  if (!order) {
    return (
      <Screen title={t('payOrder.title')}>
        {error ? <ErrorState error={error} onRetry={reloadOrder} /> : <CheckoutSkeleton />}
      </Screen>
    );
  }

  const { cardBrand, cardLast4 } = order;
  const footer = (
    <>
      {failureMessage && <Notice message={failureMessage} />}
      <Button
        label={t('payments.payAmount', { amount: formatAmount(order.totalHalalas) })}
        disabled={disabledReason !== undefined || !paymentMethod.selection}
        busy={isBusy}
        onPress={payOrder}
      />
    </>
  );
  return (
    <Screen title={t('payOrder.title')} footer={footer} footerNote={disabledReason}>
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
