import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 250;

const countSecondsUntil = (time: number) => Math.max(0, Math.ceil((time - Date.now()) / 1000));

/** Reads the clock at each tick, so time spent in the background counts. */
export function useSecondsUntil(time: number): number {
  const [seconds, setSeconds] = useState(() => countSecondsUntil(time));
  useEffect(() => {
    const timer = setInterval(() => setSeconds(countSecondsUntil(time)), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [time]);
  return seconds;
}
