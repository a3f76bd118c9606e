import { CARD_FIELD_FORMATTERS, checkCard, detectScheme } from '@/features/payments/cardInput';

const VALID_INPUT = { number: '4111 1111 1111 1111', expiry: '12/45', cvc: '123' };

test.each([
  ['4111111111111111', '4111 1111 1111 1111'],
  ['٤١١١-١١١١ ۱۱۱۱\u00a01111', '4111 1111 1111 1111'],
  ['4111 ', '4111'],
  ['378282246310005', '3782 822463 10005'],
])('the number %s is shown as %s', (text, expected) => {
  expect(CARD_FIELD_FORMATTERS.number(text)).toBe(expected);
});

test.each([
  ['1', '1'],
  ['3', '03'],
  ['1/', '01'],
  ['12/', '12'],
  ['1228', '12/28'],
  ['3/28', '03/28'],
  ['1/28', '01/28'],
  ['03 / 2028', '03/28'],
  ['١٢/٢٨', '12/28'],
])('the expiry %s is shown as %s', (text, expected) => {
  expect(CARD_FIELD_FORMATTERS.expiry(text)).toBe(expected);
});

test('an expiry typed with a four-digit year keeps its last two digits', () => {
  const expiry = [...'122028'].reduce((text, key) => CARD_FIELD_FORMATTERS.expiry(text + key), '');

  expect(expiry).toBe('12/28');
});

test.each([
  ['4464 04', 'mada'],
  ['5297 41', 'mada'],
  ['9682 08', 'mada'],
  ['4111 11', 'Visa'],
  ['5555 55', 'Mastercard'],
  ['', null],
])('a number that starts with %s has the brand %s', (number, expected) => {
  expect(detectScheme(number).brand).toBe(expected);
});

test.each([
  ['4464 0400 0000 0007', 'valid'],
  ['9682 0800 0000 0008', 'valid'],
  ['4111 1111 1111 1112', 'invalid'],
  ['4111 1111', 'incomplete'],
])('the number %s is %s', (number, expected) => {
  expect(checkCard({ ...VALID_INPUT, number }).number).toBe(expected);
});

test.each([
  ['03/27', 'valid'],
  ['02/27', 'expired'],
  ['13', 'invalid'],
  ['00/30', 'invalid'],
  ['03/2', 'incomplete'],
])('in March 2027 the expiry %s is %s', (expiry, expected) => {
  jest.setSystemTime(new Date('2027-03-31T12:00:00Z'));

  expect(checkCard({ ...VALID_INPUT, expiry }).expiry).toBe(expected);
});

test('an Amex card needs a security code of four digits', () => {
  expect(checkCard({ ...VALID_INPUT, number: '3782 822463 10005' }).cvc).toBe('incomplete');
});
