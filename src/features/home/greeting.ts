import { convertToRiyadhTime } from '@/features/format/dates';

export function getDayPeriod(time: number): 'morning' | 'afternoon' | 'evening' {
  const hour = convertToRiyadhTime(time).hour();
  if (hour >= 4 && hour < 12) return 'morning';
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}
