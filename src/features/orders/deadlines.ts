import type { CancellationTerms } from '@/store/api/generated';

export function countSecondsUntil(deadline: string, nowMs: number): number {
  return Math.max(0, Math.ceil((Date.parse(deadline) - nowMs) / 1_000));
}

/** Formats as `9:05`. */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Returns the fee at `nowMs`, which can be later than the reply that stated the terms. */
export function getCancellationFee(terms: CancellationTerms, nowMs: number): number {
  const isLate = terms.freeUntil !== null && nowMs > Date.parse(terms.freeUntil);
  return isLate ? terms.lateFeeHalalas : terms.feeHalalas;
}
