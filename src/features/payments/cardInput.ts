/** Formats and checks card details as they are typed or pasted. */
import cardValidator from 'card-validator';

import { convertToRiyadhTime } from '@/features/format/dates';
import { extractDigits, normalizeDigits } from '@/features/text/digits';
import type { CardDetails } from '@/services/payments';

import { formatCardBrand } from './cardLabel';
import { MADA_PREFIXES } from './madaPrefixes';

export type CardField = 'number' | 'expiry' | 'cvc';
export type CardInput = Record<CardField, string>;
/** `incomplete` can still become valid by typing more. */
export type FieldStatus = 'valid' | 'incomplete' | 'invalid' | 'expired';

const MAX_NUMBER_LENGTH = 19;
const COMMON_FORMAT = { gaps: [4, 8, 12], lengths: [16], code: { name: 'CVV', size: 3 } };

cardValidator.creditCardType.addCard({
  niceType: 'mada',
  type: 'mada',
  patterns: MADA_PREFIXES,
  ...COMMON_FORMAT,
});

/** `brand` is null until the digits belong to only one scheme. */
export function detectScheme(number: string) {
  const { card } = cardValidator.number(number);
  const { gaps, lengths, code } = card ?? COMMON_FORMAT;
  return { brand: card && formatCardBrand(card.type), gaps, lengths, cvcLength: code.size };
}

type CardScheme = ReturnType<typeof detectScheme>;

function formatNumber(text: string): string {
  const digits = extractDigits(text).slice(0, MAX_NUMBER_LENGTH);
  const { gaps } = detectScheme(digits);
  return [...digits].map((digit, index) => (gaps.includes(index) ? ` ${digit}` : digit)).join('');
}

/** Turns `328`, `3/28` and `03 / 2028` into `03/28`. */
function formatExpiry(text: string): string {
  const hasShortMonth = /^\D*([2-9]|1\D)/.test(normalizeDigits(text));
  const digits = (hasShortMonth ? '0' : '') + extractDigits(text);
  const month = digits.slice(0, 2);
  const year = digits.slice(2).replace(/^20(?=\d)/, '');
  return year ? `${month}/${year.slice(0, 2)}` : month;
}

export const CARD_FIELD_FORMATTERS: Record<CardField, (text: string) => string> = {
  number: formatNumber,
  expiry: formatExpiry,
  cvc: (text) => extractDigits(text).slice(0, 4),
};

export function convertToCardDetails({ number, expiry, cvc }: CardInput): CardDetails {
  const [month = 0, year = 0] = expiry.split('/').map(Number);
  return { number: extractDigits(number), expiryMonth: month, expiryYear: 2000 + year, cvc };
}

function checkNumber(digits: string, { lengths }: CardScheme): FieldStatus {
  if (cardValidator.number(digits).isValid) return 'valid';
  const usualLength = lengths.includes(16) ? 16 : Math.max(...lengths);
  return digits.length < usualLength ? 'incomplete' : 'invalid';
}

function checkExpiry(input: CardInput): FieldStatus {
  const { expiryMonth, expiryYear } = convertToCardDetails(input);
  if (input.expiry.length >= 2 && (expiryMonth < 1 || expiryMonth > 12)) return 'invalid';
  if (input.expiry.length < 'MM/YY'.length) return 'incomplete';
  const today = convertToRiyadhTime(Date.now());
  const isPast = expiryYear * 12 + expiryMonth < today.year() * 12 + today.month() + 1;
  return isPast ? 'expired' : 'valid';
}

function checkCvc(cvc: string, { cvcLength }: CardScheme): FieldStatus {
  if (cvc.length === cvcLength) return 'valid';
  return cvc.length < cvcLength ? 'incomplete' : 'invalid';
}

export function checkCard(input: CardInput): Record<CardField, FieldStatus> {
  const scheme = detectScheme(input.number);
  return {
    number: checkNumber(extractDigits(input.number), scheme),
    expiry: checkExpiry(input),
    cvc: checkCvc(input.cvc, scheme),
  };
}
