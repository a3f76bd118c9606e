import { expect, test } from './support/fixtures';
import { createPastOrder } from './support/history';

test('acceptance 11: a rating shows on Order detail, and a second one edits it', async ({
  app,
  page,
  customer,
}) => {
  const order = await customer.createOrder({ status: 'completed' });
  await app.open(`/orders/${order.id}`, customer);

  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByRole('img', { name: '4 stars' })).toBeVisible();
  const firstRating = (await customer.getOrder(order.id)).rating;

  await page.getByRole('button', { name: 'Edit rating' }).click();
  await page.getByRole('radio', { name: '2 stars' }).click();
  await page.getByRole('button', { name: 'Submit rating' }).click();
  await expect(page.getByRole('img', { name: '2 stars' })).toBeVisible();
  expect((await customer.getOrder(order.id)).rating).toEqual({ ...firstRating, stars: 2 });
});

test('a skipped rating is offered again only on Order detail', async ({ app, page, customer }) => {
  const order = await customer.createOrder({ status: 'completed' });
  await app.open('/', customer);
  await page.getByRole('button', { name: 'Skip' }).click();
  await expect.poll(async () => (await customer.getOrder(order.id)).ratingPrompted).toBe(true);

  await app.restart();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await page.getByRole('button', { name: /Completed/ }).click();

  await expect(page.getByRole('button', { name: /Rate this move/ })).toBeVisible();
});

test('acceptance 12: offline, the banner shows, orders come from the cache and Confirm is disabled', async ({
  app,
  page,
  customer,
}) => {
  await createPastOrder(customer);
  await customer.topUpWallet(20_000);
  await app.open('/orders', customer);
  await page.getByRole('button', { name: 'Book again' }).click();
  const confirmButton = page.getByRole('button', { name: /Confirm/ });
  await expect(confirmButton).toBeEnabled();

  await app.goOffline();
  await expect(confirmButton).toBeDisabled();

  await app.restart();
  await expect(page.getByText('You are offline')).toBeVisible();
  await expect(page.getByText('Where to pick up?')).toBeVisible();
  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByRole('button', { name: /Completed.*132\.25/ })).toBeVisible();
});

test('the tax invoice opens from Order detail and is shared as an image', async ({
  app,
  page,
  customer,
}) => {
  const order = await createPastOrder(customer);
  await app.open(`/orders/${order.id}`, customer);

  await page.getByRole('button', { name: 'Tax invoice' }).click();
  await expect(page.getByText('فاتورة ضريبية مبسطة')).toBeVisible();
  await expect(page.getByRole('img', { name: 'QR code of the invoice' })).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share as an image' }).click();

  expect((await download).suggestedFilename()).toBe('Tax invoice.png');
});

test('a damage report shows the answer of operations', async ({ app, page, customer, server }) => {
  const order = await createPastOrder(customer);
  await app.open(`/orders/${order.id}`, customer);
  await page.getByRole('button', { name: 'Get help with this order' }).click();
  await page.getByRole('button', { name: /Report a problem/ }).click();
  await page.getByLabel('What happened?').fill('The sofa is torn');
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('In review')).toBeVisible();

  const { items } = await customer.api.get<{ items: [{ id: string }] }>(
    `/orders/${order.id}/reports`,
  );
  await server.runCommand('reports', 'resolve', items[0].id, '--resolution', 'We will repair it.');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Get help with this order' }).click();

  await expect(page.getByText('We will repair it.')).toBeVisible();
});
