import type { TFunction } from 'i18next';

import { formatAmount } from '@/features/format/amount';
import { normalizeDigits } from '@/features/text/digits';
import type { WalletSummary } from '@/store/api/generated';

export const PRESET_AMOUNTS_HALALAS = [5_000, 10_000, 20_000, 50_000];

const IGNORED_TEXT = /[\s\u200e\u200f\u2066-\u2069]|SAR|ريال|ر\.س/gi;
const THOUSANDS_SEPARATOR = /[,،٬](?=\d{3}(\D|$))/g;

/** Returns the halalas of a typed or pasted amount, or null if it is not one. */
export function parseAmount(text: string): number | null {
  const amount = normalizeDigits(text).replace(IGNORED_TEXT, '').replace(THOUSANDS_SEPARATOR, '');
  // Some keypads have a comma as their decimal separator.
  const match = /^(\d+|(?=[.,،]\d))(?:[.,،](\d{0,2}))?$/.exec(amount);
  if (!match) return null;
  const [, riyals, fraction = ''] = match;
  return Number(riyals) * 100 + Number(fraction.padEnd(2, '0'));
}

/** Formats halalas as a customer would type them: `100` or `112.25`. */
export function formatAmountInput(halalas: number): string {
  return (halalas / 100).toFixed(halalas % 100 === 0 ? 0 : 2);
}

/** The cap counts pending top-ups. */
function calculateRemainingCapacity(wallet: WalletSummary): number {
  return Math.max(0, wallet.capHalalas - wallet.balanceHalalas - wallet.pendingTopUpHalalas);
}

/** The top-up that covers `totalHalalas`, or as much of it as one top-up may. */
export function suggestTopUp(wallet: WalletSummary, totalHalalas: number): number {
  const shortfall = totalHalalas - wallet.balanceHalalas;
  return Math.min(Math.max(shortfall, wallet.minTopUpHalalas), wallet.maxTopUpHalalas);
}

export function findAmountError(
  halalas: number | null,
  wallet: WalletSummary,
  t: TFunction,
): string | undefined {
  if (halalas === null) return t('wallet.topUp.errors.format');
  if (halalas < wallet.minTopUpHalalas) {
    return t('wallet.topUp.errors.minimum', { amount: formatAmount(wallet.minTopUpHalalas) });
  }
  if (halalas > wallet.maxTopUpHalalas) {
    return t('wallet.topUp.errors.maximum', { amount: formatAmount(wallet.maxTopUpHalalas) });
  }
  const capacity = calculateRemainingCapacity(wallet);
  if (halalas <= capacity) return undefined;
  const cap = formatAmount(wallet.capHalalas);
  return capacity < wallet.minTopUpHalalas
    ? t('wallet.topUp.errors.full', { cap })
    : t('wallet.topUp.errors.cap', { cap, amount: formatAmount(capacity) });
}
