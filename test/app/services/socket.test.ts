import { REQUEST_TIMEOUT_MS } from '@/constants/network';
import { createSocketService } from '@/services/socket';

const MAX_RECONNECT_DELAY_MS = 10_000;
const HANDSHAKE = { sid: 'engine-1', upgrades: [], pingInterval: 25_000, pingTimeout: 60_000 };

let mockConnections = [];

// The real client runs over a transport that the test drives.
jest.mock('socket.io-client', () => {
  const client = jest.requireActual('socket.io-client');
  class FakeTransport extends jest.requireActual('engine.io-client').Transport {
    sentMessages = [];
    get name() {
      return 'websocket';
    }
    doOpen() {
      mockConnections.push(this);
    }
    doClose() {}
    write(packets) {
      this.sentMessages.push(...packets.map(({ data }) => data));
      this.writable = false;
      void Promise.resolve().then(() => {
        this.writable = true;
        this.emitReserved('drain');
      });
    }
  }
  return { io: (url, options) => client.io(url, { ...options, transports: [FakeTransport] }) };
});

const getConnection = () => mockConnections.at(-1);

/** Delivers a Socket.IO packet, whose first digit is its type. */
async function receivePacket(data) {
  getConnection().onPacket({ type: 'message', data });
  await jest.advanceTimersByTimeAsync(0);
}

async function openTransport() {
  await jest.advanceTimersByTimeAsync(0);
  getConnection().onOpen();
  getConnection().onPacket({ type: 'open', data: JSON.stringify(HANDSHAKE) });
  await jest.advanceTimersByTimeAsync(0);
}

const acceptConnection = () => receivePacket('0{"sid":"socket-1"}');
const refuseConnection = (code) =>
  receivePacket(`4${JSON.stringify({ message: 'Refused', data: { code } })}`);

let socket;

beforeEach(async () => {
  mockConnections = [];
  socket = createSocketService('https://api.example.com');
  socket.connect('token-1', 'ar');
  await openTransport();
});

afterEach(() => socket.disconnect());

test('the token travels in the connect packet', () => {
  expect(getConnection().sentMessages).toEqual(['0{"token":"token-1"}']);
});

test('connecting again uses the new language', async () => {
  await acceptConnection();

  socket.connect('token-1', 'en');
  await openTransport();

  expect(getConnection().opts.extraHeaders).toEqual({ 'Accept-Language': 'en' });
});

test('an event reaches its listener until it unsubscribes', async () => {
  const listener = jest.fn();
  const unsubscribe = socket.onEvent('order:status', listener);
  await acceptConnection();

  await receivePacket('2["order:status",{"version":1}]');
  unsubscribe();
  await receivePacket('2["order:status",{"version":2}]');

  expect(listener.mock.calls).toEqual([[{ version: 1 }]]);
});

test.each([
  ['invalid_token', 1],
  ['rate_limited', 0],
])('a refusal with %s reports the token %i times', async (code, expectedCount) => {
  const listener = jest.fn();
  socket.onTokenRefused(listener);

  await refuseConnection(code);

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

test('a refused connection is retried', async () => {
  await refuseConnection('rate_limited');

  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(mockConnections.length).toBeGreaterThan(1);
});

test('a connection that the server closes is retried', async () => {
  await acceptConnection();
  await receivePacket('1');

  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(mockConnections.length).toBeGreaterThan(1);
});

test('disconnecting cancels a pending retry', async () => {
  jest.spyOn(Math, 'random').mockReturnValueOnce(0.5);
  await refuseConnection('rate_limited');

  socket.disconnect();
  await jest.advanceTimersByTimeAsync(MAX_RECONNECT_DELAY_MS);

  expect(mockConnections).toHaveLength(1);
});

test('a request resolves to its acknowledgement', async () => {
  await acceptConnection();

  const acknowledgement = socket.request('chat:read', {});
  await receivePacket('30[{"ok":true}]');

  expect(await acknowledgement).toEqual({ ok: true });
});

test('a request without an acknowledgement times out', async () => {
  await acceptConnection();

  const outcome = socket.request('chat:read', {}).catch((error) => error);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);

  expect((await outcome).message).toMatch(/timed out/);
});

test('a request is rejected while the socket is disconnected', async () => {
  await expect(socket.request('chat:read', {})).rejects.toThrow('disconnected');
});
