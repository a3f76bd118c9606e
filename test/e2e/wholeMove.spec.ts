import type { Page } from '@playwright/test';

import { formatAmount } from '@/features/format/amount';

import { describeInBothLanguages, expect, test } from './support/fixtures';
import { enterCard, submitTopUp } from './support/payments';
import { getButton } from './support/places';
import {
  chooseStops,
  continueToReview,
  getConfirmButton,
  getSearchingHeading,
} from './support/review';
import { CUSTOMER_NAMES, TEST_CARDS } from './support/sampleData';
import { generatePhoneNumber } from './support/Server';
import { completeProfile, signInByPhone } from './support/signIn';

const TOP_UP_HALALAS = 20_000;
const VAN_TOTAL_HALALAS = 13_225;

/** The screens beneath the top one stay in the page, hidden. */
const getVisibleText = (page: Page, text: string) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

describeInBothLanguages((language) => {
  test('a new customer books, pays for and tracks a move', async ({
    app,
    page,
    server,
    drivers,
    t,
  }) => {
    const openTab = (name: 'Home' | 'Orders' | 'Wallet') =>
      page.getByRole('tab', { name: t(`common.tabs.${name}`) }).click();

    await test.step('sign in and set up the profile', async () => {
      await app.open('/');
      await signInByPhone(page, t, server, generatePhoneNumber());
      await completeProfile(page, t, CUSTOMER_NAMES[language]);
      await expect(page.getByRole('tab')).toHaveCount(4);
    });

    await test.step('top up the wallet', async () => {
      await openTab('Wallet');
      await page.getByRole('button', { name: t('wallet.topUp.title') }).click();
      await page.getByRole('textbox', { name: t('wallet.topUp.amount') }).fill('200');
      await enterCard(page, t, TEST_CARDS.mada);
      await submitTopUp(page, t);
      await expect(page).toHaveURL(/\/wallet$/);
      await expect(getVisibleText(page, formatAmount(TOP_UP_HALALAS))).toBeVisible();
    });

    await test.step('choose the stops and one of three vehicles', async () => {
      await openTab('Home');
      await chooseStops(page, t, language);
      await expect(page.getByRole('radio')).toContainText(
        [10_005, VAN_TOTAL_HALALAS, 25_760].map((total) => formatAmount(total)),
      );
      await continueToReview(page, t);
    });

    const orderId = await test.step('confirm from the wallet', async () => {
      await page.getByRole('radio', { name: t('common.tabs.Wallet') }).click();
      await getConfirmButton(page, t).click();
      await expect(getSearchingHeading(page, t)).toBeVisible();
      await expect(page).toHaveURL(/\/orders\/[\w-]+\/search$/);
      return page.url().split('/').at(-2) ?? '';
    });

    await test.step('follow the driver to the pickup', async () => {
      const driver = await drivers.acceptOrder(orderId);
      await expect(getVisibleText(page, driver.fullName)).toBeVisible();
      const marker = page.getByTestId('marker-van').filter({ visible: true });
      const estimate = page.getByRole('img', { name: t('tracking.arrives', { duration: '' }) });
      const firstTransform = (await marker.getAttribute('transform')) ?? '';
      const firstEstimate = await estimate.innerText();

      await drivers.driveForward(orderId, 1_500);

      await expect(marker).not.toHaveAttribute('transform', firstTransform);
      await expect(estimate).not.toHaveText(firstEstimate, { useInnerText: true });
    });

    await test.step('follow each status to the delivery', async () => {
      for (const status of ['arrived_pickup', 'loading', 'in_transit'] as const) {
        await drivers.advanceOrder(orderId, status);
        const title = t(`tracking.titles.${status}`);
        await expect(page.getByRole('heading', { name: title })).toBeVisible();
      }
      await drivers.advanceOrder(orderId, 'delivered');
      await getButton(page, t('rating.skip')).click();
    });

    await test.step('find the completed order and the remaining balance', async () => {
      await getButton(page, t('common.back')).click();
      await openTab('Orders');
      await expect(page.getByRole('button', { name: t('history.status.completed') })).toContainText(
        formatAmount(VAN_TOTAL_HALALAS),
      );
      await openTab('Wallet');
      const balance = formatAmount(TOP_UP_HALALAS - VAN_TOTAL_HALALAS);
      await expect(getVisibleText(page, balance)).toBeVisible();
    });
  });
});
