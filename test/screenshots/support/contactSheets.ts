/** Runs after the scenarios: lays each capture's images side by side and reports the audit. */
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { LANGUAGES } from '../../e2e/support/translations';
import { buildAuditPath, buildImagePath, SCREENSHOT_DIRECTORY, VARIANTS } from './variants';

const SHEET_STYLE = `
  body { margin: 0; background: #3a3733; color: white; font: 14px sans-serif; }
  main { display: inline-flex; gap: 12px; padding: 12px; }
  figure { margin: 0; }
  figcaption { padding-bottom: 6px; }`;

function listCurrentCaptureIds(): string[] {
  const imageDirectory = path.join(SCREENSHOT_DIRECTORY, 'images');
  if (!existsSync(imageDirectory)) return [];
  const runStartTime = Number(process.env.HUMULA_TEST_START_TIME);
  const captureIds = readdirSync(imageDirectory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('-audit.txt'))
    .filter((fileName) => statSync(path.join(imageDirectory, fileName)).mtimeMs >= runStartTime)
    .map((fileName) => path.dirname(fileName));
  return [...new Set(captureIds)];
}

function renderSheet(captureId: string): string {
  const figures = VARIANTS.flatMap((variant) =>
    LANGUAGES.map((language) => {
      const imagePath = buildImagePath(captureId, language, variant.name);
      if (!existsSync(imagePath)) return '';
      return `<figure>
        <figcaption>${language} ${variant.name}</figcaption>
        <img width="${variant.width}" src="data:image/png;base64,${readFileSync(imagePath, 'base64')}">
      </figure>`;
    }),
  );
  return `<style>${SHEET_STYLE}</style><main>${figures.join('')}</main>`;
}

function readFindings(captureId: string): string[] {
  return LANGUAGES.flatMap((language) => {
    const auditPath = buildAuditPath(captureId, language);
    const lines = existsSync(auditPath) ? readFileSync(auditPath, 'utf8').split('\n') : [];
    return lines.filter(Boolean).map((line) => `${captureId} (${language}): ${line}`);
  });
}

test('write the contact sheets, and check the controls and the text contrast', async ({ page }) => {
  test.setTimeout(0);
  const captureIds = listCurrentCaptureIds();
  for (const captureId of captureIds) {
    await page.setContent(renderSheet(captureId));
    const sheetPath = path.join(SCREENSHOT_DIRECTORY, 'sheets', `${captureId}.png`);
    await page.locator('main').screenshot({ path: sheetPath });
  }

  expect(captureIds.flatMap(readFindings)).toEqual([]);
});
