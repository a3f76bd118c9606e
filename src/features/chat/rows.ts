import type { Message } from '@/store/api/generated';

import { convertToRiyadhTime } from '../format/dates';
import type { QueuedMessage } from './queueWorker';

export interface MessageRow {
  kind: 'message';
  /** The client id, which stays the same when a queued message is stored. */
  key: string;
  body: string;
  time: string;
  status: 'incoming' | 'queued' | 'sent' | 'read' | 'failed';
  refusal: string | null;
}

export type ChatRow =
  MessageRow | { kind: 'day'; key: string; time: string } | { kind: 'driverChange'; key: string };

function convertStoredMessage(message: Message): MessageRow {
  const { clientMessageId: key, body, sentAt: time } = message;
  const ownStatus = message.readAt ? 'read' : 'sent';
  const status = message.senderRole === 'driver' ? 'incoming' : ownStatus;
  return { kind: 'message', key, body, time, status, refusal: null };
}

function convertQueuedMessage(message: QueuedMessage): MessageRow {
  const { clientMessageId: key, body, createdAt: time, refusal } = message;
  return { kind: 'message', key, body, time, status: refusal ? 'failed' : 'queued', refusal };
}

function insertDaySeparators(rows: ChatRow[]): ChatRow[] {
  let latestDay = '';
  return rows.flatMap((row): ChatRow[] => {
    if (row.kind !== 'message') return [row];
    const day = convertToRiyadhTime(row.time).format('YYYY-MM-DD');
    if (day <= latestDay) return [row];
    latestDay = day;
    return [{ kind: 'day', key: day, time: row.time }, row];
  });
}

/** Lays out a chat oldest first: the stored messages, then the queued ones. */
export function buildChatRows(
  messages: readonly Message[],
  queue: readonly QueuedMessage[],
  currentDriverId: string | undefined,
): ChatRow[] {
  const storedRows = messages.flatMap((message, index): ChatRow[] => {
    const nextDriverId = messages[index + 1]?.driverId ?? currentDriverId ?? message.driverId;
    const row = convertStoredMessage(message);
    return nextDriverId === message.driverId
      ? [row]
      : [row, { kind: 'driverChange', key: `after-${message.id}` }];
  });
  return insertDaySeparators([...storedRows, ...queue.map(convertQueuedMessage)]);
}
