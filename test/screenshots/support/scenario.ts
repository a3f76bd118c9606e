import { writeFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';

import type { Language } from '@/store/api/generated';

import { test as baseTest } from '../../e2e/support/fixtures';
import { auditControls } from './audit';
import { scaleText } from './textScale';
import { buildAuditPath, buildImagePath, DEFAULT_VARIANT, VARIANTS } from './variants';

// Longer than the longest transition. Looping animations rule out waiting for a stable image.
const TRANSITION_MILLISECONDS = 500;

type Capture = (name: string) => Promise<void>;

export const test = baseTest.extend<{ capture: Capture }>({
  /** Saves the current screen in every variant, and audits its controls. */
  capture: async ({ page, language }, provide, testInfo) => {
    const area = path.basename(testInfo.file, '.ts');
    await provide((name) => captureVariants(page, `${area}/${name}`, language));
  },
});

export { describeInBothLanguages, expect } from '../../e2e/support/fixtures';

async function captureVariants(page: Page, captureId: string, language: Language): Promise<void> {
  const findings = new Set<string>();
  for (const variant of VARIANTS) {
    await applyVariant(page, variant);
    await page.screenshot({ path: buildImagePath(captureId, language, variant.name) });
    for (const finding of await page.evaluate(auditControls)) findings.add(finding);
  }
  writeFileSync(buildAuditPath(captureId, language), [...findings].join('\n'));
  await applyVariant(page, DEFAULT_VARIANT);
}

async function applyVariant(page: Page, variant: typeof DEFAULT_VARIANT): Promise<void> {
  await page.setViewportSize({ width: variant.width, height: variant.height });
  await page.evaluate(scaleText, variant.textScale);
  await page.waitForTimeout(TRANSITION_MILLISECONDS);
}
