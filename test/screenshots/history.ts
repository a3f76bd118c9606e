import { createPastOrder } from '../e2e/support/history';
import { DRIVER_NAMES, TEST_CARDS } from '../e2e/support/sampleData';
import { failRequests, holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

const TEXTS = {
  ar: {
    review: 'وصل في الموعد وتعامل مع الأغراض بعناية.',
    problem: 'قماش الكنبة ممزق من الخلف.',
    answer: 'سنتكفل بتكلفة الإصلاح.',
  },
  en: {
    review: 'On time, and careful with everything.',
    problem: 'The back of the sofa is torn.',
    answer: 'We will pay for the repair.',
  },
};

describeInBothLanguages((language) => {
  const texts = TEXTS[language];
  const driverName = DRIVER_NAMES[language];

  test('order list', async ({ app, page, customer, server, t, capture }) => {
    const startFailing = await holdRequests(
      page,
      (url) => url.origin === server.urls.api && url.pathname === '/orders',
    );
    await app.open('/orders', customer);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('orders-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('orders-error');

    await page.unrouteAll();
    await app.open('/orders');
    await expect(page.getByText(t('history.empty.title'))).toBeVisible();
    await capture('orders-empty');

    await page.goto('about:blank');
    await customer.createOrder({ status: 'cancelled', vehicleCode: 'pickup' });
    const order = await createPastOrder(customer, { vehicleCode: 'box' });
    await customer.api.put(`/orders/${order.id}/rating`, { stars: 5 });
    await customer.createOrder({ status: 'assigned', driverName });
    await app.open('/orders');
    await expect(page.getByRole('button', { name: t('history.bookAgain') })).toBeVisible();
    await capture('orders');

    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('orders-offline');
  });

  test('completed order', async ({ app, page, customer, t, capture }) => {
    const order = await customer.createOrder({
      status: 'completed',
      driverName,
      cardNumber: TEST_CARDS.mada,
      loaderCount: 2,
      itemCounts: { fridge: 1, washer: 1 },
    });
    await app.open(`/orders/${order.id}`, customer);
    await page.getByRole('radio').nth(3).click();
    await capture('rate');

    await page.getByLabel(t('rating.review')).fill(texts.review);
    await page.getByRole('button', { name: t('rating.skip') }).click();
    await expect(page.getByText(t('common.discard.title'))).toBeVisible();
    await capture('rate-discard');

    await page.getByRole('button', { name: t('common.discard.keep') }).click();
    await page.getByRole('button', { name: t('rating.submit') }).click();
    await expect(page.getByRole('button', { name: t('rating.edit') })).toBeVisible();
    await expect(page.getByText(t('rating.thanks'))).toBeHidden();
    await capture('detail');
    await capture('detail-driver', page.getByText(t('history.items'), { exact: true }));
    const invoiceRow = page.getByRole('button', { name: t('invoice.title') });
    await capture('detail-end', invoiceRow);

    await invoiceRow.click();
    await expect(page.getByRole('img', { name: t('invoice.qrCode') })).toBeVisible();
    await capture('invoice');
    await capture('invoice-end', page.getByRole('img', { name: t('invoice.qrCode') }));
  });

  test('rating that does not load', async ({ app, page, customer, server, t, capture }) => {
    const order = await customer.createOrder({ status: 'completed' });
    const startFailing = await holdRequests(page, `${server.urls.api}/orders/${order.id}`);
    await app.open('/orders', customer);
    await expect(page.getByRole('button', { name: t('rating.skip') })).toBeVisible();
    await capture('rate-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('rate-error');
  });

  test('cancelled order', async ({ app, page, customer, clock, t, capture }) => {
    const order = await customer.createOrder({ status: 'assigned', driverName });
    await clock.advanceSeconds(300);
    await customer.api.post(`/orders/${order.id}/cancel`, { expectedFeeHalalas: 1500 });
    await app.open(`/orders/${order.id}`, customer);
    await expect(page.getByText(t('cancellation.fee'))).toBeVisible();
    await capture('detail-cancelled', page.getByText(t('cancellation.fee')));
  });

  test('unpaid order', async ({ app, page, customer, t, capture }) => {
    const order = await customer.createOrder({
      status: 'delivered',
      driverName,
      cardNumber: TEST_CARDS.captureRefused,
    });
    await app.open(`/orders/${order.id}`, customer);
    await expect(page.getByText(t('history.unpaid'))).toBeVisible();
    await capture('detail-unpaid');
  });

  test('order that does not load', async ({ app, page, customer, server, t, capture }) => {
    const orderPath = `/orders/${crypto.randomUUID()}`;
    const startFailing = await holdRequests(page, server.urls.api + orderPath);
    await app.open(orderPath, customer);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('detail-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('detail-error');
  });

  test('help', async ({ app, page, customer, server, t, capture }) => {
    const order = await createPastOrder(customer);
    const { id } = await customer.api.post<{ id: string }>(`/orders/${order.id}/reports`, {
      clientReportId: crypto.randomUUID(),
      category: 'damage',
      description: texts.problem,
    });
    await server.runCommand('reports', 'resolve', id, '--resolution', texts.answer);
    await app.open(`/orders/${order.id}`, customer);
    await page.getByRole('button', { name: t('history.help') }).click();
    await expect(page.getByText(texts.answer)).toBeVisible();
    await capture('help');

    await page.getByRole('button', { name: t('help.report.title') }).click();
    await expect(page.getByText(t('help.report.category'))).toBeVisible();
    await capture('report');

    await page.getByLabel(t('help.report.description')).fill(`${texts.problem} `.repeat(30));
    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('report-longest-offline');
  });

  test('invoice and help that do not load', async ({ app, page, customer, server, t, capture }) => {
    const order = await createPastOrder(customer);
    const startFailing = await holdRequests(page, `${server.urls.api}/orders/${order.id}/invoice`);
    await app.open(`/orders/${order.id}`, customer);
    await page.getByRole('button', { name: t('invoice.title') }).click();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('invoice-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('invoice-error');

    await failRequests(page, `${server.urls.api}/support**`);
    await app.open('/account');
    await page.getByRole('button', { name: t('help.title') }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('help-error');
  });
});
