import type { Page } from '@playwright/test';

import { describeInBothLanguages, expect, test } from './support/fixtures';
import {
  DUBAI_COORDINATES,
  findSearchResult,
  getButton,
  getSearchBox,
  openDropoffPicker,
} from './support/places';
import { STOPS } from './support/sampleData';

const { pickup, dropoff } = STOPS.en;

test.use({
  permissions: ['geolocation'],
  geolocation: { latitude: pickup.lat, longitude: pickup.lng },
});

/** Returns a function that reads how many taps the page has received since this call. */
async function startCountingTaps(page: Page): Promise<() => number> {
  let tapCount = 0;
  await page.exposeFunction('recordTap', () => (tapCount += 1));
  await page.evaluate('document.addEventListener("pointerdown", () => recordTap(), true)');
  return () => tapCount;
}

describeInBothLanguages(() => {
  test('acceptance 4: a drop-off outside Saudi Arabia shows an error and disables Continue', async ({
    app,
    page,
    customer,
    t,
  }) => {
    await app.open('/', customer);
    await openDropoffPicker(page, t);

    await (await findSearchResult(page, t, DUBAI_COORDINATES, t('places.picker.unnamed'))).click();

    await expect(page.getByRole('alert')).toContainText(t('places.picker.outside'));
    await expect(getButton(page, t('common.continue'))).toBeDisabled();
  });
});

test('a booking from a funded wallet takes at most 7 taps', async ({ app, page, customer, t }) => {
  await customer.topUpWallet(20_000);
  await app.open('/', customer);
  const getTapCount = await startCountingTaps(page);

  await openDropoffPicker(page, t);
  await expect(getSearchBox(page, t)).toBeFocused();
  await (await findSearchResult(page, t, 'aqeeq', 'Al Aqiq')).click();
  await getButton(page, t('common.continue')).click();
  await page.getByRole('radio', { name: /Van/ }).click();
  await getButton(page, 'Continue with van').click();
  await page.getByRole('button', { name: /Confirm.*132\.25/ }).click();

  await expect(page).toHaveURL(/\/search$/);
  expect(getTapCount()).toBeLessThanOrEqual(7);
});

test('repeating the last move takes at most 3 taps', async ({ app, page, customer, t }) => {
  const { id } = await customer.createOrder({ status: 'completed' });
  await customer.api.put(`/orders/${id}/rating`, { stars: 5 });
  await customer.topUpWallet(20_000);
  await app.open('/', customer);
  const getTapCount = await startCountingTaps(page);

  await getButton(page, t('history.bookAgain')).click();
  await page.getByRole('button', { name: /Confirm.*132\.25/ }).click();

  await expect(page).toHaveURL(/\/search$/);
  expect(await customer.getActiveOrder()).toMatchObject({ pickup, dropoff, vehicleCode: 'van' });
  expect(getTapCount()).toBeLessThanOrEqual(3);
});

test('a place saved from a pasted link fills the drop-off with its note', async ({
  app,
  page,
  customer,
  t,
}) => {
  const message = 'Here is the office https://maps.google.com/?q=24.7566,46.6297 see you';
  const note = page.getByRole('textbox', { name: t('places.picker.note') });
  await app.open('/', customer);
  await getButton(page, t('places.kinds.work')).click();
  await (await findSearchResult(page, t, message, 'Riyadh Park')).click();
  await note.fill('Gate 3');
  await getButton(page, t('places.saved.save')).click();

  await openDropoffPicker(page, t);
  await page.getByRole('button', { name: /^Work Riyadh Park/ }).click();

  await expect(note).toHaveValue('Gate 3');
});

test('dragging the pin chooses the point where it is dropped', async ({
  app,
  page,
  customer,
  t,
}) => {
  await app.open('/', customer);
  await getButton(page, t('home.whereToPickUp')).click();
  await expect(page.getByText('Olaya Street, Al Olaya, Riyadh')).toBeVisible();
  const request = page.waitForRequest(/reverse-geocode/);

  await page.getByTestId('pin').hover();
  await page.mouse.down();
  await page.mouse.move(360, 250, { steps: 8 });
  await page.mouse.up();

  const coordinates = new URL((await request).url()).searchParams.get('coordinates') ?? '';
  expect(Number(coordinates.split(',')[1])).toBeGreaterThan(pickup.lng + 0.002);
});
