import type { TFunction } from 'i18next';

import { formatCardLabel } from '@/features/payments/cardLabel';
import type { OrderDetail } from '@/store/api/generated';

export function describePaymentMethod(order: OrderDetail, t: TFunction): string {
  const { paymentMethod, cardBrand, cardLast4 } = order;
  if (paymentMethod === 'wallet') return t('payments.wallet');
  if (paymentMethod === 'applepay') return t('payments.applePay');
  return cardBrand && cardLast4 ? formatCardLabel(cardBrand, cardLast4) : t('history.receipt.card');
}
