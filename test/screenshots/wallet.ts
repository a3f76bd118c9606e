import { enterCard, submitTopUp } from '../e2e/support/payments';
import { TEST_CARDS } from '../e2e/support/sampleData';
import { holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

describeInBothLanguages(() => {
  test('wallet', async ({ app, page, customer, t, capture }) => {
    await app.open('/wallet', customer);
    await expect(page.getByText(t('wallet.empty.title'))).toBeVisible();
    await capture('empty');

    // The app is closed meanwhile, so that the order's toast does not cover the balance.
    await page.goto('about:blank');
    await customer.topUpWallet(200_000);
    await customer.createOrder({ status: 'cancelled' });
    await customer.topUpWallet(5_000, { cardNumber: TEST_CARDS.insufficientFunds });
    await customer.topUpWallet(10_000, { cardNumber: TEST_CARDS.threeDSecure });
    await app.open('/wallet');
    await expect(page.getByText(`${t('wallet.entries.pending')} ·`)).toBeVisible();
    await capture('history');

    await app.goOffline();
    await expect(page.getByText(t('common.offlineReason')).filter({ visible: true })).toBeVisible();
    await capture('offline');
  });

  test('wallet that does not load', async ({ app, page, customer, server, t, capture }) => {
    const startFailing = await holdRequests(page, `${server.urls.api}/wallet**`);
    await app.open('/wallet', customer);
    await expect(page.getByText(t('wallet.transactions'))).toBeVisible();
    await capture('loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('error');
  });

  test('top up', async ({ app, page, customer, t, capture }) => {
    await customer.topUpWallet(2_000, { save: true });
    await app.open('/wallet/top-up', customer);
    await expect(page.getByRole('radio', { name: t('payments.newCard') })).toBeVisible();
    await capture('top-up');

    const amountField = page.getByRole('textbox', { name: t('wallet.topUp.amount') });
    await page.getByRole('radio', { name: t('payments.applePay') }).click();
    await amountField.fill('5');
    await capture('top-up-invalid-amount');

    await amountField.fill('112.25');
    await enterCard(page, t, '4464040000000001');
    await page.getByRole('textbox', { name: t('payments.card.expiry') }).fill('0120');
    await submitTopUp(page, t);
    await capture('top-up-invalid-card', page.getByText(t('payments.card.expired')));

    await enterCard(page, t, TEST_CARDS.declined, { save: true });
    await submitTopUp(page, t);
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('top-up-declined');

    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('top-up-offline');
  });

  test('top up while busy', async ({ app, page, customer, server, t, capture }) => {
    await customer.topUpWallet(2_000, { save: true });
    await holdRequests(page, `${server.urls.api}/wallet/topup`);
    await app.open('/wallet/top-up', customer);
    await submitTopUp(page, t);
    await expect(page.getByRole('radio', { name: t('payments.newCard') })).toBeDisabled();
    await capture('top-up-busy');
  });

  test('saved cards', async ({ app, page, customer, t, capture }) => {
    await app.open('/account/cards', customer);
    await expect(page.getByText(t('payments.savedCards.emptyTitle'))).toBeVisible();
    await capture('cards-empty');

    await customer.topUpWallet(2_000, { save: true });
    await customer.topUpWallet(2_000, { cardNumber: TEST_CARDS.mastercard, save: true });
    const deleteButton = page.getByRole('button', { name: 'Mastercard' });
    await expect(deleteButton).toBeVisible();
    await capture('cards');

    await deleteButton.click();
    await expect(page.getByText(t('payments.savedCards.consequence'))).toBeVisible();
    await capture('cards-delete');
  });

  test('top up and saved cards while loading', async ({
    app,
    page,
    customer,
    server,
    t,
    capture,
  }) => {
    await holdRequests(page, `${server.urls.api}/wallet`);
    await app.open('/wallet/top-up', customer);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('top-up-loading');

    const startFailing = await holdRequests(page, `${server.urls.api}/cards`);
    await app.open('/account/cards');
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('cards-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('cards-error');
  });
});
