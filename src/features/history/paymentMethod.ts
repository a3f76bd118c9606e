import type { TFunction } from 'i18next';

import { formatCardLabel } from '@/features/payments/cardLabel';
import type { OrderDetail } from '@/store/api/generated';

export function describePaymentMethod(order: OrderDetail, t: TFunction): string {
  const { paymentMethod, cardBrand, cardLast4 } = order;
  if (paymentMethod === 'card' && cardBrand && cardLast4) {
    return formatCardLabel(cardBrand, cardLast4);
  }
  return t(`history.receipt.methods.${paymentMethod}`);
}
