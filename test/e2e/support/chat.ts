import type { Page } from '@playwright/test';

import type { Translator } from './translations';

export const getMessageField = (page: Page, t: Translator) =>
  page.getByRole('textbox', { name: t('chat.message') });

export const getBubble = (page: Page, body: string) =>
  page.getByRole('article').filter({ hasText: body });

export async function sendMessage(page: Page, t: Translator, body: string): Promise<void> {
  await getMessageField(page, t).fill(body);
  await page.getByRole('button', { name: t('chat.send'), exact: true }).click();
}

export async function queueMessage(page: Page, t: Translator, body: string): Promise<void> {
  await getMessageField(page, t).fill(body);
  await page.getByRole('button', { name: t('chat.sendWhenOnline') }).click();
}

/** Resolves once the app's socket is connected: only then does the app report its permission. */
export const waitForSocket = (page: Page) =>
  page.waitForResponse(
    (response) =>
      response.url().endsWith('/me/notification-permission') &&
      response.request().method() === 'PUT',
  );
