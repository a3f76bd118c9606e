import { test as baseTest, expect } from '@playwright/test';

import type { Language } from '@/store/api/generated';

import { App } from './App';
import { Clock } from './Clock';
import { Customer } from './Customer';
import { Drivers } from './Drivers';
import { Server } from './Server';
import { getStack } from './stack';
import { createTranslator, LANGUAGES, type Translator } from './translations';
import { serveWebExport } from './webExport';

interface Fixtures {
  /** The language of the device and of `customer`. */
  language: Language;
  t: Translator;
  server: Server;
  drivers: Drivers;
  clock: Clock;
  customer: Customer;
  app: App;
}

export const test = baseTest.extend<Fixtures>({
  language: ['en', { option: true }],
  locale: ({ language }, provide) => provide(`${language}-SA`),
  t: ({ language }, provide) => provide(createTranslator(language)),

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
  server: async ({}, provide, testInfo) => {
    const server = new Server(getStack(testInfo.parallelIndex));
    await provide(server);
    await server.restoreDefaults();
  },

  drivers: async ({ server }, provide) => {
    const drivers = new Drivers(server.urls.drivers);
    await drivers.setIdleDriversOnline(true);
    await provide(drivers);
    await server.startApi();
    await drivers.disconnectAssignedDrivers();
  },

  clock: async ({ server, context }, provide) => {
    const clock = new Clock(server, context);
    await clock.synchronizeBrowser();
    await provide(clock);
  },

  customer: async ({ server, drivers, language }, provide) => {
    await provide(await Customer.create(server, drivers, language));
  },

  app: async ({ page, context, server, clock: _clock }, provide) => {
    await serveWebExport(context, server.urls.expo);
    await context.addInitScript(
      (addresses) => {
        Object.assign(globalThis, { humulaDevAddresses: addresses });
      },
      { apiUrl: server.urls.api, consoleUrl: server.urls.console },
    );
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));

    await provide(new App(page, server));

    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

/** Declares the tests of `declareTests` once in each language. */
export function describeInBothLanguages(declareTests: (language: Language) => void): void {
  for (const language of LANGUAGES) {
    test.describe(language, () => {
      test.use({ language });
      declareTests(language);
    });
  }
}

export { expect };
