import { buildChatRows } from '@/features/chat/rows';
import {
  addMessages,
  applyNewestPage,
  applyOlderPage,
  EMPTY_THREAD,
  keepLatestThreads,
} from '@/features/chat/thread';

import { buildMessage, buildPage, buildQueuedMessage } from './fixtures';

const [first, second, third, fourth] = ['1', '2', '3', '4'].map((body) => buildMessage(body));
const buildThread = (...messages) => addMessages(EMPTY_THREAD, messages);
const listBodies = (thread) => thread.messages.map((message) => message.body);
const listKinds = (rows) => rows.map((row) => row.kind);

test('repeated and out-of-order messages appear once, in order', () => {
  expect(listBodies(buildThread(second, first, second))).toEqual(['1', '2']);
});

test('a page that was in flight does not remove a newer message', () => {
  const thread = applyNewestPage(buildThread(first, second), buildPage([first]));

  expect(listBodies(thread)).toEqual(['1', '2']);
});

test('a page that was in flight does not undo a read receipt', () => {
  const readMessage = { ...first, readAt: '2027-01-11T08:00:00Z' };

  expect(applyNewestPage(buildThread(readMessage), buildPage([first])).messages).toEqual([
    readMessage,
  ]);
});

test('more missed messages than a page holds leave no gap', () => {
  const newestPage = buildPage([third, fourth], { nextCursor: 'before-3' });

  const thread = applyNewestPage(buildThread(first), newestPage);

  expect([listBodies(thread), thread.olderCursor]).toEqual([['3', '4'], 'before-3']);
});

test('an older page for another cursor is ignored', () => {
  const thread = { ...buildThread(fourth), olderCursor: 'before-4' };

  expect(applyOlderPage(thread, 'before-2', buildPage([first]))).toBe(thread);
});

test('only the three latest threads are kept for offline use', () => {
  const threads = Object.fromEntries(
    [second, first, fourth, third].map((message) => [message.body, buildThread(message)]),
  );

  expect(Object.keys(keepLatestThreads(threads))).toEqual(['2', '3', '4']);
});

test('days are separated at midnight in Riyadh', () => {
  const times = ['2027-01-11T20:00:00Z', '2027-01-11T20:59:00Z', '2027-01-11T21:00:00Z'];
  const messages = times.map((sentAt) => buildMessage('Hello', { sentAt }));

  const rows = buildChatRows(messages, [], 'driver-1');

  expect(listKinds(rows)).toEqual(['day', 'message', 'message', 'day', 'message']);
});

test('a change of driver is marked before the queued messages', () => {
  const rows = buildChatRows([first], [buildQueuedMessage('Hello')], 'driver-2');

  expect(listKinds(rows)).toEqual(['day', 'message', 'driverChange', 'message']);
});
