import type { TFunction } from 'i18next';

export function formatDistance(meters: number, t: TFunction): string {
  return t('units.kilometers', { distance: (meters / 1000).toFixed(1) });
}

/** Rounds to whole minutes, and never to zero. */
export function convertToMinutes(seconds: number): number {
  return Math.max(1, Math.round(seconds / 60));
}

export function formatDuration(seconds: number, t: TFunction): string {
  const minutes = convertToMinutes(seconds);
  if (minutes < 60) return t('units.minutes', { count: minutes });
  return t('units.hoursAndMinutes', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

export function formatArrival(
  estimate: { durationSeconds: number; estimated: boolean },
  t: TFunction,
): string {
  const duration = formatDuration(estimate.durationSeconds, t);
  return t(estimate.estimated ? 'tracking.arrivesAbout' : 'tracking.arrives', { duration });
}
