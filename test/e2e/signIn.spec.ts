import { describeInBothLanguages, expect, test } from './support/fixtures';
import { CUSTOMER_NAMES } from './support/sampleData';
import { generatePhoneNumber } from './support/Server';
import {
  completeProfile,
  openProviderPage,
  signInByPhone,
  signInWithProvider,
  verifyPhone,
} from './support/signIn';

test('Apple sign-in leads through profile setup into the app', async ({ app, page, t }) => {
  await app.open('/');

  await signInWithProvider(page, t, 'Apple');
  await completeProfile(page, t, 'Noura');

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a Google user adds a verified phone', async ({ app, page, server, t }) => {
  await app.open('/');
  await signInWithProvider(page, t, 'Google');
  await completeProfile(page, t, 'Noura');
  await page.getByRole('tab', { name: 'Account' }).click();
  const phone = generatePhoneNumber();

  await page.getByRole('button', { name: 'Add your number' }).click();
  await verifyPhone(page, t, server, phone);

  await expect(page.getByRole('button', { name: 'Edit name' })).toBeVisible();
  await expect(page.getByText(new RegExp(`^.\\+966.+${phone.slice(-4)}`))).toBeVisible();
});

test("cancelling on the provider's page is not an error", async ({ app, page, t }) => {
  await app.open('/');
  const providerPage = await openProviderPage(page, t, 'Google');

  await providerPage.getByRole('button', { name: 'Cancel' }).click({ noWaitAfter: true });

  await expect.poll(() => providerPage.isClosed()).toBe(true);
  await expect(page.getByRole('button', { name: 'Continue with Google' })).toBeEnabled();
  await expect(page.getByRole('alert')).toHaveCount(0);
});
