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

describeInBothLanguages((language) => {
  test('acceptance 1: a new user signs in by phone and reaches an empty Home', async ({
    app,
    page,
    server,
    t,
  }) => {
    await app.open('/');

    await signInByPhone(page, t, server, generatePhoneNumber());
    await expect(page.getByRole('heading', { name: t('auth.setup.title') })).toBeVisible();
    await completeProfile(page, t, CUSTOMER_NAMES[language]);

    await expect(page.getByTestId('map')).toBeVisible();
    await expect(page.getByText(t('home.welcome.title'))).toBeVisible();
    await expect(page.getByText(t('home.statuses.searching'))).toHaveCount(0);
  });
});

test('acceptance 2: a new user has no orders and an empty wallet', async ({
  app,
  page,
  customer,
}) => {
  await app.open('/', customer);

  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.getByText('No orders yet')).toBeVisible();

  await page.getByRole('tab', { name: 'Wallet' }).click();
  await expect(page.getByText(/^.0\.00.SAR/)).toBeVisible();
});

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
