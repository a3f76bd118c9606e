import type { Message, OrderReceivedRequest, OrderStatusEvent } from '@/store/api/generated';

import type { SocketService } from './socket';
import type { Unsubscribe } from './types';

export type PushMessage =
  { kind: 'orderStatus'; event: OrderStatusEvent } | { kind: 'chatMessage'; message: Message };

/** Delivers what the customer should be told about, whichever screen is open. */
export interface PushService {
  /** Starts delivery to the listeners of `onMessage`, until the result is called. */
  register(): Unsubscribe;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
}

/** Uses no push vendor, so nothing arrives while the system has suspended the app. */
export function createSocketPushService(socket: SocketService): PushService {
  const listeners = new Set<(message: PushMessage) => void>();
  const deliverMessage = (message: PushMessage) => listeners.forEach((notify) => notify(message));

  /** Without this acknowledgement the server sends the status change by SMS. */
  function acknowledgeEvent({ orderId, version }: OrderStatusEvent) {
    const receipt: OrderReceivedRequest = { orderId, version };
    socket.request('order:received', receipt).catch(() => undefined);
  }

  return {
    register() {
      const subscriptions = [
        socket.onEvent('order:status', (event) => {
          acknowledgeEvent(event);
          deliverMessage({ kind: 'orderStatus', event });
        }),
        socket.onEvent('chat:message', (message) => {
          if (message.senderRole === 'driver') deliverMessage({ kind: 'chatMessage', message });
        }),
      ];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
