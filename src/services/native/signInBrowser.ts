import { openAuthSessionAsync, WebBrowserResultType } from 'expo-web-browser';
import { Linking } from 'react-native';

import type { SignInBrowser } from '../types';

/** The server's `SIGN_IN_RETURN_URL`. */
const RETURN_URL = 'humula://sign-in';
/** Android can report the browser as dismissed just before it delivers the redirect. */
const LATE_REDIRECT_TIMEOUT_MS = 700;

export const nativeSignInBrowser: SignInBrowser = {
  async openSession(url) {
    let redirectUrl: string | null = null;
    const subscription = Linking.addEventListener('url', (event) => {
      if (event.url.startsWith(RETURN_URL)) redirectUrl = event.url;
    });
    try {
      const result = await openAuthSessionAsync(url, RETURN_URL);
      if (result.type === 'success') return result.url;
      if (result.type === WebBrowserResultType.DISMISS) {
        await new Promise((resolve) => setTimeout(resolve, LATE_REDIRECT_TIMEOUT_MS));
      }
      return redirectUrl;
    } finally {
      subscription.remove();
    }
  },
};
