import { signInNewUser } from '../e2e/support/Customer';
import { TEST_CARDS } from '../e2e/support/sampleData';
import { generatePhoneNumber } from '../e2e/support/Server';
import { requestCode } from '../e2e/support/signIn';
import { holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

const LONGEST_NAMES = {
  ar: 'عبدالرحمن بن عبدالعزيز بن محمد بن عبدالله آل الشيخ المطيري',
  en: 'Abdulrahman bin Abdulaziz bin Mohammed bin Abdullah Al-Mutairi',
};

describeInBothLanguages((language) => {
  test('sign-in', async ({ app, page, server, clock, t, capture }) => {
    await app.open('/');
    await expect(page.getByText(t('auth.headline'))).toBeVisible();
    await capture('sign-in');

    await page.route(`${server.urls.api}/auth/client*`, (route) => route.fulfill({ status: 502 }));
    await page.getByRole('button', { name: t('auth.continueWithApple') }).click();
    await expect(page.getByRole('alert')).toBeVisible();
    await capture('sign-in-error', page.getByRole('alert'));

    await page.getByRole('button', { name: t('auth.continueWithPhone') }).click();
    await expect(page.getByRole('textbox', { name: t('auth.phone.label') })).toBeVisible();
    await capture('phone');

    await page.getByRole('textbox', { name: t('auth.phone.label') }).fill('011 234');
    await page.getByRole('button', { name: t('auth.phone.submit') }).click();
    await capture('phone-invalid');

    const phone = generatePhoneNumber();
    await requestCode(page, t, phone);
    const { code } = await server.readLatestSms(phone);
    await page.keyboard.type(code.startsWith('123') ? '321' : '123');
    await capture('code');

    await page.keyboard.type('456');
    await expect(page.getByRole('alert')).toBeVisible();
    await clock.advanceSeconds(60);
    await expect(page.getByRole('button', { name: t('auth.code.resend') })).toBeVisible();
    await capture('code-wrong');
  });

  test('phone and code while busy', async ({ app, page, server, t, capture }) => {
    await app.open('/');
    await page.getByRole('button', { name: t('auth.continueWithPhone') }).click();
    const phone = generatePhoneNumber();
    const startFailing = await holdRequests(page, `${server.urls.api}/auth/phone/start`);
    const submitButton = page.getByRole('button', { name: t('auth.phone.submit') });
    await page.getByRole('textbox', { name: t('auth.phone.label') }).fill(phone);
    await submitButton.click();
    await expect(submitButton).toBeDisabled();
    await capture('phone-busy');

    startFailing();
    await expect(submitButton).toBeEnabled();
    await page.unroute(`${server.urls.api}/auth/phone/start`);
    await requestCode(page, t, phone);
    await holdRequests(page, `${server.urls.api}/auth/phone/verify`);
    await page.keyboard.type('123456');
    await expect(page.getByText(t('auth.code.verifying'))).toBeVisible();
    await capture('code-busy');
  });

  test('profile setup', async ({ app, page, server, t, capture }) => {
    await app.open('/', await signInNewUser(server));
    await expect(page.getByText(t('auth.setup.title'))).toBeVisible();
    await capture('profile-setup');
  });

  test('account', async ({ app, page, customer, t, capture }) => {
    await app.open('/account', customer);
    await expect(page.getByText(t('payments.savedCards.title'))).toBeVisible();
    await capture('account');

    await page.getByRole('button', { name: t('account.name.edit') }).click();
    await expect(page.getByLabel(t('account.name.label'))).toBeVisible();
    await capture('edit-name');
    await page.getByRole('button', { name: t('common.close') }).click();

    await page.getByRole('button', { name: t('account.language') }).click();
    await expect(page.getByRole('radiogroup')).toBeVisible();
    await capture('language');
    await page.getByRole('button', { name: t('common.close') }).click();

    await page.getByRole('button', { name: t('account.signOut') }).click();
    await expect(page.getByText(t('account.signOutTitle'))).toBeVisible();
    await capture('sign-out');
  });

  test('account offline', async ({ app, page, customer, t, capture }) => {
    await app.open('/account', customer);
    await expect(page.getByText(t('payments.savedCards.title'))).toBeVisible();
    await app.goOffline();
    await expect(page.getByText(t('common.offlineBanner'))).toBeVisible();
    await capture('account-offline');
  });

  test('notifications denied', async ({ app, page, customer, t, capture }) => {
    await app.open('/account', customer);
    await page.getByRole('switch').click();
    await capture('notifications-denied', page.getByText(t('account.notifications.denied')));
  });

  test('account without a phone', async ({ app, page, server, customer, t, capture }) => {
    const profile = await customer.api.get<object>('/me');
    const json = { ...profile, phone: null, fullName: LONGEST_NAMES[language] };
    await page.route(`${server.urls.api}/me`, (route) => route.fulfill({ json }));
    await app.open('/account', customer);
    await expect(page.getByText(t('account.addPhone.title'))).toBeVisible();
    await capture('account-without-phone');

    await page.getByText(t('account.addPhone.title')).click();
    await expect(page.getByRole('textbox', { name: t('auth.phone.label') })).toBeVisible();
    await capture('add-phone');
  });

  test('deletion', async ({ app, page, customer, t, capture }) => {
    await app.open('/account', customer);
    await page.getByRole('button', { name: t('account.deletion.title') }).click();
    await expect(page.getByRole('button', { name: t('account.deletion.start') })).toBeEnabled();
    await capture('deletion');

    await page.getByRole('button', { name: t('account.deletion.start') }).click();
    await expect(page.getByText(t('account.deletion.confirmTitle'))).toBeVisible();
    await capture('deletion-confirmation');
    await page.getByRole('button', { name: t('account.deletion.keep') }).click();

    await customer.createOrder();
    await customer.topUpWallet(10_000);
    await customer.topUpWallet(5_000, { cardNumber: TEST_CARDS.threeDSecure });
    await expect(page.getByText(t('account.deletion.pendingPaymentHint'))).toBeVisible();
    await capture('deletion-blocked');
  });
});
