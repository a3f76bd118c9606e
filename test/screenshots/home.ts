import { randomUUID } from 'node:crypto';

import { getButton } from '../e2e/support/places';
import { DRIVER_NAMES, STOPS, TEST_CARDS } from '../e2e/support/sampleData';
import { holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

const { lat, lng } = STOPS.en.pickup;

test.use({ permissions: ['geolocation'], geolocation: { latitude: lat, longitude: lng } });

describeInBothLanguages((language) => {
  test('new customer', async ({ app, page, customer, t, capture }) => {
    await app.open('/', customer);
    await expect(page.getByText(t('home.welcome.title'))).toBeVisible();
    await capture('new-customer');
  });

  test('active order', async ({ app, page, customer, t, capture }) => {
    await customer.createOrder({ status: 'assigned', driverName: DRIVER_NAMES[language] });
    await app.open('/', customer);
    await expect(page.getByText(t('places.recent'))).toBeVisible();
    await capture('active-order');

    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('offline');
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
    await expect(getButton(page, t('history.bookAgain'))).toBeVisible();
    await capture('book-again');
  });

  test('unpaid order', async ({ app, page, customer, t, capture }) => {
    await customer.createOrder({ status: 'delivered', cardNumber: TEST_CARDS.captureRefused });
    await app.open('/', customer);
    await expect(page.getByText(t('home.unpaid.title'))).toBeVisible();
    await capture('unpaid');
  });

  test('loading and failure', async ({ app, page, customer, server, t, capture }) => {
    const startFailing = await holdRequests(page, `${server.urls.api}/orders/active`);
    await app.open('/', customer);
    await expect(getButton(page, t('home.whereToPickUp'))).toBeVisible();
    await capture('loading');

    startFailing();
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await capture('error', getButton(page, t('common.retry')));
  });
});
