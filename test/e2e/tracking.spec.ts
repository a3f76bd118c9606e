import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const getEstimate = (page: Page) => page.getByRole('img', { name: /^Arrives in \d+ min$/ });

test('acceptance 8: the marker and estimate follow the driver, and 70 s of silence is reported', async ({
  app,
  page,
  customer,
  drivers,
  clock,
  t,
}) => {
  const order = await customer.createOrder({ status: 'assigned' });
  await drivers.runAction(order.id, 'pause');
  await app.open(`/orders/${order.id}/tracking`, customer);
  const marker = page.getByTestId('marker-van');
  const firstEstimate = (await getEstimate(page).getAttribute('aria-label')) ?? '';
  const firstTransform = (await marker.getAttribute('transform')) ?? '';

  await drivers.driveForward(order.id, 1_500);
  await expect(marker).not.toHaveAttribute('transform', firstTransform);
  await expect(getEstimate(page)).not.toHaveAttribute('aria-label', firstEstimate);
  await expect(page.getByText(t('tracking.delayed'))).toBeHidden();

  await clock.advanceSeconds(70);
  await expect(page.getByText(t('tracking.delayed'))).toBeVisible();

  await drivers.runAction(order.id, 'resume');
  await expect(page.getByText(t('tracking.delayed'))).toBeHidden();
});

test('a withdrawal returns to Searching, and the next driver to Tracking', async ({
  app,
  page,
  customer,
  drivers,
}) => {
  const order = await customer.createOrder({ status: 'assigned' });
  await app.open(`/orders/${order.id}/tracking`, customer);
  await expect(page.getByRole('img', { name: 'Plate 4821 DSR' })).toBeVisible();

  await drivers.runAction(order.id, 'withdraw');
  await expect(page).toHaveURL(/\/search$/);

  await drivers.acceptOrder(order.id, 'Abdulrahman bin Abdulaziz Al-Mutairi');
  await expect(page.getByRole('img', { name: 'Plate 77 HKZ' })).toBeVisible();
});

test('only the delivery code on Tracking lets the driver deliver', async ({
  app,
  page,
  customer,
  drivers,
}) => {
  const order = await customer.createOrder({ status: 'in_transit', deliveryCodeRequired: true });
  await app.open(`/orders/${order.id}/tracking`, customer);
  const shownCode = await page.getByText(/^\W?\d\s\d\s\d\s\d\W?$/).innerText();
  const wrongCode = order.deliveryCode === '0000' ? '1111' : '0000';

  await expect(drivers.advanceOrder(order.id, 'delivered', wrongCode)).rejects.toThrow(
    'wrong_delivery_code',
  );
  await drivers.advanceOrder(order.id, 'delivered', shownCode);

  expect(await customer.getOrder(order.id)).toMatchObject({ paymentStatus: 'captured' });
});

test.describe('sharing', () => {
  // The browser's stand-in for the share sheet copies the message.
  test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

  test('a shared page follows the move until sharing stops', async ({
    app,
    page,
    context,
    customer,
    drivers,
    clock,
    t,
  }) => {
    const order = await customer.createOrder({ status: 'assigned' });
    await app.open(`/orders/${order.id}/tracking`, customer);
    await page.getByRole('button', { name: t('sharing.title') }).click();
    await page.getByRole('button', { name: t('sharing.share') }).click();
    const readMessage = () => page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(readMessage).toContain('/share/');
    const [, url = ''] = (await readMessage()).split('\n');

    const sharedPage = await context.newPage();
    await sharedPage.goto(url);
    const heading = sharedPage.getByRole('heading', { level: 1 });
    await expect(heading).toHaveText('Heading to pickup');

    await drivers.advanceOrder(order.id, 'in_transit');
    await clock.advanceSeconds(10);
    await expect(heading).toHaveText('Heading to drop-off');

    await page.getByRole('button', { name: t('sharing.stop') }).click();
    await expect(page.getByText(t('sharing.stopped'))).toBeVisible();
    await clock.advanceSeconds(10);
    await expect(heading).toHaveText('This link is not active');
  });
});
