import type { SharedLink } from '@/store/api/generated';

import { DRIVER_NAMES } from '../e2e/support/sampleData';
import { describeInBothLanguages, expect, test } from './support/scenario';

// The shared page's Content Security Policy would refuse the large text's style element.
test.use({ bypassCSP: true });

describeInBothLanguages((language) => {
  const driverName = DRIVER_NAMES[language];

  test('steps', async ({ app, page, customer, drivers, clock, t, capture }) => {
    const order = await customer.createOrder({ status: 'assigned', driverName });
    await app.open(`/orders/${order.id}/tracking`, customer);
    await expect(page.getByTestId('marker-van')).toBeVisible();
    await capture('assigned');

    await drivers.runAction(order.id, 'pause');
    await clock.advanceSeconds(70);
    await expect(page.getByText(t('tracking.delayed'))).toBeVisible();
    await capture('delayed');

    await drivers.runAction(order.id, 'resume');
    await drivers.advanceOrder(order.id, 'arrived_pickup');
    await expect(
      page.getByRole('heading', { name: t('tracking.titles.arrived_pickup') }),
    ).toBeVisible();
    await capture('arrived');

    await drivers.advanceOrder(order.id, 'loading');
    await expect(page.getByRole('heading', { name: t('tracking.titles.loading') })).toBeVisible();
    await capture('loading-items');

    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('offline');
  });

  test('delivery code', async ({ app, page, customer, drivers, t, capture }) => {
    const order = await customer.createOrder({
      status: 'in_transit',
      deliveryCodeRequired: true,
      driverName: 'Abdulrahman bin Abdulaziz Al-Mutairi',
    });
    await drivers.driveForward(order.id, 3_000);
    await drivers.sendMessage(order.id, 'OK');
    await app.open(`/orders/${order.id}/tracking`, customer);
    await expect(page.getByText(t('tracking.deliveryCode'))).toBeVisible();
    await expect(page.getByTestId('marker-van')).toBeVisible();
    await capture('in-transit-with-code');
  });

  test('loading and error', async ({ app, page, customer, server, t, capture }) => {
    const orderId = crypto.randomUUID();
    await page.route(`${server.urls.api}/orders/${orderId}`, () => undefined);
    await app.open(`/orders/${orderId}/tracking`, customer);
    await expect(page.getByRole('button', { name: t('common.back') })).toBeVisible();
    await capture('loading');

    await page.unroute(`${server.urls.api}/orders/${orderId}`);
    await page.reload();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('error');
  });

  test('sharing', async ({ app, page, customer, drivers, t, capture }) => {
    const order = await customer.createOrder({ status: 'assigned', driverName });
    const { url } = await customer.api.put<SharedLink>(`/orders/${order.id}/share-link`, {});
    await app.open(`/orders/${order.id}/tracking`, customer);
    await page.getByRole('button', { name: t('sharing.title') }).click();
    await expect(page.getByText(t('sharing.active'))).toBeVisible();
    await capture('share-sheet');

    await app.goOffline();
    await expect(page.getByText(t('common.offlineReason'))).toBeVisible();
    await capture('share-sheet-offline');
    await app.goOnline();

    await page.goto(url);
    await capture('shared-page');

    await drivers.advanceOrder(order.id, 'delivered');
    await page.reload();
    await capture('shared-page-delivered');
  });
});
