import { expect, type Page } from '@playwright/test';

import type { App } from './App';
import type { Customer } from './Customer';
import { getButton } from './places';
import { chooseStops } from './review';
import { STOPS } from './sampleData';
import type { Translator } from './translations';

/** Starts the app in Al Olaya and picks Al Aqiq, 12.3 km away, as the drop-off. */
export async function openVehicleChoice(app: App, page: Page, customer: Customer, t: Translator) {
  const { lat, lng } = STOPS[customer.language].pickup;
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lng });
  await app.open('/', customer);
  await chooseStops(page, t, customer.language);
  await expect(page.getByRole('heading', { name: t('vehicles.title') })).toBeVisible();
}

/** Waits for the sheet to rise, since a click on a moving sheet would scroll its container. */
export async function openItemsSheet(page: Page, t: Translator): Promise<void> {
  await page.getByRole('button', { name: t('vehicles.items.title') }).click();
  await expect(getButton(page, t('vehicles.items.done'))).toBeInViewport({ ratio: 1 });
}

export function addLoader(page: Page, t: Translator): Promise<void> {
  return getButton(page, t('common.increase', { name: t('vehicles.loaders.name') })).click();
}
