import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

function subscribeToTicks(onTick: () => void) {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Counts down to `timeMs` on the phone's clock, so time spent in the background counts. */
export function useSecondsUntil(timeMs: number): number {
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((timeMs - Date.now()) / 1_000)),
  );
}
