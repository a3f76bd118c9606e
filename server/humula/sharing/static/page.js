// Replaces the page's content with the server's latest, until the link ends.

const REFRESH_INTERVAL_MS = 10_000;
const REQUEST_TIMEOUT_MS = 15_000;
const PAGE_STATUSES = [200, 404, 410];

async function fetchContent() {
  const response = await fetch(location.href, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) });
  if (!PAGE_STATUSES.includes(response.status)) {
    throw new Error(`Unexpected status ${response.status}`);
  }
  return new DOMParser().parseFromString(await response.text(), 'text/html').querySelector('main');
}

async function refreshContent() {
  const main = document.querySelector('main');
  const offlineNotice = document.querySelector('#offline');
  try {
    const content = await fetchContent();
    // A screen reader announces every replacement.
    if (!content.isEqualNode(main)) main.replaceChildren(...content.childNodes);
    offlineNotice.hidden = true;
  } catch {
    offlineNotice.hidden = false;
  }
  scheduleRefresh();
}

function scheduleRefresh() {
  if (document.querySelector('[data-live]')) setTimeout(refreshContent, REFRESH_INTERVAL_MS);
}

scheduleRefresh();
