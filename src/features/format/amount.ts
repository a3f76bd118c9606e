import { isolateLeftToRight } from '@/features/text/direction';

/** Formats halalas as `1,250.00 SAR`. With `signed`, a credit starts with a plus sign. */
export function formatAmount(halalas: number, { signed = false } = {}): string {
  const riyals = (Math.abs(halalas) / 100).toFixed(2).replace(/\B(?=(\d{3})+\.)/g, ',');
  const creditSign = signed ? '+' : '';
  return isolateLeftToRight(`${halalas < 0 ? '−' : creditSign}${riyals}\u00a0SAR`);
}
