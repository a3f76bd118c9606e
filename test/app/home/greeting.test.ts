import { getDayPeriod } from '@/features/home/greeting';
import { extractFirstName } from '@/features/text/names';

test.each([
  ['Noura Al-Qahtani', 'Noura'],
  ['عبد الله الحربي', 'عبد الله'],
  ['عبدالله الحربي', 'عبدالله'],
  ['Abu Khalid', 'Abu Khalid'],
])('the first name of %s is %s', (fullName, expected) => {
  expect(extractFirstName(fullName)).toBe(expected);
});

test.each([
  ['08:59', 'morning'],
  ['09:00', 'afternoon'],
  ['22:00', 'evening'],
])('%s UTC is %s in Riyadh', (time, expected) => {
  expect(getDayPeriod(Date.parse(`2027-01-11T${time}:00Z`))).toBe(expected);
});
