import type { Page } from '@playwright/test';

type UrlPattern = Parameters<Page['route']>[0];

export const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

export async function failRequests(page: Page, url: UrlPattern): Promise<void> {
  await page.route(url, (route) => route.fulfill({ status: 502, headers: CORS_HEADERS }));
}

/** Leaves the requests unanswered until the returned function is called, then fails them. */
export async function holdRequests(page: Page, url: UrlPattern): Promise<() => void> {
  let startFailing = () => {};
  const failure = new Promise<void>((resolve) => (startFailing = resolve));
  await page.route(url, async (route) => {
    await failure;
    await route.fulfill({ status: 502, headers: CORS_HEADERS });
  });
  return startFailing;
}
