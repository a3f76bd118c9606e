import { normalizeDigits } from '@/features/text/digits';
import { isolateLeftToRight } from '@/features/text/direction';

export const COUNTRY_CODE = '+966';

/** Spaces, dashes, dots, brackets, and the direction marks of pasted contacts. */
const SEPARATORS = /[\s().\-\u2010-\u2015\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g;
const SAUDI_MOBILE_NUMBER = /^(?:\+966|00966|966)?0?(5\d{8})$/;

/** Returns the E.164 form of a Saudi mobile number, or null for any other text. */
export function parsePhoneNumber(text: string): string | null {
  const match = SAUDI_MOBILE_NUMBER.exec(normalizeDigits(text).replace(SEPARATORS, ''));
  return match && COUNTRY_CODE + match[1];
}

function formatNationalNumber(phone: string): string {
  return phone.slice(COUNTRY_CODE.length).replace(/(\d{2})(\d{3})(\d{4})/, '$1 $2 $3');
}

/** Returns the text of the field beside the country code: grouped once the number is complete. */
export function formatPhoneInput(text: string): string {
  const phone = parsePhoneNumber(text);
  return phone ? formatNationalNumber(phone) : normalizeDigits(text);
}

/** Formats an E.164 number as `+966 50 123 4567`, which neither wraps nor mirrors. */
export function formatPhoneNumber(phone: string): string {
  const text = `${COUNTRY_CODE} ${formatNationalNumber(phone)}`;
  return isolateLeftToRight(text.replaceAll(' ', '\u00a0'));
}
