import { AuthRequest, Prompt } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { SignInBrowser } from '@/services/types';
import type { AppleIdTokenRequest, Provider, ProviderClient } from '@/store/api/generated';

/** The app asks for no name or email: profile setup takes the name. */
const REQUEST_OPTIONS = {
  apple: { responseType: 'code id_token' },
  google: { responseType: 'id_token', scopes: ['openid'], prompt: Prompt.SelectAccount },
};

const CANCEL_ERRORS = ['user_cancelled_authorize', 'access_denied'];

/** Runs the provider's browser step. Resolves to null on cancel. Only Apple returns a `code`. */
export async function authorizeWithProvider(
  provider: Provider,
  client: ProviderClient,
  browser: SignInBrowser,
): Promise<AppleIdTokenRequest | null> {
  const nonce = randomUUID();
  const request = new AuthRequest({
    ...REQUEST_OPTIONS[provider],
    clientId: client.clientId,
    redirectUri: client.redirectUri,
    usePKCE: false,
    extraParams: {
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
      response_mode: 'form_post',
    },
  });
  // `promptAsync` would wait for the relay's address, not for the relay's redirect to the app.
  const url = await request.makeAuthUrlAsync({ authorizationEndpoint: client.authorizationUrl });
  const returnUrl = await browser.openSession(url);
  if (returnUrl === null) return null;

  const result = request.parseReturnUrl(returnUrl);
  const params = 'params' in result ? result.params : {};
  const { id_token: idToken = '', code = '', error = '' } = params;
  if (result.type === 'success') return { idToken, code, nonce };
  if (CANCEL_ERRORS.includes(error)) return null;
  throw new Error(`Authorization with ${provider} failed: ${error || 'state mismatch'}`);
}
