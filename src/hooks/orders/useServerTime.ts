import { useEffect, useState } from 'react';

const TICK_INTERVAL_MS = 1_000;

export interface ServerTimeSample {
  serverTime: string;
  /** When `serverTime` arrived, on the phone's clock. */
  receivedAtMs: number;
}

/** Returns the server's current time, every second, even if the phone's clock is set wrongly. */
export function useServerTime({ serverTime, receivedAtMs }: ServerTimeSample): number {
  const [nowMs, setNowMs] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNowMs(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return Date.parse(serverTime) + Math.max(0, nowMs - receivedAtMs);
}
