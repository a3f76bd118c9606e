import { createQueueWorker } from '@/features/chat/queueWorker';

import { buildQueuedMessage } from './fixtures';

const confirmRequest = async (request) => ({ outcome: 'sent', message: request });
const UNCONFIRMED = { outcome: 'unconfirmed' };

function createWorker(...bodies) {
  const state = { queue: bodies.map((body) => buildQueuedMessage(body)), isConnected: true };
  const sendMessage = jest.fn(confirmRequest);
  const worker = createQueueWorker({
    getQueue: () => state.queue,
    isConnected: () => state.isConnected,
    sendMessage,
    onSent({ clientMessageId }) {
      state.queue = state.queue.filter((message) => message.clientMessageId !== clientMessageId);
    },
    onRefused(clientMessageId, reason) {
      state.queue.find((message) => message.clientMessageId === clientMessageId).refusal = reason;
    },
  });
  const listSentBodies = () => sendMessage.mock.calls.map(([request]) => request.body);
  return { ...worker, state, sendMessage, listSentBodies };
}

async function flushFor(worker, milliseconds) {
  worker.flushQueue();
  await jest.advanceTimersByTimeAsync(milliseconds);
}

test('messages are sent oldest first', async () => {
  const worker = createWorker('1', '2', '3');

  await flushFor(worker, 0);

  expect(worker.listSentBodies()).toEqual(['1', '2', '3']);
});

test('nothing is sent while disconnected', async () => {
  const worker = createWorker('1');
  worker.state.isConnected = false;

  await flushFor(worker, 60_000);

  expect(worker.listSentBodies()).toEqual([]);
});

test('a flush during a send does not send the message twice', async () => {
  const worker = createWorker('1');

  worker.flushQueue();
  await flushFor(worker, 0);

  expect(worker.listSentBodies()).toEqual(['1']);
});

test('no message passes an unconfirmed one', async () => {
  const worker = createWorker('1', '2');
  worker.sendMessage.mockResolvedValueOnce(UNCONFIRMED);

  await flushFor(worker, 1_000);

  expect(worker.listSentBodies()).toEqual(['1', '1', '2']);
});

test('a resend keeps the client id', async () => {
  const worker = createWorker('1');
  worker.sendMessage.mockResolvedValueOnce(UNCONFIRMED);

  await flushFor(worker, 1_000);

  const [[firstRequest], [secondRequest]] = worker.sendMessage.mock.calls;
  expect(secondRequest).toEqual(firstRequest);
});

test('the retry delay doubles up to 30 seconds', async () => {
  const worker = createWorker('1');
  const startTime = Date.now();
  const sendSeconds = [];
  worker.sendMessage.mockImplementation(async () => {
    sendSeconds.push((Date.now() - startTime) / 1_000);
    return UNCONFIRMED;
  });

  await flushFor(worker, 100_000);

  expect(sendSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});

test('a refused message stays in the queue and blocks nothing', async () => {
  const worker = createWorker('1', '2');
  worker.sendMessage.mockResolvedValueOnce({ outcome: 'refused', reason: 'Closed' });

  await flushFor(worker, 60_000);

  expect(worker.state.queue).toMatchObject([{ body: '1', refusal: 'Closed' }]);
});

test('a stopped worker does not retry', async () => {
  const worker = createWorker('1');
  worker.sendMessage.mockResolvedValue(UNCONFIRMED);
  await flushFor(worker, 0);

  worker.stopSending();
  await flushFor(worker, 60_000);

  expect(worker.listSentBodies()).toEqual(['1']);
});
