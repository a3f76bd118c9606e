import type { PushMessage, PushService } from '@/services/push';

declare global {
  /** Delivers a made-up push message, from the debugger's console or a test. */
  var deliverFakePush: (message: PushMessage) => void;
}

/** Passes on the messages of `source`, and those given to the global `deliverFakePush`. */
export function createFakePushService(source: PushService): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  globalThis.deliverFakePush = (message) => listeners.forEach((notify) => notify(message));
  source.onMessage(globalThis.deliverFakePush);
  return {
    register: source.register,
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
