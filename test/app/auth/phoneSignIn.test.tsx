import { screen } from '@testing-library/react-native';

import { fillField, pressControl } from '../support/controls';
import { buildRefusal, failConnection, PROFILE } from '../support/fakeServer';
import { advanceTime, getCurrentScreenName, renderApp } from '../support/renderApp';

const START = 'POST /auth/phone/start';
const VERIFY = 'POST /auth/phone/verify';
const ROUTES = {
  [START]: { phone: PROFILE.phone, resendAfterSeconds: 60 },
  [VERIFY]: { accessToken: 'token-2' },
};

async function submitPhone(routes = {}, phone = '0501234567') {
  const app = await renderApp({ token: null, routes: { ...ROUTES, ...routes } });
  await pressControl('Continue with phone');
  await fillField('Mobile number', phone);
  await pressControl('Send code');
  return app;
}

test('an invalid number is explained and not sent', async () => {
  const { server } = await submitPhone({}, '0112345678');

  expect(screen.getByText(/Enter a Saudi mobile number/)).toBeOnTheScreen();
  expect(server.getRequests(START)).toEqual([]);
});

test("a gateway failure shows the server's message", async () => {
  await submitPhone({ [START]: buildRefusal(503, 'sms_unavailable', 'No text message') });

  expect(screen.getByText('No text message')).toBeOnTheScreen();
});

test('the last digit signs in and stores the token', async () => {
  const { server, services } = await submitPhone();

  await fillField('Verification code', '١٢٣٤٥٦');

  expect(server.getRequests(VERIFY)[0].body).toEqual({ phone: PROFILE.phone, code: '123456' });
  expect(await services.secureStorage.getItem('accessToken')).toBe('token-2');
});

test('a wrong code is explained and cleared', async () => {
  await submitPhone({ [VERIFY]: buildRefusal(422, 'wrong_code', 'Not right') });

  await fillField('Verification code', '123456');

  expect(screen.getByText('Not right')).toBeOnTheScreen();
  expect(screen.getByLabelText('Verification code')).toHaveDisplayValue('');
});

test('a code that did not reach the server can be sent again without typing', async () => {
  const { server } = await submitPhone({ [VERIFY]: failConnection });
  await fillField('Verification code', '123456');

  await pressControl('Try again');

  expect(server.getRequests(VERIFY).map(({ body }) => body.code)).toEqual(['123456', '123456']);
});

test('the resend timer counts time spent in the background', async () => {
  await submitPhone();

  jest.setSystemTime(Date.now() + 45_000);
  await advanceTime(250);

  expect(screen.getByText('New code available in 15 seconds')).toBeOnTheScreen();
});

test('a new code can be requested after 60 seconds', async () => {
  const { server } = await submitPhone();
  jest.setSystemTime(Date.now() + 60_000);
  await advanceTime(250);

  await pressControl('Send a new code');

  expect(server.getRequests(START)).toHaveLength(2);
});

test("a code sent moments ago leads to the code screen with the server's wait", async () => {
  const refusal = buildRefusal(429, 'resend_too_soon', 'Wait', { retryAfterSeconds: 20 });

  await submitPhone({ [START]: refusal });

  expect(screen.getByText('New code available in 20 seconds')).toBeOnTheScreen();
});

test('a new user continues to profile setup', async () => {
  await submitPhone({ 'GET /me': buildRefusal(403, 'profile_required') });

  await fillField('Verification code', '123456');

  expect(getCurrentScreenName()).toBe('ProfileSetup');
});
