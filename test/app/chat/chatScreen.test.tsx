import { act, fireEvent, screen } from '@testing-library/react-native';

import { navigationRef } from '@/navigation/navigationRef';

import { pressControl } from '../support/controls';
import { buildRefusal, failConnection } from '../support/fakeServer';
import { createFakeServices } from '../support/fakeServices';
import { buildAssignedOrder } from '../support/orders';
import { advanceTime, renderScreen } from '../support/renderApp';
import { buildMessage, buildPage, MESSAGES_ROUTE, ORDER_ID } from './fixtures';

const storeMessage = async (_eventName, request) => ({
  message: buildMessage(request.body, { ...request, senderRole: 'customer' }),
});

async function openChat({ page = buildPage([]), status = 'assigned', services } = {}) {
  const order = buildAssignedOrder({ status });
  const routes = { [MESSAGES_ROUTE]: page, [`GET /orders/${ORDER_ID}`]: order };
  const app = await renderScreen('Chat', { orderId: ORDER_ID }, { routes, services });
  return { server: app.server, ...app.services };
}

const typeMessage = (text) => fireEvent.changeText(screen.getByLabelText('Message'), text);
const listRequests = (socket, eventName) =>
  socket.request.mock.calls.filter(([name]) => name === eventName).map(([, payload]) => payload);

async function sendMessage(text) {
  typeMessage(text);
  await pressControl('Send');
}

async function openChatWithRefusedMessage() {
  const app = await openChat();
  const error = { code: 'chat_without_driver', message: 'The order had no driver at the time.' };
  app.socket.request.mockResolvedValueOnce({ error }).mockImplementation(storeMessage);
  await sendMessage('Third floor');
  return app;
}

describe('sending', () => {
  test('a message appears once although its event follows its acknowledgement', async () => {
    const { socket } = await openChat();
    socket.request.mockImplementation(storeMessage);
    await sendMessage('  Third floor ');

    const { message } = await socket.request.mock.results[0].value;
    await socket.receiveEvent('chat:message', message);

    expect(screen.getAllByLabelText(/^You: Third floor, .*, Sent$/)).toHaveLength(1);
  });

  test('a read receipt marks the message as read', async () => {
    const message = buildMessage('Third floor', { senderRole: 'customer' });
    const { socket } = await openChat({ page: buildPage([message]) });

    const receipt = { orderId: ORDER_ID, messageIds: [message.id], readAt: message.sentAt };
    await socket.receiveEvent('chat:read', receipt);

    expect(screen.getByLabelText(/^You: Third floor, .*, Read$/)).toBeOnTheScreen();
  });

  test.each([
    ['only spaces', '  ', true],
    ['1,000 emoji', '🚚'.repeat(1_000), false],
    ['1,001 letters', 'a'.repeat(1_001), true],
  ])('Send for a draft of %s', async (_name, text, disabled) => {
    await openChat();

    typeMessage(text);

    expect(screen.getByRole('button', { name: 'Send', disabled })).toBeOnTheScreen();
  });

  test('a refused message shows the reason', async () => {
    await openChatWithRefusedMessage();

    expect(screen.getByText('The order had no driver at the time.')).toBeOnTheScreen();
  });

  test('a refused message can be sent again', async () => {
    await openChatWithRefusedMessage();

    await pressControl('Try again');

    expect(screen.getByLabelText(/^You: Third floor/).props['aria-label']).toMatch(/, Sent$/);
  });

  test('a message is retried while the server is unavailable', async () => {
    const { socket } = await openChat();
    const error = { code: 'service_unavailable', message: 'Unavailable' };
    socket.request.mockResolvedValueOnce({ error }).mockImplementation(storeMessage);
    await sendMessage('Third floor');

    await advanceTime(1_000);

    expect(screen.getByLabelText(/, Sent$/)).toBeOnTheScreen();
  });

  test("a quick reply for the order's status is sent with one press", async () => {
    const { socket } = await openChat({ status: 'arrived_pickup' });
    socket.request.mockImplementation(storeMessage);

    await pressControl('Coming down');

    expect(listRequests(socket, 'chat:send')).toMatchObject([{ body: 'Coming down' }]);
  });

  test('a draft is kept when the customer leaves the screen', async () => {
    await openChat();
    typeMessage('Gate');
    await pressControl('Back');

    await act(async () => navigationRef.navigate('Chat', { orderId: ORDER_ID }));

    expect(screen.getByDisplayValue('Gate')).toBeOnTheScreen();
  });
});

describe('offline', () => {
  test('Send is disabled', async () => {
    const { network } = await openChat();
    await network.setConnected(false);

    typeMessage('Third floor');

    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('queued messages survive a restart and keep their order', async () => {
    const { network } = await openChat();
    await network.setConnected(false);
    for (const text of ['First', 'Second']) {
      typeMessage(text);
      await pressControl('Send when online');
    }
    screen.unmount();

    const { socket } = createFakeServices({});
    socket.request.mockImplementation(storeMessage);
    await openChat({ services: { socket } });

    expect(listRequests(socket, 'chat:send')).toMatchObject([
      { body: 'First' },
      { body: 'Second' },
    ]);
  });

  test('the history is shown after a restart', async () => {
    await openChat({ page: buildPage([buildMessage('On my way')]) });
    screen.unmount();

    await openChat({ page: failConnection });

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });
});

describe('receiving', () => {
  test('a visible message is reported as read', async () => {
    const { socket } = await openChat();
    const message = buildMessage('On my way');

    await socket.receiveEvent('chat:message', message);

    expect(listRequests(socket, 'chat:read')).toEqual([
      { orderId: ORDER_ID, lastMessageId: message.id },
    ]);
  });

  test('messages missed while disconnected appear after a reconnect', async () => {
    const { server, socket } = await openChat();
    server.setReply(MESSAGES_ROUTE, buildPage([buildMessage('Is there a lift?')]));

    await act(async () => socket.connect());

    expect(await screen.findByText('Is there a lift?')).toBeOnTheScreen();
  });

  test('reaching the oldest message loads the page before it', async () => {
    const olderPage = buildPage([buildMessage('Older')]);
    const newestPage = buildPage([buildMessage('Newer')], { nextCursor: 'cursor-1' });
    await openChat({ page: ({ query }) => (query.cursor === 'cursor-1' ? olderPage : newestPage) });

    fireEvent(screen.getByTestId('message-list'), 'endReached');

    expect(await screen.findByText('Older')).toBeOnTheScreen();
  });

  test('an Arabic message runs right to left in the English app', async () => {
    await openChat({ page: buildPage([buildMessage('3 دقائق وأوصل')]) });

    expect(screen.getByText('3 دقائق وأوصل')).toHaveStyle({
      writingDirection: 'rtl',
      textAlign: 'right',
    });
  });

  test('a closed chat gives the reason in place of the field', async () => {
    await openChat({ page: buildPage([], { state: 'closed' }), status: 'completed' });

    expect(screen.getByText(/closed 24 hours after/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });

  test('a history that fails to load can be retried', async () => {
    const { server } = await openChat({ page: buildRefusal(503, 'service_unavailable') });
    server.setReply(MESSAGES_ROUTE, buildPage([buildMessage('On my way')]));

    await pressControl('Try again');

    expect(screen.getByText('On my way')).toBeOnTheScreen();
  });
});
