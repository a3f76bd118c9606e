export interface ServerTimeSample {
  serverTime: string;
  /** When `serverTime` arrived, on the phone's clock. */
  receivedAtMs: number;
}

/** Returns when the phone's clock, even if it is set wrongly, reaches the server's `deadline`. */
export function convertToDeviceTime(deadline: string, sample: ServerTimeSample): number {
  return sample.receivedAtMs + Date.parse(deadline) - Date.parse(sample.serverTime);
}

/** Formats as `9:05`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
