import { expect, type Page } from '@playwright/test';

import type { Language } from '@/store/api/generated';

import { findSearchResult, getButton, openDropoffPicker } from './places';
import type { Translator } from './translations';

const DROPOFF_NAMES: Record<Language, string> = { ar: 'حي العقيق', en: 'Al Aqiq' };

export const getConfirmButton = (page: Page, t: Translator) =>
  page.getByRole('button', { name: t('review.confirm', { amount: '' }).trim() });

export const getSearchingHeading = (page: Page, t: Translator) =>
  page.getByRole('heading', { name: t('searching.title') });

/** From Home, chooses Al Olaya and Al Aqiq. */
export async function chooseStops(page: Page, t: Translator, language: Language = 'en') {
  const name = DROPOFF_NAMES[language];
  await openDropoffPicker(page, t);
  await (await findSearchResult(page, t, name, name)).click();
  await getButton(page, t('common.continue')).click();
}

/** From Vehicle choice, continues with the van. */
export async function continueToReview(page: Page, t: Translator) {
  await getButton(page, t('vehicles.continueWith.van')).click();
  await expect(page.getByRole('radio', { name: t('payments.newCard') })).toBeVisible();
}

/** From Home, opens Review for a van that costs 132.25 SAR. */
export async function openReview(page: Page, t: Translator, language: Language = 'en') {
  await chooseStops(page, t, language);
  await continueToReview(page, t);
}
