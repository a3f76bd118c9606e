import { defineConfig } from '@playwright/test';

import { findChromium } from './test/e2e/support/chromium';

export default defineConfig({
  globalSetup: './test/e2e/support/globalSetup.ts',
  outputDir: '.output/playwright',
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  // The report lists a test that passes only on its retry as flaky: treat that as a race to fix.
  retries: process.env.CI ? 1 : 0,
  // Each worker has its own server stack.
  workers: process.env.CI ? 2 : 1,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // The page is served by interception, and Chromium lets only a loopback page call loopback.
      args: ['--ip-address-space-overrides=127.0.0.1:0=public'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'test/screenshots',
      testMatch: '*.ts',
      testIgnore: 'support/**',
      teardown: 'contact-sheets',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: 'bench', testDir: 'bench/load', testMatch: '*.spec.ts' },
    { name: 'contact-sheets', testDir: 'test/screenshots/support', testMatch: 'contactSheets.ts' },
  ],
});
