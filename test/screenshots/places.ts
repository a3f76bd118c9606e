import { randomUUID } from 'node:crypto';

import {
  DUBAI_COORDINATES,
  findSearchResult,
  getButton,
  getSearchBox,
  openDropoffPicker,
} from '../e2e/support/places';
import { STOPS } from '../e2e/support/sampleData';
import { holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

const SEARCHES = {
  ar: { query: 'الملك ف', name: 'مستشفى الملك فيصل التخصصي', district: 'حي العليا' },
  en: { query: 'king f', name: 'King Faisal Specialist Hospital', district: 'Al Olaya' },
};

describeInBothLanguages((language) => {
  const { pickup, dropoff } = STOPS[language];

  test('picker', async ({ app, page, customer, t, capture }) => {
    await customer.api.put(`/saved-places/${randomUUID()}`, { ...dropoff, kind: 'work' });
    await app.open('/', customer);
    await getButton(page, t('home.whereToPickUp')).click();
    await page.getByRole('textbox', { name: t('places.picker.note') }).fill(pickup.note ?? '');
    await expect(page.getByText(pickup.label)).toBeVisible();
    await capture('pickup');

    await getButton(page, t('common.continue')).click();
    await expect(getButton(page, t('places.search.chooseOnMap'))).toBeVisible();
    await capture('search-start');

    const result = await findSearchResult(
      page,
      t,
      SEARCHES[language].query,
      SEARCHES[language].name,
    );
    await capture('search-results');

    await result.click();
    await expect(getButton(page, t('places.picker.swap'))).toBeVisible();
    await capture('dropoff');
  });

  test('picker refusals', async ({ app, page, customer, t, capture }) => {
    await app.open('/', customer);
    await openDropoffPicker(page, t);
    await getSearchBox(page, t).fill('https://maps.app.goo.gl/AbC123');
    await expect(page.getByText(t('places.search.unresolvedLink'))).toBeVisible();
    await capture('short-link');

    await (await findSearchResult(page, t, DUBAI_COORDINATES, t('places.picker.unnamed'))).click();
    await expect(page.getByText(t('places.picker.outside'))).toBeVisible();
    await capture('outside');

    await (await findSearchResult(page, t, 'Al Olaya', SEARCHES[language].district)).click();
    await expect(page.getByRole('alert')).toContainText('200');
    await capture('too-close');
  });

  test('saved places', async ({ app, page, customer, t, capture }) => {
    const name = language === 'ar' ? 'المستودع' : 'Warehouse';
    await customer.api.put(`/saved-places/${randomUUID()}`, { ...pickup, kind: 'home' });
    await customer.api.put(`/saved-places/${randomUUID()}`, { ...dropoff, kind: 'other', name });
    await app.open('/', customer);
    await getButton(page, t('places.saved.title')).click();
    await expect(page.getByText(t('places.saved.setAddress'))).toBeVisible();
    await capture('saved-places');

    await getButton(page, t('places.saved.deleteNamed', { name })).click();
    await expect(getButton(page, t('common.delete'))).toBeVisible();
    await capture('delete-place');

    await getButton(page, t('common.cancel')).click();
    await getButton(page, t('places.saved.add')).click();
    await getButton(page, t('places.saved.save')).click();
    await expect(page.getByText(t('places.saved.nameRequired'))).toBeVisible();
    await capture('save-place');
  });

  test('picker without results', async ({ app, page, customer, server, t, capture }) => {
    await app.open('/', customer);
    await openDropoffPicker(page, t);
    await getSearchBox(page, t).fill('zzzzqqq');
    await expect(page.getByText(t('places.search.noMatch'))).toBeVisible();
    await capture('search-empty');

    const startFailing = await holdRequests(page, `${server.urls.api}/places/search*`);
    await getSearchBox(page, t).fill(SEARCHES[language].query);
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('search-loading');

    startFailing();
    await expect(getButton(page, t('common.retry'))).toBeVisible();
    await capture('search-error');

    await getButton(page, t('places.search.chooseOnMap')).click();
    await getButton(page, t('places.location.use')).click();
    await expect(page.getByText(t('places.location.denied'))).toBeVisible();
    await capture('location-denied');
  });

  test('saved places that do not load', async ({ app, page, customer, server, t, capture }) => {
    const startFailing = await holdRequests(page, `${server.urls.api}/saved-places`);
    await app.open('/account', customer);
    await getButton(page, t('places.saved.title')).click();
    await expect(page.getByRole('progressbar').first()).toBeVisible();
    await capture('saved-places-loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('saved-places-error');
  });
});
