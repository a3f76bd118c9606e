import type { Message, MessagePage, MessagesReadEvent } from '@/store/api/generated';

/** The loaded part of an order's chat, oldest first. `state` is null until a page has loaded. */
export type Thread = {
  messages: Message[];
  olderCursor: string | null;
  state: MessagePage['state'] | null;
};

export const EMPTY_THREAD: Thread = { messages: [], olderCursor: null, state: null };

const STORED_THREAD_COUNT = 3;

const getSentTime = (message: Message) => Date.parse(message.sentAt);

/** Adds messages that may repeat or arrive out of order. A read message never becomes unread. */
export function addMessages(thread: Thread, incoming: readonly Message[]): Thread {
  const messagesById = new Map(thread.messages.map((message) => [message.id, message]));
  for (const message of incoming) {
    if (!messagesById.get(message.id)?.readAt) messagesById.set(message.id, message);
  }
  const messages = [...messagesById.values()].sort((a, b) => getSentTime(a) - getSentTime(b));
  return { ...thread, messages };
}

/**
 * Restarts the thread from its newest page. Older messages are dropped and load again on scroll,
 * because messages and receipts that the app missed may lie between them and the page.
 */
export function applyNewestPage(thread: Thread, page: MessagePage): Thread {
  const oldestOfPage = page.items.at(-1);
  const startTime = oldestOfPage ? getSentTime(oldestOfPage) : 0;
  const messages = thread.messages.filter((message) => getSentTime(message) >= startTime);
  return addMessages({ messages, olderCursor: page.nextCursor, state: page.state }, page.items);
}

/** Ignores a page that no longer continues the thread. */
export function applyOlderPage(thread: Thread, cursor: string, page: MessagePage): Thread {
  if (cursor !== thread.olderCursor) return thread;
  return addMessages({ ...thread, olderCursor: page.nextCursor }, page.items);
}

export function applyReadReceipt(thread: Thread, receipt: MessagesReadEvent): Thread {
  const messages = thread.messages.map((message) =>
    receipt.messageIds.includes(message.id) ? { ...message, readAt: receipt.readAt } : message,
  );
  return { ...thread, messages };
}

export function listUnreadMessages(thread: Thread): Message[] {
  return thread.messages.filter((message) => message.senderRole === 'driver' && !message.readAt);
}

export function keepLatestThreads(threads: Record<string, Thread>): Record<string, Thread> {
  const getLatestTime = (thread: Thread) => Math.max(0, ...thread.messages.map(getSentTime));
  const entries = Object.entries(threads).sort(
    ([, a], [, b]) => getLatestTime(b) - getLatestTime(a),
  );
  return Object.fromEntries(entries.slice(0, STORED_THREAD_COUNT));
}
