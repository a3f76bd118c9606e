import { createPastOrder } from '../e2e/support/history';
import { TEST_CARDS } from '../e2e/support/sampleData';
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

  test('order list', async ({ app, page, customer, server, t, capture }) => {
    await page.route(
      (url) => url.origin === server.urls.api && url.pathname === '/orders',
      () => undefined,
    );
    await app.open('/orders', customer);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('orders-loading');

    await page.unrouteAll();
    await app.open('/orders');
    await expect(page.getByText(t('history.empty.title'))).toBeVisible();
    await capture('orders-empty');

    await page.goto('about:blank');
    await customer.createOrder({ status: 'cancelled', vehicleCode: 'pickup' });
    const order = await createPastOrder(customer, { vehicleCode: 'box' });
    await customer.api.put(`/orders/${order.id}/rating`, { stars: 5 });
    await customer.createOrder({ status: 'assigned' });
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
    await capture('detail');
    const invoiceRow = page.getByRole('button', { name: t('invoice.title') });
    await invoiceRow.scrollIntoViewIfNeeded();
    await capture('detail-end');

    await invoiceRow.click();
    await expect(page.getByRole('img', { name: t('invoice.qrCode') })).toBeVisible();
    await capture('invoice');
  });

  test('cancelled order', async ({ app, page, customer, clock, t, capture }) => {
    const order = await customer.createOrder({ status: 'assigned' });
    await clock.advanceSeconds(300);
    await customer.api.post(`/orders/${order.id}/cancel`, { expectedFeeHalalas: 1500 });
    await app.open(`/orders/${order.id}`, customer);
    await expect(page.getByText(t('history.receipt.cancellationFee'))).toBeVisible();
    await capture('detail-cancelled');
  });

  test('unpaid order', async ({ app, page, customer, t, capture }) => {
    const order = await customer.createOrder({
      status: 'delivered',
      cardNumber: TEST_CARDS.captureRefused,
    });
    await app.open(`/orders/${order.id}`, customer);
    await expect(page.getByText(t('history.unpaid'))).toBeVisible();
    await capture('detail-unpaid');
  });

  test('unknown order', async ({ app, page, customer, t, capture }) => {
    await app.open(`/orders/${crypto.randomUUID()}`, customer);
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
  });
});
