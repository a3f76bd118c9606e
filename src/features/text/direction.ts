import type { Direction } from '@/services/types';

/** Keeps an amount, phone number, code or plate left to right inside Arabic text. */
export function isolateLeftToRight(text: string): string {
  return `\u2066${text}\u2069`;
}

/** Returns the direction of the first letter, or undefined for text without letters. */
export function detectDirection(text: string): Direction | undefined {
  const firstLetter = /[A-Za-z\u00c0-\u024f\u0620-\u064a\u066e-\u06d3]/.exec(text)?.[0];
  if (!firstLetter) return undefined;
  return firstLetter >= '\u0620' ? 'rtl' : 'ltr';
}
