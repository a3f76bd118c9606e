import { createHash } from 'node:crypto';

import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { getCurrentScreenName, renderApp } from '../support/renderApp';

jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    CryptoDigestAlgorithm: { SHA256: 'sha256' },
    digestStringAsync: async (name, text) => crypto.createHash(name).update(text).digest('hex'),
    getRandomValues: (array) => crypto.getRandomValues(array),
    randomUUID: crypto.randomUUID,
  };
});

const ROUTES = {
  'GET /auth/client': {
    clientId: 'client-1',
    authorizationUrl: 'https://provider.test/authorize',
    redirectUri: 'https://api.test/auth/callback',
  },
  'POST /auth/apple': { accessToken: 'token-2' },
  'POST /auth/google': { accessToken: 'token-2' },
};

/** The browser returns `fields` with the request's state, or closes if they are null. */
async function signInWith(provider, fields, routes = {}) {
  const openSession = jest.fn(async (url) => {
    const state = new URL(url).searchParams.get('state');
    return fields && `humula://sign-in?${new URLSearchParams({ state, ...fields })}`;
  });
  const services = { signInBrowser: { openSession } };
  const { server } = await renderApp({ token: null, routes: { ...ROUTES, ...routes }, services });
  await pressControl(`Continue with ${provider}`);
  return { server, parameters: new URL(openSession.mock.calls[0][0]).searchParams };
}

test('the provider gets the hash of the nonce that the server gets', async () => {
  const { server, parameters } = await signInWith('Google', { id_token: 'id-token' });

  const [{ body }] = server.getRequests('POST /auth/google');

  expect(parameters.get('nonce')).toBe(createHash('sha256').update(body.nonce).digest('hex'));
});

test("Apple's code goes to the server with the ID token", async () => {
  const { server } = await signInWith('Apple', { id_token: 'id-token', code: 'code-1' });

  const [{ body }] = server.getRequests('POST /auth/apple');

  expect(body).toMatchObject({ idToken: 'id-token', code: 'code-1' });
});

test.each([
  ['closing the browser', null],
  ["the provider's cancel button", { error: 'user_cancelled_authorize' }],
])('%s shows no error', async (_, fields) => {
  await signInWith('Apple', fields);

  expect(getCurrentScreenName()).toBe('SignIn');
  expect(screen.queryByText(/went wrong/)).toBeNull();
});

test('a response with another state is not sent to the server', async () => {
  const { server } = await signInWith('Google', { id_token: 'id-token', state: 'foreign' });

  expect(server.getRequests('POST /auth/google')).toEqual([]);
  expect(screen.getByText(/went wrong/)).toBeOnTheScreen();
});

test("a rejected ID token shows the server's message", async () => {
  const refusal = buildRefusal(401, 'provider_token_rejected', 'Not confirmed');

  await signInWith('Google', { id_token: 'id-token' }, { 'POST /auth/google': refusal });

  expect(screen.getByText('Not confirmed')).toBeOnTheScreen();
});
