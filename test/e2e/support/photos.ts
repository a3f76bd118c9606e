import path from 'node:path';

import type { Page } from '@playwright/test';

import { REPOSITORY_DIRECTORY } from './paths';
import type { Translator } from './translations';

const SAMPLE_PHOTO_PATH = path.join(REPOSITORY_DIRECTORY, 'assets/brand/icon.png');

/** Picks one photo from the library in a PhotoPicker. */
export async function choosePhoto(page: Page, t: Translator): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('photos.library') }).click();
  await (await fileChooser).setFiles(SAMPLE_PHOTO_PATH);
}
