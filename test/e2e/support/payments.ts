import type { Page } from '@playwright/test';

import type { Translator } from './translations';

/** Selects "New card" and fills its form. */
export async function enterCard(page: Page, t: Translator, number: string, { save = false } = {}) {
  await page.getByRole('radio', { name: t('payments.newCard') }).click();
  await page.getByRole('textbox', { name: t('payments.card.number') }).fill(number);
  await page.getByRole('textbox', { name: t('payments.card.expiry') }).fill('12/45');
  await page.getByRole('textbox', { name: t('payments.card.cvc') }).fill('123');
  if (save) await page.getByRole('switch', { name: t('payments.card.save') }).click();
}

/** Presses the Top up screen's main button. */
export function submitTopUp(page: Page, t: Translator) {
  return page.getByRole('button', { name: new RegExp(`^${t('wallet.topUp.pay')}`) }).click();
}

export function answerThreeDSecure(page: Page, decision: 'Approve' | 'Reject') {
  const bankPage = page.getByTitle('3-D Secure').contentFrame();
  return bankPage.getByRole('button', { name: decision }).click();
}

export function answerApplePaySheet(page: Page, choice: 'Pay' | 'Pay and decline' | 'Cancel') {
  const sheet = page.getByRole('dialog', { name: 'Apple Pay (test)' });
  return sheet.getByRole('button', { name: choice, exact: true }).click();
}
