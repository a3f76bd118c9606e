import type { Page } from '@playwright/test';

import { formatAmount } from '@/features/format/amount';
import { formatCardLabel } from '@/features/payments/cardLabel';
import type { WalletEntryPage } from '@/store/api/generated';

import type { Customer } from './support/Customer';
import { describeInBothLanguages, expect, test } from './support/fixtures';
import {
  answerApplePaySheet,
  answerThreeDSecure,
  enterCard,
  submitTopUp,
} from './support/payments';
import { TEST_CARDS } from './support/sampleData';

const MADA_LABEL = formatCardLabel('mada', '0007');

const getAmountText = (page: Page, halalas: number, signed = false) =>
  page.getByText(formatAmount(halalas, { signed }), { exact: true }).filter({ visible: true });

async function listEntryStatuses(customer: Customer) {
  const { items } = await customer.api.get<WalletEntryPage>('/wallet/transactions');
  return items.map((entry) => entry.status);
}

describeInBothLanguages(() => {
  test('acceptance 6: a top-up of 100 SAR is credited and listed', async ({
    app,
    page,
    customer,
    t,
  }) => {
    await app.open('/wallet', customer);
    await expect(getAmountText(page, 0)).toBeVisible();

    await page.getByRole('button', { name: t('wallet.topUp.title') }).click();
    await page.getByRole('textbox', { name: t('wallet.topUp.amount') }).fill('١٠٠');
    await enterCard(page, t, TEST_CARDS.mada);
    await submitTopUp(page, t);

    await expect(getAmountText(page, 10_000, true)).toBeVisible();
    await expect(getAmountText(page, 10_000)).toBeVisible();
    await expect(page.getByText(MADA_LABEL)).toBeVisible();
    expect(await listEntryStatuses(customer)).toEqual(['succeeded']);
  });
});

test('acceptance 7: a top-up of 5 SAR is refused without a call', async ({
  app,
  page,
  customer,
  t,
}) => {
  const writes: string[] = [];
  page.on('request', (request) => request.method() === 'POST' && writes.push(request.url()));
  await app.open('/wallet/top-up', customer);
  await enterCard(page, t, TEST_CARDS.visa);

  await page.getByRole('textbox', { name: 'Amount' }).fill('5');

  await expect(page.getByText(`The minimum top-up is ${formatAmount(1_000)}`)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Pay', exact: true })).toBeDisabled();
  expect(writes).toEqual([]);
});

test('acceptance 7: a declined card leaves the balance and a failed entry', async ({
  app,
  page,
  customer,
  t,
}) => {
  await app.open('/wallet', customer);
  await page.getByRole('button', { name: 'Top up' }).click();
  await enterCard(page, t, TEST_CARDS.declined);

  await submitTopUp(page, t);
  await expect(page.getByRole('alert')).toContainText('Your bank declined the payment');
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText(/^Failed/)).toBeVisible();
  await expect(getAmountText(page, 0)).toBeVisible();
});

test('3-D Secure completes a top-up', async ({ app, page, customer, t }) => {
  await app.open('/wallet/top-up', customer);
  await enterCard(page, t, TEST_CARDS.threeDSecure);

  await submitTopUp(page, t);
  await answerThreeDSecure(page, 'Approve');

  await expect(page.getByText('added to your wallet')).toBeVisible();
  expect(await listEntryStatuses(customer)).toEqual(['succeeded']);
});

test('Apple Pay completes a top-up', async ({ app, page, customer, t }) => {
  await app.open('/wallet/top-up', customer);
  await page.getByRole('radio', { name: 'Apple Pay' }).click();

  await submitTopUp(page, t);
  await answerApplePaySheet(page, 'Pay');

  await expect(page.getByText('added to your wallet')).toBeVisible();
  expect(await listEntryStatuses(customer)).toEqual(['succeeded']);
});

test('a pending entry follows the provider live', async ({ app, page, customer, server }) => {
  await customer.topUpWallet(10_000, { cardNumber: TEST_CARDS.threeDSecure });
  await app.open('/wallet', customer);
  await expect(page.getByText(/^Pending/)).toBeVisible();

  await server.payments.post('/expire-verifications');

  await expect(page.getByText(/^Failed/)).toBeVisible();
});

test('a retry after a lost reply and a restart charges once', async ({
  app,
  page,
  customer,
  server,
  t,
}) => {
  await server.payments.post('/faults', { operation: 'create', kind: 'drop_reply' });
  await app.open('/wallet/top-up', customer);
  await enterCard(page, t, TEST_CARDS.visa);
  await submitTopUp(page, t);
  await expect(page.getByRole('alert')).toContainText('you will not be charged twice');

  await app.open('/wallet/top-up');
  await enterCard(page, t, TEST_CARDS.visa);
  await submitTopUp(page, t);

  await expect(page.getByText('You were charged once')).toBeVisible();
  expect(await listEntryStatuses(customer)).toEqual(['succeeded']);
});

test('a card number reaches neither our server nor storage', async ({
  app,
  page,
  customer,
  server,
  t,
}) => {
  const sentToServer: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(server.urls.api)) sentToServer.push(request.postData() ?? '');
  });
  await app.open('/wallet', customer);
  await page.getByRole('button', { name: 'Top up' }).click();
  await enterCard(page, t, TEST_CARDS.mada, { save: true });

  await submitTopUp(page, t);
  await expect(getAmountText(page, 10_000, true)).toBeVisible();

  const storage = await page.evaluate(() => JSON.stringify(localStorage));
  expect(storage).toContain('lastMethods');
  expect(storage).not.toMatch(/4464 ?0400|tok_|card_[0-9a-f]{24}/);
  expect(sentToServer.join()).not.toMatch(/4464 ?0400/);
});

test('a saved card can be deleted', async ({ app, page, customer }) => {
  await customer.topUpWallet(10_000, { save: true });
  await app.open('/account/cards', customer);

  await page.getByRole('button', { name: `Delete ${MADA_LABEL}` }).click();
  await page.getByRole('button', { name: 'Delete card' }).click();

  await expect(page.getByText('No saved cards')).toBeVisible();
});
