import type { Route } from '@playwright/test';

import { choosePhoto } from '../e2e/support/photos';
import { addLoader, openItemsSheet, openVehicleChoice } from '../e2e/support/vehicleChoice';
import { CORS_HEADERS, holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

const DESCRIPTIONS = {
  ar: 'كنبة ثلاثية وثلاجة كبيرة وثمانية كراتين. المصعد صغير، فالكنبة تنزل من الدرج. ',
  en: 'A three-seat sofa, a large fridge and eight boxes. The lift is small, so use the stairs. ',
};

describeInBothLanguages((language) => {
  test('vehicle choice and guide', async ({ app, page, customer, t, capture }) => {
    await openVehicleChoice(app, page, customer, t);
    await expect(page.getByRole('radio')).toHaveCount(3);
    await capture('choice');

    await page.getByRole('button', { name: t('vehicles.guide.title') }).click();
    await expect(page.getByText(t('vehicles.guide.emptyNote'))).toBeVisible();
    await capture('guide-empty');

    await page.getByRole('radio').nth(1).click();
    const chooseButton = page.getByRole('button', { name: t('vehicles.guide.choose.van') });
    await expect(chooseButton).toBeEnabled();
    await capture('guide-studio');

    await chooseButton.click();
    await expect(page.getByText(t('vehicles.guide.tooShort'))).toBeVisible();
    await capture('choice-with-items');
  });

  test('guide when nothing fits', async ({ app, page, customer, t, capture }) => {
    await openVehicleChoice(app, page, customer, t);
    await page.getByRole('button', { name: t('vehicles.guide.title') }).click();
    await expect(page.getByText(t('vehicles.guide.homeSizes'))).toBeVisible();
    await page.getByRole('radio').last().click();
    const increaseButton = page.getByRole('button', { name: t('common.increase', { name: '' }) });
    await increaseButton.first().click({ clickCount: 10 });
    await expect(page.getByText(t('vehicles.guide.noneFits'))).toBeVisible();
    await capture('guide-nothing-fits');
  });

  test('items', async ({ app, page, customer, server, t, capture }) => {
    await openVehicleChoice(app, page, customer, t);
    await openItemsSheet(page, t);
    await page.getByRole('button', { name: t('photos.camera') }).click();
    await expect(page.getByText(t('photos.denied'))).toBeVisible();
    await capture('items-camera-denied');

    await page.getByLabel(t('vehicles.items.description')).fill(DESCRIPTIONS[language].repeat(5));
    await choosePhoto(page, t);
    await expect(page.getByRole('img', { name: t('photos.photo') })).toBeVisible();
    await page.route(`${server.urls.api}/photos`, () => undefined);
    await page.route(`${server.urls.api}/photos`, (route) => route.fulfill({ status: 502 }), {
      times: 1,
    });
    await choosePhoto(page, t);
    await expect(page.getByRole('button', { name: t('photos.retryUpload') })).toBeVisible();
    await choosePhoto(page, t);
    await expect(page.getByLabel(t('photos.uploading'))).toBeVisible();
    await capture('items-photos');

    await page.getByRole('button', { name: t('vehicles.items.done'), exact: true }).click();
    await addLoader(page, t);
    await capture('choice-options');
  });

  test('degraded quotes', async ({ app, page, customer, drivers, server, t, capture }) => {
    await drivers.setIdleDriversOnline(false);
    await server.console.post('/routing/faults', { failing: true });
    const quotesUrl = `${server.urls.api}/quotes`;
    const heldRequest = new Promise<Route>((resolve) =>
      page.route(quotesUrl, resolve, { times: 1 }),
    );
    await openVehicleChoice(app, page, customer, t);
    const route = await heldRequest;
    await capture('choice-loading');

    await route.fulfill({ status: 502 });
    const retryButton = page.getByRole('button', { name: t('common.retry') });
    await expect(retryButton).toBeVisible();
    await capture('choice-error');

    await retryButton.click();
    await expect(page.getByText(t('vehicles.estimatedNotice'))).toBeVisible();
    await expect(page.getByText(t('vehicles.noDriver'))).toHaveCount(3);
    await capture('choice-estimated-no-driver', page.getByText(t('vehicles.estimatedNotice')));

    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('choice-offline');
  });

  test('no vehicles, and a guide that does not load', async ({
    app,
    page,
    customer,
    server,
    t,
    capture,
  }) => {
    await page.route(`${server.urls.api}/quotes`, async (route) => {
      const quote = (await (await route.fetch()).json()) as object;
      await route.fulfill({ json: { ...quote, vehicles: [] }, headers: CORS_HEADERS });
    });
    const startFailing = await holdRequests(page, `${server.urls.api}/item-catalog`);
    await openVehicleChoice(app, page, customer, t);
    await expect(page.getByText(t('vehicles.noneOffered'))).toBeVisible();
    await capture('choice-empty');

    await page.getByRole('button', { name: t('vehicles.guide.title') }).click();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('guide-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('guide-error');
  });
});
