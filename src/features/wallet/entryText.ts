import type { TFunction } from 'i18next';

import { countDaysAgo, formatDate, formatTime } from '@/features/format/dates';
import { formatCardLabel } from '@/features/payments/cardLabel';
import type { Language, WalletEntry } from '@/store/api/generated';

export function getEntryTitle(entry: WalletEntry, t: TFunction): string {
  if (entry.type === 'topup') return t('wallet.entries.topUp');
  if (entry.type === 'payment' && entry.vehicleCode) {
    return t(`wallet.entries.move.${entry.vehicleCode}`);
  }
  if (entry.amountHalalas < 0) return t('wallet.entries.payout');
  return entry.orderId ? t('wallet.entries.refund') : t('wallet.entries.payoutReturned');
}

/** Formats as `Pending · Today 10:41` or `3 Jan · mada •••• 1010`. */
export function getEntrySubtitle(entry: WalletEntry, t: TFunction, language: Language): string {
  const time =
    countDaysAgo(entry.createdAt) === 0
      ? `${t('common.today')} ${formatTime(entry.createdAt)}`
      : formatDate(entry.createdAt, language);
  if (entry.status !== 'succeeded') return `${t(`wallet.entries.${entry.status}`)} · ${time}`;
  return [time, getSourceLabel(entry, t)].filter(Boolean).join(' · ');
}

function getSourceLabel({ sourceType, cardBrand, cardLast4 }: WalletEntry, t: TFunction) {
  if (sourceType === 'apple_pay') return t('payments.applePay');
  return cardBrand && cardLast4 && formatCardLabel(cardBrand, cardLast4);
}
