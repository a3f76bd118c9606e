import { expect, type Page } from '@playwright/test';

import type { Server } from './Server';
import type { Translator } from './translations';

/** Sends a code from the open phone form, and waits for the code screen. */
export async function requestCode(page: Page, t: Translator, phone: string): Promise<void> {
  await page.getByRole('textbox', { name: t('auth.phone.label') }).fill(phone);
  await page.getByRole('button', { name: t('auth.phone.submit') }).click();
  await expect(page.getByRole('textbox', { name: t('auth.code.label') })).toBeFocused();
}

export async function verifyPhone(page: Page, t: Translator, server: Server, phone: string) {
  await requestCode(page, t, phone);
  await page.keyboard.type((await server.readLatestSms(phone)).code);
}

export async function signInByPhone(page: Page, t: Translator, server: Server, phone: string) {
  await page.getByRole('button', { name: t('auth.continueWithPhone') }).click();
  await verifyPhone(page, t, server, phone);
}

/** Returns the page of the OpenID stand-in. */
export async function openProviderPage(page: Page, t: Translator, provider: 'Apple' | 'Google') {
  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: t(`auth.continueWith${provider}`) }).click();
  return popup;
}

export async function signInWithProvider(page: Page, t: Translator, provider: 'Apple' | 'Google') {
  const providerPage = await openProviderPage(page, t, provider);
  await providerPage.getByLabel('Account').fill(crypto.randomUUID());
  await providerPage.getByLabel('Account').press('Enter', { noWaitAfter: true });
}

export async function completeProfile(page: Page, t: Translator, fullName: string) {
  await page.getByLabel(t('account.name.label')).fill(fullName);
  await page.getByRole('button', { name: t('auth.setup.submit') }).click();
  await expect(page.getByRole('tab', { name: t('common.tabs.Account') })).toBeVisible();
}
