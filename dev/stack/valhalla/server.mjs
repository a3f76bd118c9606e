// Serves the Valhalla engine with the HTTP API of `valhalla_service`.
// `PUT /faults {delaySeconds, failing}` makes it slow or fail; `{}` restores it.

import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { setTimeout } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { Actor } from '@valhallajs/valhallajs';

import { prepareTiles } from './tiles.mjs';

// Longer than the client's 5 s, so that it never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 60_000;

const ACTOR_METHODS_BY_PATH = new Map([
  ['/route', 'route'],
  ['/sources_to_targets', 'matrix'],
  ['/locate', 'locate'],
  ['/status', 'status'],
]);

const { values: options } = parseArgs({
  options: {
    host: { type: 'string' },
    port: { type: 'string' },
    extract: { type: 'string' },
    cache: { type: 'string' },
  },
});

// The binding runs each call on libuv's thread pool, with one engine per thread.
const actor = new Actor(await prepareTiles(options.extract, options.cache));
let faults = {};

async function handleRequest(request) {
  const url = new URL(request.url, 'http://valhalla');
  const body = (await text(request)) || url.searchParams.get('json') || '{}';
  if (request.method === 'PUT' && url.pathname === '/faults') {
    faults = JSON.parse(body);
    return { statusCode: 200, payload: faults };
  }
  if (faults.delaySeconds) await setTimeout(faults.delaySeconds * 1000);
  if (faults.failing) return buildError(503, 102, 'The service is shutting down');

  const method = ACTOR_METHODS_BY_PATH.get(url.pathname);
  if (!method) return buildError(404, 106, `Try any of: ${[...ACTOR_METHODS_BY_PATH.keys()]}`);
  return { statusCode: 200, payload: await actor[method](body) };
}

/** The engine's errors carry both codes; 199 is Valhalla's code for any other exception. */
function convertException(error) {
  return buildError(error.httpCode ?? 400, error.code ?? 199, error.message);
}

function buildError(statusCode, errorCode, message) {
  return {
    statusCode,
    payload: { error_code: errorCode, error: message, status_code: statusCode },
  };
}

createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, async (request, response) => {
  const { statusCode, payload } = await handleRequest(request).catch(convertException);
  response.writeHead(statusCode, { 'Content-Type': 'application/json;charset=utf-8' });
  response.end(JSON.stringify(payload));
}).listen(Number(options.port), options.host);
