import { formatAmount } from '@/features/format/amount';

import { describeInBothLanguages, expect, test } from './support/fixtures';
import { enterCard } from './support/payments';
import { getButton } from './support/places';
import { getConfirmButton, getSearchingHeading } from './support/review';
import { TEST_CARDS } from './support/sampleData';

describeInBothLanguages(() => {
  test('acceptance 10: cancelling after 5 minutes costs 15 SAR and refunds the remainder', async ({
    app,
    page,
    customer,
    clock,
    t,
  }) => {
    const order = await customer.createOrder({ status: 'assigned' });
    await clock.advanceSeconds(5 * 60);
    await app.open(`/orders/${order.id}/tracking`, customer);

    await getButton(page, t('common.cancel')).click();
    await getButton(page, t('cancellation.confirmWithFee', { fee: formatAmount(1_500) })).click();

    await expect(page.getByText(t('history.events.cancelled'), { exact: true })).toBeVisible();
    await expect(page.getByText(formatAmount(11_725))).toBeVisible();
    expect(await customer.api.get('/wallet')).toMatchObject({ balanceHalalas: 11_725 });
  });
});

test('cancelling a search is free and releases the hold', async ({ app, page, customer }) => {
  const order = await customer.createOrder({ cardNumber: TEST_CARDS.mada });
  await app.open(`/orders/${order.id}/search`, customer);

  await getButton(page, 'Cancel for free').click();
  await getButton(page, 'Cancel order').click();

  await expect(page.getByText('Released to your card')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('an expired search returns the money, and Retry books again', async ({
  app,
  page,
  customer,
  clock,
  t,
}) => {
  const order = await customer.createOrder();
  await app.open(`/orders/${order.id}/search`, customer);
  await expect(getSearchingHeading(page, t)).toBeVisible();

  await clock.advanceSeconds(10 * 60);
  await expect(page.getByRole('heading', { name: 'No driver found' })).toBeVisible();
  await getButton(page, 'Retry').click();
  await getConfirmButton(page, t).click();

  await expect(getSearchingHeading(page, t)).toBeVisible();
  expect(await customer.getActiveOrder()).toMatchObject({
    paymentMethod: 'wallet',
    dropoff: order.dropoff,
  });
});

test('a refused capture is paid with another card', async ({ app, page, customer, t }) => {
  const cardNumber = TEST_CARDS.captureRefused;
  const order = await customer.createOrder({ status: 'delivered', cardNumber });
  await app.open('/', customer);

  await getButton(page, 'Pay another way').click();
  await enterCard(page, t, TEST_CARDS.mada);
  await getButton(page, `Pay ${formatAmount(13_225)}`).click();

  await expect(page.getByText('How was your move')).toBeVisible();
  expect(await customer.getOrder(order.id)).toMatchObject({
    status: 'completed',
    cardBrand: 'mada',
  });
});
