import type { Services } from '@/services/types';

export interface ThunkExtra {
  services: Services;
  /** Resolves when the persisted slices, as they are now, have been written. */
  flushStorage(): Promise<void>;
}
