import { screen } from '@testing-library/react-native';

import { buildAssignedOrder } from '../support/orders';
import { advanceTime, renderApp } from '../support/renderApp';
import { buildMessage, buildPage, MESSAGES_ROUTE } from './fixtures';

async function openHome(messages) {
  const order = buildAssignedOrder();
  const routes = { 'GET /orders/active': { order }, [MESSAGES_ROUTE]: buildPage(messages) };
  const { services } = await renderApp({ routes });
  await advanceTime(100);
  return services;
}

test("Home counts only the driver's unread messages", async () => {
  await openHome([
    buildMessage('Read', { readAt: '2027-01-11T08:00:00Z' }),
    buildMessage('Own', { senderRole: 'customer' }),
    buildMessage('Unread'),
  ]);

  expect(screen.getByText('1 new message')).toBeOnTheScreen();
});

test('a message that arrives on Home is counted but not reported as read', async () => {
  const { socket } = await openHome([buildMessage('First')]);

  await socket.receiveEvent('chat:message', buildMessage('Second'));

  expect(screen.getByText('2 new messages')).toBeOnTheScreen();
  expect(socket.request).not.toHaveBeenCalled();
});
