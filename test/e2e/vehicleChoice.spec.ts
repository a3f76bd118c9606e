import type { Page } from '@playwright/test';

import { formatAmount } from '@/features/format/amount';

import type { Drivers } from './support/Drivers';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import { enterCard, submitTopUp } from './support/payments';
import { choosePhoto } from './support/photos';
import { findSearchResult, getButton } from './support/places';
import { TEST_CARDS } from './support/sampleData';
import { addLoader, openItemsSheet, openVehicleChoice } from './support/vehicleChoice';

const getSelectedVehicle = (page: Page) => page.getByRole('radio', { checked: true });

async function confirmBooking(page: Page, totalHalalas: number) {
  await getButton(page, `Confirm · ${formatAmount(totalHalalas)}`).click();
  await expect(page).toHaveURL(/\/search$/);
}

async function getOffer(drivers: Drivers, orderId: string) {
  const { items } = await drivers.simulator.get<{ items: { id: string }[] }>('/offers');
  return items.find(({ id }) => id === orderId);
}

describeInBothLanguages(() => {
  test('a routing failure is labelled as estimated on Vehicle choice and Review', async ({
    app,
    page,
    customer,
    server,
    t,
  }) => {
    await server.console.post('/routing/faults', { failing: true });

    await openVehicleChoice(app, page, customer, t);

    await expect(page.getByText(t('vehicles.estimatedNotice'))).toBeVisible();
    await getButton(page, t('vehicles.continueWith.van')).click();
    await expect(page.getByText(t('review.estimated'))).toBeVisible();
  });
});

test('loaders are priced first, itemised on Review and offered to the driver', async ({
  app,
  page,
  customer,
  drivers,
  t,
}) => {
  await customer.topUpWallet(30_000);
  await openVehicleChoice(app, page, customer, t);

  await addLoader(page, t);
  await addLoader(page, t);
  await expect(getSelectedVehicle(page)).toContainText(formatAmount(22_425));
  await getButton(page, 'Continue with van').click();
  await expect(page.getByText('2 loaders', { exact: true })).toBeVisible();
  await confirmBooking(page, 22_425);

  const { id } = await customer.getActiveOrder();
  expect(await getOffer(drivers, id)).toMatchObject({ loaderCount: 2 });
});

test('counted items choose the smallest vehicle that fits and reach the driver', async ({
  app,
  page,
  customer,
  drivers,
  t,
}) => {
  await customer.topUpWallet(30_000);
  await openVehicleChoice(app, page, customer, t);

  await page.getByRole('button', { name: 'Which vehicle?' }).click();
  await getButton(page, 'More: Sofa').click();
  await getButton(page, 'More: Fridge').click();
  await expect(page.getByRole('progressbar', { name: 'About 84% full' })).toBeVisible();
  await getButton(page, 'Choose pickup truck').click();
  await getButton(page, 'Continue with pickup truck').click();
  await confirmBooking(page, 10_005);

  const { id } = await customer.getActiveOrder();
  expect(await getOffer(drivers, id)).toMatchObject({
    items: [
      { code: 'sofa', count: 1 },
      { code: 'fridge', count: 1 },
    ],
  });
});

test('the draft survives going back, a restart and a top-up', async ({
  app,
  page,
  customer,
  t,
}) => {
  await openVehicleChoice(app, page, customer, t);
  await page.getByRole('radio', { name: /Box truck/ }).click();
  await addLoader(page, t);
  await openItemsSheet(page, t);
  await page.getByLabel('What are you moving?').fill('A piano');
  await choosePhoto(page, t);
  await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
  await getButton(page, 'Done').click();

  await getButton(page, 'Back').click();
  await getButton(page, 'Continue').click();
  await expect(page.getByText('1 photo · A piano')).toBeVisible();

  await app.restart();
  await getButton(page, t('home.whereToPickUp')).click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue').click();
  await getButton(page, 'Continue with box truck').click();

  await getButton(page, 'Top up').click();
  await enterCard(page, t, TEST_CARDS.mada);
  await submitTopUp(page, t);
  await confirmBooking(page, 33_810);

  expect(await customer.getActiveOrder()).toMatchObject({
    vehicleCode: 'box',
    loaderCount: 1,
    itemDescription: 'A piano',
    photoIds: [expect.any(String)],
  });
});

test('a stop is edited from Vehicle choice', async ({ app, page, customer, t }) => {
  await openVehicleChoice(app, page, customer, t);

  await page.getByRole('button', { name: /^Edit drop-off/ }).click();
  await (await findSearchResult(page, t, 'malaz', 'Al Malaz')).click();
  await getButton(page, 'Continue').click();

  await expect(page.getByRole('button', { name: 'Edit drop-off: Al Malaz' })).toBeVisible();
  await expect(getSelectedVehicle(page)).not.toContainText(formatAmount(13_225));
});
