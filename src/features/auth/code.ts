import { extractDigits } from '@/features/text/digits';

export const CODE_LENGTH = 6;

export interface PendingCode {
  phone: string;
  /** When the server allows another code, in milliseconds on the phone's clock. */
  resendTime: number;
}

/** Returns the code after the field changed to `text`. A pasted code replaces typed digits. */
export function applyCodeInput(previousCode: string, text: string): string {
  const digits = extractDigits(text);
  const isWholeCodeAppended = digits.length === previousCode.length + CODE_LENGTH;
  return isWholeCodeAppended ? digits.slice(-CODE_LENGTH) : digits.slice(0, CODE_LENGTH);
}
