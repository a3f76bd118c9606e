import { openAuthSessionAsync } from 'expo-web-browser';

import type { VerificationBrowser } from '../payments';

/** The server's return page sends the browser here. */
const RETURN_URL = 'humula://payment-return';

export const nativeVerificationBrowser: VerificationBrowser = {
  async open(url) {
    // Without shared cookies, iOS does not ask for permission to "sign in".
    await openAuthSessionAsync(url, RETURN_URL, { preferEphemeralSession: true });
  },
};
