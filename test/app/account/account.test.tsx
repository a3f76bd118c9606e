import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressControl, pressLastControl } from '../support/controls';
import { buildRefusal, failConnection, PROFILE } from '../support/fakeServer';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, getCurrentScreenName, renderApp, renderScreen } from '../support/renderApp';

const SIGN_OUT = 'POST /auth/sign-out';

function renderAccount({ routes = {}, isPermitted = true, ...options } = {}) {
  const notifications = {
    ...createFakeServices({}).notifications,
    isPermitted: async () => isPermitted,
    requestPermission: jest.fn(async () => isPermitted),
  };
  return renderScreen(
    'Tabs',
    { screen: 'Account' },
    {
      routes: { 'PUT /me': ({ body }) => ({ ...PROFILE, ...body }), [SIGN_OUT]: {}, ...routes },
      services: { notifications },
      ...options,
    },
  );
}

async function signOut() {
  await pressControl('Sign out');
  await pressLastControl('Sign out');
}

test('an edited name is shown after saving', async () => {
  await renderAccount();
  await pressControl('Edit name');
  await fillField('Full name', 'Noura Saleh');

  await pressControl('Save');

  expect(screen.getByText('Noura Saleh')).toBeOnTheScreen();
});

test('a new language applies to requests and is saved', async () => {
  const { server } = await renderAccount();
  await pressControl(/Language/);

  await pressControl('العربية', 'radio');

  const [{ body, headers }] = server.getRequests('PUT /me');
  expect([body.language, headers.get('Accept-Language')]).toEqual(['ar', 'ar']);
});

test('a language chosen offline is saved after reconnecting', async () => {
  const { server } = await renderAccount();
  server.setReply('GET /me', failConnection);
  await pressControl(/Language/);
  await pressControl('العربية', 'radio');

  server.setReply('GET /me', PROFILE);
  await advanceTime(5_200);

  expect(server.getRequests('PUT /me')[0].body.language).toBe('ar');
});

test('the notification switch returns to on when turning it off fails', async () => {
  await renderAccount({ routes: { 'PUT /me': buildRefusal(503, 'service_unavailable') } });

  await pressControl(/Notifications/, 'switch');

  expect(screen.getByRole('switch')).toBeChecked();
});

test('turning notifications on asks for the permission', async () => {
  const { services } = await renderAccount({ isPermitted: false });

  await pressControl(/Notifications/, 'switch');

  expect(services.notifications.requestPermission).toHaveBeenCalled();
});

test('a denied permission leads to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderAccount({ isPermitted: false });
  await pressControl(/Notifications/, 'switch');

  await pressControl('Open settings');

  expect(openSettings).toHaveBeenCalled();
});

test('sign-out revokes the token', async () => {
  const { server } = await renderAccount();

  await signOut();

  expect(server.getRequests(SIGN_OUT)[0].headers.get('Authorization')).toBe('Bearer token-1');
});

test("sign-out leaves nothing of the customer in the phone's storage", async () => {
  const pickup = { lat: 24.6, lng: 46.6, label: 'Secret Street' };
  const { services } = await renderAccount({ stored: { bookingDraft: { pickup } } });

  await signOut();

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).not.toMatch(/Noura|501234567|customer-1|Secret Street/);
  expect(await services.secureStorage.getItem('accessToken')).toBeNull();
});

test('a token signed out while offline is revoked at the next launch', async () => {
  const { services } = await renderAccount({ routes: { [SIGN_OUT]: failConnection } });
  await signOut();
  expect(getCurrentScreenName()).toBe('SignIn');
  screen.unmount();

  const { server } = await renderApp({ routes: { [SIGN_OUT]: {} }, services });

  expect(server.getRequests(SIGN_OUT)).toHaveLength(1);
});

test('a 401 returns to Sign-in', async () => {
  await renderAccount({ routes: { 'PUT /me': buildRefusal(401, 'invalid_token') } });

  await pressControl(/Notifications/, 'switch');

  expect(getCurrentScreenName()).toBe('SignIn');
});

test('a network failure signs nobody out', async () => {
  await renderAccount({ routes: { 'PUT /me': failConnection } });

  await pressControl(/Notifications/, 'switch');

  expect(getCurrentScreenName()).toBe('Account');
});
