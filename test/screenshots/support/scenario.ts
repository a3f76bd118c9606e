import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Locator, Page, Request } from '@playwright/test';

import { expect, test as baseTest } from '../../e2e/support/fixtures';
import { auditControls } from './audit';
import { auditContrast } from './contrast';
import { scaleText } from './textScale';
import { buildAuditPath, buildImagePath, DEFAULT_VARIANT, VARIANTS } from './variants';

// Longer than the longest transition. Looping animations rule out waiting for a stable image.
const TRANSITION_MILLISECONDS = 500;

/** `subject` is scrolled into view in each variant. */
type Capture = (name: string, subject?: Locator) => Promise<void>;

export const test = baseTest.extend<{ capture: Capture }>({
  /** Saves the current screen in every variant, and audits its controls and contrast. */
  capture: async ({ page, language }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.ts');
    const streetRequests = trackStreetRequests(page);

    await provide(async (name, subject) => {
      const captureId = `${area}/${name}`;
      const findings: string[] = [];
      for (const variant of VARIANTS) {
        await applyVariant(page, variant);
        await expect.poll(() => streetRequests.size, 'pending street requests').toBe(0);
        await subject?.scrollIntoViewIfNeeded();
        await page.screenshot({ path: buildImagePath(captureId, language, variant.name) });
        findings.push(...(await page.evaluate(auditControls)));
        findings.push(...(await page.evaluate(auditContrast)));
      }
      writeFileSync(buildAuditPath(captureId, language), [...new Set(findings)].join('\n'));
      await applyVariant(page, DEFAULT_VARIANT);
    });
  },
});

export { describeInBothLanguages, expect } from '../../e2e/support/fixtures';

function trackStreetRequests(page: Page): Set<Request> {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    // A request that a navigation interrupts reports no end.
    if (request.isNavigationRequest()) requests.clear();
    if (request.url().includes('/map/streets')) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  return requests;
}

async function applyVariant(page: Page, variant: typeof DEFAULT_VARIANT): Promise<void> {
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.evaluate(scaleText, variant.textScale);
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
}
