import { expect, test } from './support/fixtures';
import { signInByPhone } from './support/signIn';

test('sign-out ends the token, and signing in again skips profile setup', async ({
  app,
  page,
  server,
  customer,
  t,
}) => {
  await app.open('/account', customer);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signInByPhone(page, t, server, customer.phone);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(customer.api.get('/me')).rejects.toThrow('invalid_token');
});

test('the language switches live and is saved', async ({ app, page, customer }) => {
  await app.open('/account', customer);

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByRole('heading', { name: 'حسابي' })).toBeVisible();
  await expect.poll(() => customer.api.get('/me')).toMatchObject({ language: 'ar' });
});

test('a refund unblocks deletion, and the number then starts a new account', async ({
  app,
  page,
  server,
  customer,
  t,
}) => {
  await customer.topUpWallet(10_000);
  await app.open('/account', customer);
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByRole('button', { name: 'Refund balance' }).click();
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await signInByPhone(page, t, server, customer.phone);

  await expect(page.getByRole('heading', { name: 'Welcome to Humula' })).toBeVisible();
});
