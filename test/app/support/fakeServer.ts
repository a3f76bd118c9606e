export const API_URL = 'http://api.test';

export const PROFILE = {
  id: 'customer-1',
  fullName: 'Noura Al-Qahtani',
  phone: '+966501234567',
  language: 'en',
  pushEnabled: true,
};

const NEW_CUSTOMER_ROUTES = {
  'GET /me': PROFILE,
  'GET /orders': { items: [], nextCursor: null },
  'GET /orders/active': { order: null },
  'GET /saved-places': { items: [] },
};

export const buildRefusal = (status, code, message = code, details = undefined) =>
  new Response(JSON.stringify({ code, message, details }), { status });

export const withholdReply = () => new Promise(() => undefined);

export const delayReply = (reply, delayMs) => () =>
  new Promise((resolve) => setTimeout(resolve, delayMs, reply));

export const failConnection = () => Promise.reject(new TypeError('Network request failed'));

/**
 * Answers `fetch` from routes such as `{ 'GET /me': PROFILE }`. A reply is a JSON value, a
 * Response, or a function of the recorded request that returns either.
 */
export function startFakeServer(routes = {}) {
  const replies = { ...NEW_CUSTOMER_ROUTES, ...routes };
  const requests = [];

  globalThis.fetch = async (request) => {
    const url = new URL(request.url);
    const route = `${request.method} ${url.pathname}`;
    const text = await request.text();
    const query = Object.fromEntries(url.searchParams);
    const record = { route, query, headers: request.headers, body: text && JSON.parse(text) };
    requests.push(record);

    const handler = replies[route] ?? buildRefusal(404, 'not_found');
    const reply = await Promise.race([
      typeof handler === 'function' ? handler(record) : handler,
      new Promise((_, reject) => {
        // As on a phone, the error does not say why the request was aborted.
        request.signal.addEventListener('abort', () => reject(new Error('Request canceled')));
      }),
    ]);
    return reply instanceof Response ? reply.clone() : new Response(JSON.stringify(reply));
  };

  return {
    setReply: (route, reply) => void (replies[route] = reply),
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
