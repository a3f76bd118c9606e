import { formatAmount } from '@/features/format/amount';
import { formatDate, formatTime } from '@/features/format/dates';
import { formatDuration } from '@/features/format/travel';
import { extractDigits } from '@/features/text/digits';
import { i18n } from '@/i18n';

test.each([
  [0, '0.00'],
  [13_225, '132.25'],
  [500_000, '5,000.00'],
  [-1_505, '−15.05'],
])('%d halalas are %s SAR, kept left to right', (halalas, riyals) => {
  expect(formatAmount(halalas)).toBe(`\u2066${riyals}\u00a0SAR\u2069`);
});

test("times are Riyadh's", () => {
  expect(formatTime('2027-01-02T21:30:00Z')).toBe('00:30');
});

test('Arabic dates are Gregorian, in Western digits', () => {
  expect(formatDate('2020-01-02T21:30:00Z', 'ar')).toBe('3 يناير 2020');
});

test.each([
  [60, 'دقيقة'],
  [120, 'دقيقتين'],
  [360, '6 دقائق'],
  [1_260, '21 دقيقة'],
])('%d seconds take the Arabic plural %s', (seconds, expected) => {
  expect(formatDuration(seconds, i18n.getFixedT('ar'))).toBe(expected);
});

test('Arabic-Indic and Persian digits become ASCII', () => {
  expect(extractDigits('١٢٣ ۴۵۶-789')).toBe('123456789');
});
