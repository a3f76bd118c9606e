import { convertToRiyadhTime } from '@/features/format/dates';

export function getDayPeriod(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = convertToRiyadhTime(time).hour();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

/** The optional prefix is a word that is only the first half of a given name, as in عبد الله. */
const FIRST_NAME = /^(?:(?:عبد|أبو|ابو|أم|ام|abd|abdul|abdel|abu|umm)\s+)?\S*/i;

export function extractFirstName(fullName: string): string {
  return FIRST_NAME.exec(fullName)?.[0] ?? fullName;
}
