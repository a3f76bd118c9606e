import type { Page } from '@playwright/test';

import { formatAmount } from '@/features/format/amount';
import type { OrderPage } from '@/store/api/generated';

import { describeInBothLanguages, expect, test } from './support/fixtures';
import {
  answerApplePaySheet,
  answerThreeDSecure,
  enterCard,
  submitTopUp,
} from './support/payments';
import { getButton } from './support/places';
import {
  chooseStops,
  continueToReview,
  getConfirmButton,
  getSearchingHeading,
  openReview,
} from './support/review';
import { TEST_CARDS } from './support/sampleData';
import type { Server } from './support/Server';

const getVisibleText = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

async function countHolds(server: Server) {
  const { items } = await server.payments.get<{ items: { status: string }[] }>('/payments');
  return items.filter((payment) => payment.status === 'authorized').length;
}

describeInBothLanguages((language) => {
  test('acceptance 3: a van is 115.00 SAR before VAT and 132.25 SAR on Review', async ({
    app,
    page,
    customer,
    t,
  }) => {
    await app.open('/', customer);

    await chooseStops(page, t, language);
    await expect(page.getByRole('radio', { checked: true })).toContainText(formatAmount(11_500));
    await continueToReview(page, t);

    await expect(getVisibleText(page, t('price.total')).locator('..')).toContainText(
      formatAmount(13_225),
    );
  });
});

test('acceptance 5: a wallet of 20 SAR is disabled, and Top up returns to the booking', async ({
  app,
  page,
  customer,
  t,
}) => {
  await customer.topUpWallet(2_000, { save: true });
  await app.open('/', customer);
  await openReview(page, t);
  const walletOption = page.getByRole('radio', { name: 'Wallet' });
  await expect(walletOption).toBeDisabled();

  await getButton(page, 'Top up').click();
  await expect(page.getByRole('textbox', { name: 'Amount' })).toHaveValue('112.25');
  await submitTopUp(page, t);

  await expect(walletOption).toBeChecked();
  await expect(getConfirmButton(page, t)).toContainText(formatAmount(13_225));
});

for (const method of ['wallet', 'card']) {
  test(`a booking by ${method} takes at most 7 taps from Home`, async ({
    app,
    page,
    customer,
    t,
  }) => {
    await customer.topUpWallet(method === 'wallet' ? 20_000 : 1_000, { save: method === 'card' });
    await app.open('/', customer);
    let tapCount = 0;
    await page.exposeFunction('countTap', () => (tapCount += 1));
    await page.evaluate("addEventListener('pointerdown', () => countTap(), true)");

    await openReview(page, t);
    await getConfirmButton(page, t).click();
    await expect(getSearchingHeading(page, t)).toBeVisible();

    expect(tapCount).toBeGreaterThan(0);
    expect(tapCount).toBeLessThanOrEqual(7);
    expect(await customer.getActiveOrder()).toMatchObject({ paymentMethod: method });
  });
}

test('a 3-D Secure card books after a declined one', async ({ app, page, customer, t }) => {
  await app.open('/', customer);
  await openReview(page, t);
  await enterCard(page, t, TEST_CARDS.insufficientFunds);
  await getConfirmButton(page, t).click();
  await expect(page.getByRole('alert')).toContainText('insufficient funds');

  await enterCard(page, t, TEST_CARDS.threeDSecure);
  await getConfirmButton(page, t).click();
  await answerThreeDSecure(page, 'Approve');

  await expect(getSearchingHeading(page, t)).toBeVisible();
  expect(await customer.getActiveOrder()).toMatchObject({ cardLast4: '3220' });
});

test('Apple Pay books an order', async ({ app, page, customer, t }) => {
  await app.open('/', customer);
  await openReview(page, t);
  await page.getByRole('radio', { name: 'Apple Pay' }).click();

  await getConfirmButton(page, t).click();
  await answerApplePaySheet(page, 'Pay');

  await expect(getSearchingHeading(page, t)).toBeVisible();
  expect(await customer.getActiveOrder()).toMatchObject({ paymentMethod: 'applepay' });
});

test('killing the app during 3-D Secure ends in one order and one hold', async ({
  app,
  page,
  customer,
  server,
  t,
}) => {
  const earlierHoldCount = await countHolds(server);
  const payByCard = async () => {
    await enterCard(page, t, TEST_CARDS.threeDSecure);
    await getConfirmButton(page, t).click();
    await expect(page.getByTitle('3-D Secure')).toBeVisible();
  };
  await app.open('/', customer);
  await openReview(page, t);
  await payByCard();

  await app.restart();
  await getButton(page, t('home.whereToPickUp')).click();
  await getButton(page, t('common.continue')).click();
  await expect(
    page.getByRole('heading', { name: t('places.picker.titles.dropoff') }),
  ).toBeVisible();
  await getButton(page, t('common.continue')).click();
  await continueToReview(page, t);
  await payByCard();
  await answerThreeDSecure(page, 'Approve');

  await expect(getSearchingHeading(page, t)).toBeVisible();
  expect((await customer.api.get<OrderPage>('/orders')).items).toHaveLength(1);
  expect(await countHolds(server)).toBe(earlierHoldCount + 1);
});

test('killing the app before the reply to a hold shows the order on Home', async ({
  app,
  page,
  customer,
  server,
  t,
}) => {
  await customer.topUpWallet(1_000, { save: true });
  await app.open('/', customer);
  await openReview(page, t);
  await page.route(`${server.urls.api}/payments/authorize`, async (route) => {
    await page.goto('about:blank');
    await page.request.fetch(route.request());
  });
  await getConfirmButton(page, t).click();
  await expect.poll(() => customer.api.get('/orders/active')).not.toEqual({ order: null });

  await app.restart();

  await expect(page.getByText(t('home.statuses.searching'))).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('persist:bookingDraft')))
    .not.toContain('Al Aqiq');
});

test('the delivery code from Review lets the driver finish', async ({
  app,
  page,
  customer,
  drivers,
  t,
}) => {
  await customer.topUpWallet(20_000);
  await app.open('/', customer);
  await openReview(page, t);
  await page.getByRole('switch', { name: 'Delivery code' }).click();
  await getConfirmButton(page, t).click();
  await expect(getSearchingHeading(page, t)).toBeVisible();
  const { id } = await customer.getActiveOrder();
  await drivers.acceptOrder(id);

  const shownCode = await getVisibleText(page, /\d\s\d\s\d\s\d/).innerText();
  await drivers.advanceOrder(id, 'delivered', shownCode.replace(/\D/g, ''));

  expect(await customer.getOrder(id)).toMatchObject({ status: 'completed' });
});
