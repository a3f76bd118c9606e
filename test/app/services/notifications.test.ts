import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import { Platform } from 'react-native';

import { createNotifeeService } from '@/services/native/notifications';

jest.mock('@notifee/react-native', () => require('@notifee/react-native/jest-mock'));

const TARGET = { screen: 'Chat', orderId: 'order-1' };
const NOTIFICATION = {
  id: 'chat-order-1',
  title: 'Message from your driver',
  body: '<b>A & B</b>',
  channel: { id: 'messages', name: 'Messages' },
  target: TARGET,
};

function emitEvent(registration, type, data = TARGET) {
  const [handler] = registration.mock.lastCall;
  return handler({ type, detail: { notification: { data } } });
}

function listenForPresses(service) {
  const listener = jest.fn();
  service.onPress(listener);
  return listener;
}

test("a notification passes Notifee's own validation, with its target as data", async () => {
  await createNotifeeService().show(NOTIFICATION);

  expect(validateNotification(notifee.displayNotification.mock.lastCall[0]).data).toEqual(TARGET);
});

test('markup in a message stays text', async () => {
  await createNotifeeService().show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    Platform.select({ android: '&lt;b>A &amp; B&lt;/b>', ios: NOTIFICATION.body }),
  );
});

test.each([
  [AuthorizationStatus.NOT_DETERMINED, false],
  [AuthorizationStatus.DENIED, false],
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
])('authorization status %d means permitted: %s', async (authorizationStatus, expected) => {
  notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus });

  expect(await createNotifeeService().isPermitted()).toBe(expected);
});

test.each(['onForegroundEvent', 'onBackgroundEvent'])('%s reports a press', async (name) => {
  const listener = listenForPresses(createNotifeeService());

  await emitEvent(notifee[name], EventType.PRESS);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});

test('a dismissal is not a press', async () => {
  const listener = listenForPresses(createNotifeeService());

  await emitEvent(notifee.onBackgroundEvent, EventType.DISMISSED);

  expect(listener).not.toHaveBeenCalled();
});

test('a press from before any listener reaches only the first one', async () => {
  const service = createNotifeeService();
  await emitEvent(notifee.onBackgroundEvent, EventType.PRESS);

  const listeners = [listenForPresses(service), listenForPresses(service)];

  expect(listeners.map((listener) => listener.mock.calls)).toEqual([[[TARGET]], []]);
});

test('the press that launched the app is reported', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification: { data: TARGET } });

  const listener = listenForPresses(createNotifeeService());
  await jest.advanceTimersByTimeAsync(0);

  expect(listener.mock.calls).toEqual([[TARGET]]);
});
