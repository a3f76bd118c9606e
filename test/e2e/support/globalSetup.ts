import type { FullConfig } from '@playwright/test';

import { publishStacks, startStack } from './stack';
import { exportWebApp } from './webExport';

/** Starts the stacks here, not in the workers, which Playwright replaces after each failure. */
export default async function setUpStacks(config: FullConfig): Promise<() => Promise<void>> {
  process.env.HUMULA_TEST_START_TIME = String(Date.now());
  const [stacks] = await Promise.all([
    Promise.all(Array.from({ length: config.workers }, startStack)),
    exportWebApp(),
  ]);
  publishStacks(stacks);
  return async () => {
    await Promise.all(stacks.map((stack) => stack.stop()));
  };
}
