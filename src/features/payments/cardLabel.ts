import { isolateLeftToRight } from '@/features/text/direction';

const BRAND_NAMES: Partial<Record<string, string>> = {
  mada: 'mada',
  visa: 'Visa',
  mastercard: 'Mastercard',
  'american-express': 'Amex',
  maestro: 'Maestro',
  unionpay: 'UnionPay',
};

export function formatCardBrand(brand: string): string {
  return BRAND_NAMES[brand] ?? brand;
}

/** Formats as `mada •••• 1010`. */
export function formatCardLabel(brand: string, last4: string): string {
  return isolateLeftToRight(`${formatCardBrand(brand)} ••••\u00a0${last4}`);
}
