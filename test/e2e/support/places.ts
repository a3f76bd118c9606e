import { expect, type Page } from '@playwright/test';

import type { Translator } from './translations';

export const DUBAI_COORDINATES = '25.2048, 55.2708';

/** Returns the button on the top screen; those of the screens beneath are hidden. */
export const getButton = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true });

export const getSearchBox = (page: Page, t: Translator) =>
  page.getByRole('textbox', { name: t('places.search.label') });

/** Types `query` in the picker, and returns the result whose name is `name`. */
export async function findSearchResult(page: Page, t: Translator, query: string, name: string) {
  await getSearchBox(page, t).fill(query);
  const result = page.getByRole('button').filter({ has: page.getByText(name, { exact: true }) });
  await expect(result).toBeVisible();
  return result;
}

/** From Home, confirms the pickup where the map opens. */
export async function openDropoffPicker(page: Page, t: Translator): Promise<void> {
  await getButton(page, t('home.whereToPickUp')).click();
  await getButton(page, t('common.continue')).click();
  await expect(getButton(page, t('places.search.chooseOnMap'))).toBeVisible();
}
