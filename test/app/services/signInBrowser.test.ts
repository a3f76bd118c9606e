import { openAuthSessionAsync } from 'expo-web-browser';
import { Linking } from 'react-native';

import { nativeSignInBrowser } from '@/services/native/signInBrowser';

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  WebBrowserResultType: { DISMISS: 'dismiss' },
}));

const RETURN_URL = 'humula://sign-in?state=1';

async function openSession(result, lateUrl = undefined) {
  const addListener = jest.spyOn(Linking, 'addEventListener').mockReturnValue({ remove() {} });
  openAuthSessionAsync.mockResolvedValue(result);
  const session = nativeSignInBrowser.openSession('https://provider.test');
  await jest.advanceTimersByTimeAsync(100);
  if (lateUrl) addListener.mock.lastCall[1]({ url: lateUrl });
  await jest.runAllTimersAsync();
  return session;
}

test('the redirect ends the session', async () => {
  expect(await openSession({ type: 'success', url: RETURN_URL })).toBe(RETURN_URL);
});

test('a redirect that follows the dismissal still counts', async () => {
  expect(await openSession({ type: 'dismiss' }, RETURN_URL)).toBe(RETURN_URL);
});

test('another link after the dismissal does not count', async () => {
  expect(await openSession({ type: 'dismiss' }, 'humula://wallet')).toBeNull();
});
