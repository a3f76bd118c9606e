import { formatAmount } from '@/features/format/amount';

import { enterCard } from '../e2e/support/payments';
import { getButton } from '../e2e/support/places';
import { getConfirmButton, getSearchingHeading, openReview } from '../e2e/support/review';
import { DRIVER_NAMES, STOPS, TEST_CARDS } from '../e2e/support/sampleData';
import { CORS_HEADERS, failRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

describeInBothLanguages((language) => {
  test('review', async ({ app, page, customer, server, t, capture }) => {
    await customer.topUpWallet(2_000, { save: true });
    await app.open('/', customer);
    await openReview(page, t, language);
    await capture('review');

    await page.getByRole('switch', { name: t('tracking.deliveryCode') }).click();
    await enterCard(page, t, TEST_CARDS.insufficientFunds);
    await getConfirmButton(page, t).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('review-declined');

    await page.route(`${server.urls.api}/orders`, () => {});
    await getConfirmButton(page, t).click();
    await capture('review-busy');
  });

  test('review of a retry', async ({ app, page, customer, server, clock, t, capture }) => {
    const { pickup } = STOPS[language];
    const label = `${pickup.label} `.repeat(4);
    const dropoff = { lat: 24.7, lng: 46.6802, label, note: `${pickup.note} `.repeat(12) };
    const order = await customer.createOrder({ dropoff, loaderCount: 2, vehicleCode: 'box' });
    await clock.advanceSeconds(600);
    await app.open(`/orders/${order.id}/search`, customer);
    await expect(getButton(page, t('searching.retry'))).toBeVisible();
    await capture('searching-expired');

    await getButton(page, t('searching.retry')).click();
    await expect(getConfirmButton(page, t)).toBeEnabled();
    const details = { route: { ...order.route, estimated: true }, price: { ...order.price } };
    details.price.baseFareHalalas += 1_000;
    details.price.vatHalalas += 150;
    details.price.totalHalalas += 1_150;
    const json = { code: 'price_changed', message: '', details };
    await page.route(`${server.urls.api}/orders`, (route) =>
      route.fulfill({ status: 409, json, headers: CORS_HEADERS }),
    );
    await getConfirmButton(page, t).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('review-price-changed');

    await customer.createOrder();
    await expect(getButton(page, t('review.viewOrder'))).toBeVisible();
    await app.goOffline();
    await capture('review-active-order-offline');
  });

  test('review without a price', async ({ app, page, customer, server, t, capture }) => {
    const { id, route: orderRoute } = await customer.createOrder({ status: 'completed' });
    const quotesUrl = `${server.urls.api}/quotes`;
    const bookAgain = async () => {
      await app.open('/orders', customer);
      await getButton(page, t('history.bookAgain')).click();
    };
    await customer.api.put(`/orders/${id}/rating`, { stars: 5 });

    await page.route(quotesUrl, () => {});
    await bookAgain();
    await expect(getButton(page, t('review.confirmUnpriced'))).toBeVisible();
    await capture('review-loading');

    await failRequests(page, quotesUrl);
    await bookAgain();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('review-error');

    const json = { ...orderRoute, vehicles: [] };
    await page.route(quotesUrl, (route) => route.fulfill({ json, headers: CORS_HEADERS }));
    await getButton(page, t('common.retry')).click();
    await expect(page.getByText(t('review.vehicleUnavailable'))).toBeVisible();
    await capture('review-vehicle-unavailable');
  });

  test('searching and cancelling', async ({ app, page, customer, drivers, clock, t, capture }) => {
    const order = await customer.createOrder();
    await clock.advanceSeconds(45);
    await app.open(`/orders/${order.id}/search`, customer);
    await expect(getSearchingHeading(page, t)).toBeVisible();
    await capture('searching');

    await drivers.acceptOrder(order.id, DRIVER_NAMES[language]);
    await drivers.runAction(order.id, 'withdraw');
    await expect(page.getByText(t('searching.driverWithdrew'))).toBeVisible();
    await capture('searching-driver-withdrew');

    await drivers.acceptOrder(order.id, DRIVER_NAMES[language]);
    await getButton(page, t('common.cancel')).click();
    await expect(getButton(page, t('cancellation.confirm'))).toBeVisible();
    await capture('cancel-free');

    await clock.advanceSeconds(300);
    await page.getByRole('radio', { name: t('cancellation.reasons.other') }).click();
    const fee = formatAmount(1_500);
    await expect(getButton(page, t('cancellation.confirmWithFee', { fee }))).toBeVisible();
    await capture('cancel-fee');

    await drivers.advanceOrder(order.id, 'arrived_pickup');
    await expect(getButton(page, t('help.contactSupport'))).toBeVisible();
    await capture('cancel-support-only');
  });

  test('searching that does not load', async ({ app, page, customer, server, t, capture }) => {
    const order = { id: crypto.randomUUID() };
    const orderUrl = `${server.urls.api}/orders/${order.id}`;
    await page.route(orderUrl, () => {});
    await app.open(`/orders/${order.id}/search`, customer);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('searching-loading');

    await failRequests(page, orderUrl);
    await app.open(`/orders/${order.id}/search`);
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('searching-error');
  });

  test('pay another way', async ({ app, page, customer, t, capture }) => {
    await customer.topUpWallet(20_000, { save: true });
    await customer.createOrder({ status: 'delivered', cardNumber: TEST_CARDS.captureRefused });
    await app.open('/', customer);
    await getButton(page, t('payOrder.title')).click();
    await expect(page.getByRole('radio', { name: t('payments.newCard') })).toBeVisible();
    await capture('pay-another-way');
  });
});
