import { screen } from '@testing-library/react-native';

import { buildMessage, buildPage, buildQueuedMessage, MESSAGES_ROUTE } from '../chat/fixtures';
import { PAYMENT_ROUTES } from '../payments/support';
import { buildRefusal, PROFILE } from '../support/fakeServer';
import { createFakeServices } from '../support/fakeServices';
import { DROPOFF, PICKUP, QUOTE } from '../support/quotes';
import { renderApp, renderScreen, settleRequests } from '../support/renderApp';

const ROUTES = {
  ...PAYMENT_ROUTES,
  'POST /quotes': QUOTE,
  [MESSAGES_ROUTE]: buildPage([buildMessage('On my way')]),
};
const STOPS = { pickup: PICKUP, dropoff: DROPOFF };

test.each([
  ['item list', 'VehicleChoice', { bookingDraft: { ...STOPS, itemCounts: null } }, 'Box truck'],
  ['photo list', 'VehicleChoice', { bookingDraft: { ...STOPS, photoIds: null } }, 'Box truck'],
  ['pickup', 'LocationPicker', { bookingDraft: { pickup: { lat: 'north' } } }, 'Continue'],
  ['chat queue', 'Chat', { chatOutbox: { queue: [null] } }, 'On my way'],
  ['chat', 'Chat', { chatThreads: { byOrderId: { 'order-1': { messages: [{}] } } } }, 'On my way'],
  ['payment attempt', 'TopUp', { payments: { attempts: null } }, 'New card'],
  ['language', 'TopUp', { settings: { language: {} } }, 'New card'],
])('a damaged %s does not keep %s from opening', async (_, name, stored, text) => {
  await renderScreen(name, { orderId: 'order-1', stop: 'pickup' }, { routes: ROUTES, stored });
  await settleRequests();

  expect(screen.getByText(text)).toBeOnTheScreen();
});

describe("when a refused token has left a customer's data on the phone", () => {
  async function signIn(profileReply) {
    const { socket } = createFakeServices({});
    socket.request.mockRejectedValue(new Error('No acknowledgement'));
    const stored = {
      session: { ownerId: 'customer-0' },
      chatOutbox: { queue: [buildQueuedMessage('The key is under the mat')] },
    };
    const app = await renderApp({
      stored,
      routes: { 'GET /me': profileReply },
      services: { socket },
    });
    return app.services;
  }

  test.each([
    ['another customer', PROFILE],
    ['a new user', buildRefusal(403, 'profile_required')],
  ])('the queue is not sent with the token of %s', async (_, profileReply) => {
    const { socket } = await signIn(profileReply);

    expect(socket.request).not.toHaveBeenCalled();
  });

  test('the queue is sent for the same customer', async () => {
    const { socket } = await signIn({ ...PROFILE, id: 'customer-0' });

    expect(socket.request).toHaveBeenCalledWith('chat:send', expect.anything());
  });

  test('the notifications are dismissed for another customer', async () => {
    const { notifications } = await signIn(PROFILE);

    expect(notifications.dismissAll).toHaveBeenCalled();
  });
});
