import Constants from 'expo-constants';

import type { AppConfig } from '@/services/config';

declare global {
  /** Set by the end-to-end tests, whose stacks listen on free ports. */
  var humulaDevAddresses: { apiUrl: string; consoleUrl: string } | undefined;
}

// The stack runs on the machine that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;

const addresses = globalThis.humulaDevAddresses ?? {
  apiUrl: `http://${host}:8000`,
  consoleUrl: `http://${host}:8090`,
};

export const { consoleUrl } = addresses;

export const devConfig: AppConfig = {
  apiUrl: addresses.apiUrl,
  termsUrl: 'https://example.com/terms',
  privacyUrl: 'https://example.com/privacy',
};
