import { parseAmount, suggestTopUp } from '@/features/wallet/topUpAmount';

import { WALLET } from './support';

test.each([
  ['100', 10_000],
  [' 112.25 ', 11_225],
  ['١١٢٫٢٥', 11_225],
  ['۱۰۰', 10_000],
  ['10.5', 1_050],
  ['10,5', 1_050],
  ['10.', 1_000],
  ['19.99', 1_999],
  ['1,500', 150_000],
  ['١٬٥٠٠', 150_000],
  ['\u20661,250.00\u00a0SAR\u2069', 125_000],
  ['100 ريال', 10_000],
])('%s is %d halalas', (text, expected) => {
  expect(parseAmount(text)).toBe(expected);
});

test.each(['', '.', '-100', '1e3', '1.500', '10.5.5', 'ten'])('%p is not an amount', (text) => {
  expect(parseAmount(text)).toBeNull();
});

test.each([
  [13_225, 11_225],
  [2_001, 1_000],
  [300_000, 200_000],
])('with 20 SAR, a total of %d halalas suggests %d', (totalHalalas, expected) => {
  expect(suggestTopUp(WALLET, totalHalalas)).toBe(expected);
});
