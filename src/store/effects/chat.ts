import { createQueueWorker, type SendResult } from '@/features/chat/queueWorker';
import type { SocketService } from '@/services/socket';

import { baseApi } from '../api/baseApi';
import type {
  ErrorResponse,
  SendMessageAcknowledgement,
  SendMessageRequest,
} from '../api/generated';
import { messageRefused, selectQueue } from '../slices/chatOutbox';
import { messageReceived, receiptReceived } from '../slices/chatThreads';
import { selectIsOnline } from '../slices/network';
import type { Effect } from '../types';

/** After these refusals the same message can still succeed. */
const TEMPORARY_ERROR_CODES = [
  'internal_error',
  'invalid_token',
  'rate_limited',
  'service_unavailable',
];

async function sendMessage(
  socket: SocketService,
  request: SendMessageRequest,
): Promise<SendResult> {
  const reply = await socket
    .request<SendMessageAcknowledgement | { error: ErrorResponse }>('chat:send', request)
    .catch(() => undefined);
  if (reply && 'message' in reply) return { outcome: 'sent', message: reply.message };
  if (!reply || TEMPORARY_ERROR_CODES.includes(reply.error.code)) return { outcome: 'unconfirmed' };
  return { outcome: 'refused', reason: reply.error.message };
}

/** Receives messages and sends the queue, whichever screen is open. */
export const exchangeMessages: Effect = ({ dispatch, getState, services, startListening }) => {
  const { socket } = services;

  const refetchChats = () => dispatch(baseApi.util.invalidateTags(['Chat']));
  const worker = createQueueWorker({
    getQueue: () => selectQueue(getState()),
    isConnected: () => socket.isConnected() && selectIsOnline(getState()),
    sendMessage: (request) => sendMessage(socket, request),
    onSent: (message) => dispatch(messageReceived(message)),
    onRefused(clientMessageId, reason) {
      dispatch(messageRefused({ clientMessageId, reason }));
      refetchChats();
    },
  });

  return [
    socket.onEvent('chat:message', (message) => dispatch(messageReceived(message))),
    socket.onEvent('chat:read', (receipt) => dispatch(receiptReceived(receipt))),
    // A chat opens when a driver is assigned, and closes if they withdraw.
    socket.onEvent('order:status', ({ status, previousStatus }) => {
      if (status === 'assigned' || previousStatus === 'assigned') refetchChats();
    }),
    socket.onConnect(worker.flushQueue),
    startListening({
      predicate: (_, state, previous) =>
        selectQueue(state) !== selectQueue(previous) ||
        selectIsOnline(state) !== selectIsOnline(previous),
      effect: worker.flushQueue,
    }),
    worker.stopSending,
  ];
};
