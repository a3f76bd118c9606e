import { applyCodeInput } from '@/features/auth/code';
import { formatPhoneInput, parsePhoneNumber } from '@/features/auth/phoneNumber';

test.each([
  '0501234567',
  '501234567',
  '966501234567',
  '00966501234567',
  '+966 050 123 4567',
  '(050) 123-4567',
  '٠٥٠١٢٣٤٥٦٧',
  '۰۵۰۱۲۳۴۵۶۷',
  '\u202a+966\u00a050\u2011123\u20114567\u202c',
])('%s is the same number', (text) => {
  expect(parsePhoneNumber(text)).toBe('+966501234567');
});

test.each(['', '50123456', '5012345678', '0112345678', '+971501234567'])(
  '"%s" is not a Saudi mobile number',
  (text) => {
    expect(parsePhoneNumber(text)).toBeNull();
  },
);

test.each(['0501234567', '+966501234567', '009660501234567'])(
  'typing %s one character at a time ends in the grouped number',
  (keys) => {
    const text = [...keys].reduce((typed, key) => formatPhoneInput(typed + key), '');

    expect(text).toBe('50 123 4567');
  },
);

test.each([
  ['a typed digit', '12', '123', '123'],
  ['a deleted digit', '12', '1', '1'],
  ['Arabic digits', '', '١٢٣٤٥٦', '123456'],
  ['a pasted message', '', 'Your Humula verification code is 123 456.', '123456'],
  ['a code pasted after typed digits', '99', '99123456', '123456'],
  ['a seventh digit', '123456', '1234567', '123456'],
])('the code field handles %s', (_, previousCode, text, expectedCode) => {
  expect(applyCodeInput(previousCode, text)).toBe(expectedCode);
});
