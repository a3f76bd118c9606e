/** Dates in the Gregorian calendar, Western digits and Riyadh time, whatever the phone uses. */
import 'dayjs/locale/ar';

import dayjs, { type ConfigType, type Dayjs } from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { Language } from '@/store/api/generated';

dayjs.extend(utc);

// Saudi Arabia has no daylight saving time.
const RIYADH_OFFSET_HOURS = 3;

export function convertToRiyadhTime(time: ConfigType): Dayjs {
  return dayjs.utc(time).add(RIYADH_OFFSET_HOURS, 'hour');
}

export function formatTime(time: ConfigType): string {
  return convertToRiyadhTime(time).format('HH:mm');
}

/** Formats as `3 Jan`, with the year unless it is the current one. */
export function formatDate(time: ConfigType, language: Language): string {
  const date = convertToRiyadhTime(time).locale(language);
  const isCurrentYear = date.isSame(convertToRiyadhTime(Date.now()), 'year');
  return date.format(isCurrentYear ? 'D MMM' : 'D MMM YYYY');
}

/** Counts the calendar days from `time` to today: 0 for today, 1 for yesterday. */
export function countDaysAgo(time: ConfigType): number {
  const today = convertToRiyadhTime(Date.now()).startOf('day');
  return today.diff(convertToRiyadhTime(time).startOf('day'), 'day');
}

/** Formats as the time for today, and as the date for earlier days. */
export function formatTimeOrDate(time: string, language: Language): string {
  return countDaysAgo(time) === 0 ? formatTime(time) : formatDate(time, language);
}

export function formatDateAndTime(time: string, language: Language): string {
  return `${formatDate(time, language)} · ${formatTime(time)}`;
}
