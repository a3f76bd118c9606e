import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { toast } from 'sonner-native';

import { buildMessage, buildPage, MESSAGES_ROUTE, ORDER_ID } from '../chat/fixtures';
import { pressControl, pressLastControl } from '../support/controls';
import { PROFILE } from '../support/fakeServer';
import { createFakeServices } from '../support/fakeServices';
import {
  advanceTime,
  changeAppState,
  getCurrentScreenName,
  renderApp,
  renderScreen,
} from '../support/renderApp';

const PERMISSION_ROUTE = 'PUT /me/notification-permission';
const ARRIVAL = {
  orderId: ORDER_ID,
  status: 'arrived_pickup',
  previousStatus: 'assigned',
  version: 3,
};

async function launchApp({ isPermitted = true, pushEnabled = true, onPress } = {}) {
  const { notifications } = createFakeServices({});
  notifications.isPermitted.mockResolvedValue(isPermitted);
  const { server, services } = await renderApp({
    routes: { 'GET /me': { ...PROFILE, pushEnabled }, [PERMISSION_ROUTE]: ({ body }) => body },
    services: { notifications: { ...notifications, ...(onPress && { onPress }) } },
  });
  return { server, ...services };
}

const listReports = (server) =>
  server.getRequests(PERMISSION_ROUTE).map((request) => request.body.granted);

beforeEach(() => jest.clearAllMocks());
afterEach(() => act(async () => void toast.dismiss()));

describe('in the foreground', () => {
  test('a status change is a toast, also without permission', async () => {
    const { socket } = await launchApp({ isPermitted: false });

    await socket.receiveEvent('order:status', ARRIVAL);

    expect(screen.getByText('Your driver is here')).toBeOnTheScreen();
  });

  test('a status change is announced and felt', async () => {
    const { haptics, socket } = await launchApp();

    await socket.receiveEvent('order:status', ARRIVAL);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Your driver is here. Meet them at the pickup.',
    );
    expect(haptics.play).toHaveBeenCalledWith('success');
  });

  test("a driver's withdrawal is explained", async () => {
    const { socket } = await launchApp();

    await socket.receiveEvent('order:status', { ...ARRIVAL, status: 'searching' });

    expect(screen.getByText('Your driver cannot make it')).toBeOnTheScreen();
  });

  test("a press on a message's toast opens the chat", async () => {
    const { socket } = await launchApp();
    await socket.receiveEvent('chat:message', buildMessage('Is there a lift?'));

    fireEvent.press(screen.getByText('Is there a lift?'), { x: 100, y: 20 });
    await advanceTime(50);

    expect(getCurrentScreenName()).toBe('Chat');
  });

  test('a message in the open chat has no toast', async () => {
    const routes = { [MESSAGES_ROUTE]: buildPage([]) };
    const { services } = await renderScreen('Chat', { orderId: ORDER_ID }, { routes });

    await services.socket.receiveEvent('chat:message', buildMessage('Is there a lift?'));

    expect(screen.queryByText('Message from your driver')).toBeNull();
  });
});

describe('in the background', () => {
  test.each([
    ['arrived_pickup', 'Tracking'],
    ['expired', 'Searching'],
    ['completed', 'OrderDetail'],
  ])('a change to %s is a notification that leads to %s', async (status, screenName) => {
    const { notifications, socket } = await launchApp();
    await changeAppState('background');

    await socket.receiveEvent('order:status', { ...ARRIVAL, status });

    expect(notifications.show.mock.calls).toMatchObject([
      [{ target: { screen: screenName, orderId: ORDER_ID } }],
    ]);
  });

  test.each([{ isPermitted: false }, { pushEnabled: false }])(
    'nothing is shown with %o',
    async (options) => {
      const { notifications, socket } = await launchApp(options);
      await changeAppState('background');

      await socket.receiveEvent('order:status', ARRIVAL);

      expect(notifications.show).not.toHaveBeenCalled();
    },
  );

  test.each([
    ['an older event', 'order:status', { ...ARRIVAL, status: 'cancelled', version: 2 }],
    ['a payment update', 'order:status', { ...ARRIVAL, status: 'assigned', version: 4 }],
    ['an own message', 'chat:message', buildMessage('Hello', { senderRole: 'customer' })],
  ])('%s is not notified', async (_name, eventName, payload) => {
    const { notifications, socket } = await launchApp();
    await changeAppState('background');
    await socket.receiveEvent('order:status', ARRIVAL);

    await socket.receiveEvent(eventName, payload);

    expect(notifications.show).toHaveBeenCalledTimes(1);
  });
});

test('a press that launched the app opens its screen', async () => {
  function deliverLaunchPress(listener) {
    listener({ screen: 'Chat', orderId: ORDER_ID });
    return () => undefined;
  }

  await launchApp({ onPress: deliverLaunchPress });

  expect(getCurrentScreenName()).toBe('Chat');
});

test('a status change is acknowledged, so that no SMS follows', async () => {
  const { socket } = await launchApp();

  await socket.receiveEvent('order:status', ARRIVAL);

  expect(socket.request).toHaveBeenCalledWith('order:received', { orderId: ORDER_ID, version: 3 });
});

test('signing out dismisses the notifications', async () => {
  const { notifications } = await launchApp();
  await pressControl('Account', 'tab');

  await pressControl('Sign out');
  await pressLastControl('Sign out');

  expect(notifications.dismissAll).toHaveBeenCalled();
});

test('an unchanged permission is reported once', async () => {
  const { server } = await launchApp();

  await changeAppState('active');

  expect(listReports(server)).toEqual([true]);
});

test('a permission withdrawn in the system settings is reported', async () => {
  const { notifications, server } = await launchApp();
  notifications.isPermitted.mockResolvedValue(false);

  await changeAppState('active');

  expect(listReports(server)).toEqual([true, false]);
});
