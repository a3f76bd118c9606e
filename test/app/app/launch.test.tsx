import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { delayReply, failConnection, PROFILE, withholdReply } from '../support/fakeServer';
import { advanceTime, renderApp } from '../support/renderApp';

test('a second launch shows the tabs before any reply', async () => {
  await renderApp();
  await advanceTime(100);
  screen.unmount();

  await renderApp({ routes: { 'GET /me': withholdReply } });

  expect(screen.getByRole('tab', { name: 'Orders' })).toBeOnTheScreen();
});

test.each(['{not json', '{"queries":"7"}', '{"queries":"null"}'])(
  'the damaged cache %s is discarded',
  async (cache) => {
    jest.spyOn(console, 'log').mockImplementation(() => undefined);
    await AsyncStorage.setItem('persist:apiCache', cache);

    await renderApp();

    expect(screen.getByRole('tab', { name: 'Orders' })).toBeOnTheScreen();
  },
);

test('a request times out after 15 seconds and can be retried', async () => {
  const { server } = await renderApp({ routes: { 'GET /me': withholdReply } });
  await advanceTime(15_000);
  expect(screen.getByText('This is taking too long. Check your internet.')).toBeOnTheScreen();

  server.setReply('GET /me', PROFILE);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Orders' })).toBeOnTheScreen();
});

test('an unreachable server shows the offline banner', async () => {
  await renderApp({ routes: { 'GET /me': failConnection } });

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test('a reply clears the banner although the device still reports offline', async () => {
  const { services } = await renderApp();
  await services.network.setConnected(false);

  await advanceTime(5_100);

  expect(screen.queryByText('You are offline')).toBeNull();
});

test('a reply to a request from before the device went offline keeps the banner', async () => {
  const { services } = await renderApp({
    routes: { 'GET /orders/active': delayReply({ order: null }, 1_000) },
  });
  await services.network.setConnected(false);

  await advanceTime(1_000);

  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});

test("the app opens in the profile's language", async () => {
  await renderApp({ routes: { 'GET /me': { ...PROFILE, language: 'ar' } } });

  expect(screen.getByRole('tab', { name: 'طلباتي' })).toBeOnTheScreen();
});
