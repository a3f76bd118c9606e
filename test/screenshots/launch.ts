import { CORS_HEADERS, holdRequests } from './support/requests';
import { describeInBothLanguages, expect, test } from './support/scenario';

describeInBothLanguages(() => {
  test('profile that does not load', async ({ app, page, customer, server, t, capture }) => {
    const startFailing = await holdRequests(page, `${server.urls.api}/me`);
    await app.open('/', customer);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await capture('loading');

    startFailing();
    await expect(page.getByText(t('common.errors.title'))).toBeVisible();
    await capture('error');
  });

  test('response that crashes a screen', async ({ app, page, customer, server, t, capture }) => {
    await page.route(`${server.urls.api}/cards`, (route) =>
      route.fulfill({ json: { items: [null] }, headers: CORS_HEADERS }),
    );
    await app.open('/account/cards', customer);
    await expect(page.getByText(t('common.errors.crashMessage'))).toBeVisible();
    await capture('crash');
  });
});
