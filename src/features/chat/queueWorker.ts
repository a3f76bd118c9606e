import type { Message, SendMessageRequest } from '@/store/api/generated';

export type QueuedMessage = SendMessageRequest & {
  createdAt: string;
  /** The server's reason, once it has refused the message. */
  refusal: string | null;
};

export type SendResult =
  | { outcome: 'sent'; message: Message }
  | { outcome: 'refused'; reason: string }
  | { outcome: 'unconfirmed' };

type QueueWorkerOptions = {
  getQueue: () => readonly QueuedMessage[];
  isConnected: () => boolean;
  sendMessage: (request: SendMessageRequest) => Promise<SendResult>;
  /** Must remove the message from the queue before it returns. */
  onSent: (message: Message) => void;
  /** Must record the refusal in the queue before it returns. */
  onRefused: (clientMessageId: string, reason: string) => void;
};

const FIRST_RETRY_DELAY_MS = 1_000;
const MAX_RETRY_DELAY_MS = 30_000;

/**
 * Sends queued messages one at a time, oldest first. An unconfirmed message is sent again under
 * the same client id, which the server de-duplicates, and no later message passes it.
 */
export function createQueueWorker(options: QueueWorkerOptions) {
  let isSending = false;
  let isStopped = false;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function sendNextMessage(): Promise<void> {
    const next = options.getQueue().find((message) => message.refusal === null);
    if (!next || isSending || isStopped || !options.isConnected()) return;

    clearTimeout(retryTimer);
    isSending = true;
    const { orderId, clientMessageId, body } = next;
    const result = await options.sendMessage({ orderId, clientMessageId, body });
    isSending = false;
    if (!isStopped) handleResult(clientMessageId, result);
  }

  function handleResult(clientMessageId: string, result: SendResult) {
    if (result.outcome === 'unconfirmed') {
      retryTimer = setTimeout(flushQueue, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      return;
    }
    retryDelayMs = FIRST_RETRY_DELAY_MS;
    if (result.outcome === 'sent') options.onSent(result.message);
    else options.onRefused(clientMessageId, result.reason);
    flushQueue();
  }

  /** Call when the queue changes or the connection returns. */
  function flushQueue() {
    void sendNextMessage();
  }

  function stopSending() {
    isStopped = true;
    clearTimeout(retryTimer);
  }

  return { flushQueue, stopSending };
}
