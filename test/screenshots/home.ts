import { randomUUID } from 'node:crypto';

import { getButton } from '../e2e/support/places';
import { STOPS, TEST_CARDS } from '../e2e/support/sampleData';
import { describeInBothLanguages, expect, test } from './support/scenario';

const { lat, lng } = STOPS.en.pickup;

test.use({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } });

describeInBothLanguages((language) => {
  test('new customer, then an active order', async ({ app, page, customer, t, capture }) => {
    await app.open('/', customer);
    await expect(page.getByText(t('home.welcome.title'))).toBeVisible();
    await capture('new-customer');

    await customer.createOrder({
      status: 'assigned',
      driverName: language === 'ar' ? 'خالد الحربي' : undefined,
    });
    await expect(page.getByText(t('places.recent'))).toBeVisible();
    await capture('active-order');
  });

  test('returning customer', async ({ app, page, customer, t, capture }) => {
    const { id } = await customer.createOrder({ status: 'completed' });
    await customer.api.put(`/orders/${id}/rating`, { stars: 5 });
    const name = language === 'ar' ? 'بيت الوالدة' : "Mum's house";
    await customer.api.put(`/saved-places/${randomUUID()}`, {
      ...STOPS[language].pickup,
      kind: 'other',
      name,
    });
    await app.open('/', customer);
    await expect(getButton(page, t('home.bookAgain'))).toBeVisible();
    await capture('book-again');
  });

  test('unpaid order', async ({ app, page, customer, t, capture }) => {
    await customer.createOrder({ status: 'delivered', cardNumber: TEST_CARDS.captureRefused });
    await app.open('/', customer);
    await expect(page.getByText(t('home.unpaid.title'))).toBeVisible();
    await capture('unpaid');
  });

  test('loading and failure', async ({ app, page, customer, server, t, capture }) => {
    await page.route(`${server.urls.api}/orders/active`, () => undefined);
    await app.open('/', customer);
    await expect(getButton(page, t('home.whereToPickUp'))).toBeVisible();
    await capture('loading');

    const headers = { 'Access-Control-Allow-Origin': '*' };
    await page.route(`${server.urls.api}/orders/active`, (route) =>
      route.fulfill({ status: 502, headers }),
    );
    await app.restart();
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await capture('error');
  });
});
