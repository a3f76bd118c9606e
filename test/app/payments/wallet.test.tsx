import { screen } from '@testing-library/react-native';

import { formatAmount } from '@/features/format/amount';

import { pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { advanceTime, renderScreen } from '../support/renderApp';
import { PAYMENT_ROUTES, WALLET } from './support';

const LIST = 'GET /wallet/transactions';
const FAILURE = buildRefusal(500, 'internal_error');

const buildEntry = (overrides = {}) => ({
  id: 'entry-1',
  type: 'topup',
  status: 'succeeded',
  amountHalalas: 10_000,
  orderId: null,
  vehicleCode: null,
  createdAt: '2020-01-03T10:00:00Z',
  sourceType: null,
  cardBrand: null,
  cardLast4: null,
  failureMessage: null,
  ...overrides,
});
const buildPage = (entry, nextCursor = null) => ({ items: [buildEntry(entry)], nextCursor });

async function openWallet(routes = {}) {
  const options = { routes: { ...PAYMENT_ROUTES, ...routes } };
  const app = await renderScreen('Tabs', { screen: 'Wallet' }, options);
  await advanceTime(100);
  return app;
}

async function receiveUpdate(services) {
  await services.socket.receiveEvent('wallet:updated', { transactionId: 'entry-1' });
  await advanceTime(100);
}

test.each([
  ['Top-up', {}],
  ['Van move', { type: 'payment', amountHalalas: -13_225, orderId: 'order-1', vehicleCode: 'van' }],
  ['Refund', { type: 'refund', orderId: 'order-1' }],
  ['Balance refund', { type: 'refund', amountHalalas: -10_000 }],
  ['Returned to wallet', { type: 'refund' }],
])('an entry is titled %s', async (expectedTitle, entry) => {
  await openWallet({ [LIST]: buildPage(entry) });

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
});

test('a confirmed top-up updates the balance and its entry', async () => {
  const { server, services } = await openWallet({ [LIST]: buildPage({ status: 'pending' }) });
  expect(screen.getByText('Pending · 3 Jan 2020')).toBeOnTheScreen();
  server.setReply('GET /wallet', { ...WALLET, balanceHalalas: 12_000 });
  server.setReply(LIST, buildPage({}));

  await receiveUpdate(services);

  expect(screen.getByText(formatAmount(12_000))).toBeOnTheScreen();
  expect(screen.queryByText(/Pending/)).toBeNull();
});

test('the end of the list loads the next page', async () => {
  const olderPage = buildPage({ id: 'entry-2', amountHalalas: 7_700 });

  await openWallet({ [LIST]: ({ query }) => (query.cursor ? olderPage : buildPage({}, 'next')) });

  expect(await screen.findByText(formatAmount(7_700, { signed: true }))).toBeOnTheScreen();
});

test('a failed refresh keeps the last balance', async () => {
  const { server, services } = await openWallet();
  server.setReply('GET /wallet', FAILURE);

  await receiveUpdate(services);

  expect(screen.getByText(formatAmount(2_000))).toBeOnTheScreen();
  expect(screen.getByText('Your balance may be out of date.')).toBeOnTheScreen();
});

test('a wallet that did not load can be retried', async () => {
  const { server } = await openWallet({ 'GET /wallet': FAILURE });
  server.setReply('GET /wallet', WALLET);

  await pressControl('Try again');

  expect(screen.getByText(formatAmount(2_000))).toBeOnTheScreen();
});

test('top-up is disabled while offline', async () => {
  const { services } = await openWallet();

  await services.network.setConnected(false);

  expect(screen.getByRole('button', { name: 'Top up' })).toBeDisabled();
});
