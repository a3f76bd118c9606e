import path from 'node:path';

import { OUTPUT_DIRECTORY } from '../../e2e/support/paths';

export const SCREENSHOT_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'screenshots');

export const DEFAULT_VARIANT = { name: '390', width: 390, height: 844, textScale: 1 };

// Large text follows the default size, so that it scales a layout that has already settled.
export const VARIANTS = [
  DEFAULT_VARIANT,
  { name: 'large-text', width: 390, height: 844, textScale: 2 },
  { name: '320', width: 320, height: 568, textScale: 1 },
];

export function buildImagePath(captureId: string, language: string, variantName: string): string {
  return path.join(SCREENSHOT_DIRECTORY, 'images', captureId, `${language}-${variantName}.png`);
}

export function buildAuditPath(captureId: string, language: string): string {
  return path.join(SCREENSHOT_DIRECTORY, 'images', captureId, `${language}-audit.txt`);
}
