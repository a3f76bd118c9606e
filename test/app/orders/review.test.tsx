import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';

import { formatAmount } from '@/features/format/amount';

import { buildPayment, MADA_CARD, PAYMENT_ROUTES, WALLET } from '../payments/support';
import { pressControl } from '../support/controls';
import { buildRefusal, delayReply, failConnection, withholdReply } from '../support/fakeServer';
import { buildOrder } from '../support/orders';
import { DROPOFF, PICKUP, QUOTE } from '../support/quotes';
import { advanceTime, getCurrentScreenName, renderScreen } from '../support/renderApp';
import { renderVehicleChoice } from '../vehicles/renderVehicleChoice';

const FUNDED_WALLET = { 'GET /wallet': { ...WALLET, balanceHalalas: 20_000 } };
const PENDING_ORDER = buildOrder({ status: 'pending_payment' });

const getConfirmButton = () => screen.getByRole('button', { name: /^Confirm/ });
const confirmOrder = () => pressControl(/^Confirm/);
const listKeys = (server, route) =>
  server.getRequests(route).map((request) => request.headers.get('Idempotency-Key'));

async function renderReview({ routes, draft } = {}) {
  const app = await renderScreen('Review', undefined, {
    routes: {
      ...PAYMENT_ROUTES,
      'POST /quotes': QUOTE,
      'GET /orders/active': { order: null },
      'POST /orders': buildOrder(),
      'GET /orders/order-1': buildOrder(),
      ...routes,
    },
    stored: { bookingDraft: { pickup: PICKUP, dropoff: DROPOFF, vehicleCode: 'van', ...draft } },
  });
  // The payment methods load after the quote.
  await advanceTime(100);
  return app;
}

async function readStoredPickup() {
  return JSON.parse(JSON.parse(await AsyncStorage.getItem('persist:bookingDraft')).pickup);
}

test('the order has the draft, the delivery code option and the total shown', async () => {
  const draft = { loaderCount: 1, itemCounts: { sofa: 1 }, itemDescription: 'A sofa' };
  const { server } = await renderReview({ routes: FUNDED_WALLET, draft });

  await pressControl(/Delivery code/, 'switch');
  await confirmOrder();

  expect(server.getRequests('POST /orders')[0].body).toEqual({
    ...draft,
    pickup: PICKUP,
    dropoff: DROPOFF,
    vehicleCode: 'van',
    photoIds: [],
    deliveryCodeRequired: true,
    paymentMethod: 'wallet',
    expectedTotalHalalas: 13_225,
  });
});

test('a confirmed order clears the draft and opens Searching', async () => {
  await renderReview({ routes: FUNDED_WALLET });

  await confirmOrder();

  expect(getCurrentScreenName()).toBe('Searching');
  expect(await readStoredPickup()).toBeNull();
});

test('the first booking asks for the notification permission', async () => {
  const { services } = await renderReview({ routes: FUNDED_WALLET });

  await confirmOrder();

  expect(services.notifications.requestPermission).toHaveBeenCalledTimes(1);
});

test('a double tap sends one order', async () => {
  const { server } = await renderReview({ routes: FUNDED_WALLET });
  const button = getConfirmButton();

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(100);

  expect(server.getRequests('POST /orders')).toHaveLength(1);
});

test('a decline stays on Review with the message of the provider', async () => {
  const payment = buildPayment({ status: 'failed', failureMessage: 'The card has expired.' });
  await renderReview({
    routes: {
      'POST /orders': PENDING_ORDER,
      'POST /payments/authorize': { order: PENDING_ORDER, payment },
    },
  });

  await confirmOrder();

  expect(screen.getByText('The card has expired.')).toBeOnTheScreen();
  expect(getCurrentScreenName()).toBe('Review');
});

test('a changed price shows both totals, and the second confirmation has the new one', async () => {
  const details = { route: buildOrder().route, price: QUOTE.vehicles[0] };
  const { server } = await renderReview({
    routes: { ...FUNDED_WALLET, 'POST /orders': buildRefusal(409, 'price_changed', '', details) },
  });

  await confirmOrder();
  expect(
    screen.getByText(`from ${formatAmount(13_225)} to ${formatAmount(10_005)}`, { exact: false }),
  ).toBeOnTheScreen();
  await confirmOrder();

  const totals = server.getRequests('POST /orders').map(({ body }) => body.expectedTotalHalalas);
  expect(totals).toEqual([13_225, 10_005]);
});

test('a retry after a timeout repeats the idempotency key', async () => {
  const { server } = await renderReview({
    routes: { ...FUNDED_WALLET, 'POST /orders': withholdReply },
  });

  await confirmOrder();
  await advanceTime(15_000);
  await confirmOrder();

  const keys = listKeys(server, 'POST /orders');
  expect(keys).toEqual([keys[0], keys[0]]);
});

test('an order whose reply was lost opens Searching when it appears', async () => {
  const { server } = await renderReview({
    routes: { ...FUNDED_WALLET, 'POST /orders': withholdReply },
  });
  await confirmOrder();
  const [idempotencyKey] = listKeys(server, 'POST /orders');
  server.setReply('GET /orders/active', { order: buildOrder({ idempotencyKey }) });

  await advanceTime(15_100);

  expect(getCurrentScreenName()).toBe('Searching');
});

test('a key whose order has since expired books a new order', async () => {
  const replies = [buildOrder({ id: 'order-0', status: 'expired' }), buildOrder()];
  const { server } = await renderReview({
    routes: { ...FUNDED_WALLET, 'POST /orders': () => replies.shift() },
  });

  await confirmOrder();

  expect(new Set(listKeys(server, 'POST /orders')).size).toBe(2);
  expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
});

test('an active order blocks Confirm and is one tap away', async () => {
  await renderReview({ routes: { 'GET /orders/active': { order: buildOrder() } } });
  expect(getConfirmButton()).toBeDisabled();

  await pressControl('View order');

  expect(getCurrentScreenName()).toBe('Searching');
});

test('an order from another phone is reported when the server refuses', async () => {
  const { server } = await renderReview({
    routes: { ...FUNDED_WALLET, 'POST /orders': buildRefusal(409, 'active_order_exists') },
  });
  server.setReply('GET /orders/active', { order: buildOrder() });

  await confirmOrder();

  expect(screen.getByRole('button', { name: 'View order' })).toBeOnTheScreen();
  expect(await readStoredPickup()).toEqual(PICKUP);
});

test('the note beside Confirm names the selected card', async () => {
  await renderReview();

  expect(screen.getByText(/mada.*1010.* held now/)).toBeOnTheScreen();
});

test('Confirm is disabled while there is no price', async () => {
  await renderReview({ routes: { 'POST /quotes': failConnection } });

  expect(getConfirmButton()).toBeDisabled();
});

test('Confirm is disabled while offline', async () => {
  const { services } = await renderReview();

  await services.network.setConnected(false);

  expect(getConfirmButton()).toBeDisabled();
});

test('an estimated route is labelled', async () => {
  await renderReview({ routes: { 'POST /quotes': { ...QUOTE, estimated: true } } });

  expect(screen.getByText(/the distance is estimated/)).toBeOnTheScreen();
});

test('a vehicle that is no longer offered leads to Vehicle choice', async () => {
  await renderReview({ routes: { 'POST /quotes': { ...QUOTE, vehicles: [QUOTE.vehicles[0]] } } });

  await pressControl('Choose another vehicle');

  expect(getCurrentScreenName()).toBe('VehicleChoice');
});

test('an order that succeeds after the customer went back to Vehicle choice leads Home', async () => {
  await renderVehicleChoice({
    routes: {
      ...PAYMENT_ROUTES,
      ...FUNDED_WALLET,
      'POST /orders': delayReply(buildOrder(), 1_000),
    },
  });
  await pressControl(/^Continue/);
  await confirmOrder();
  await pressControl('Back');

  await advanceTime(1_000);

  expect(getCurrentScreenName()).toBe('Home');
});

test('after a top-up, Confirm waits for the new balance and then uses the wallet', async () => {
  const topUpReply = { payment: buildPayment(), repeated: false };
  const { server } = await renderReview({
    routes: { 'GET /cards': { items: [MADA_CARD] }, 'POST /wallet/topup': topUpReply },
  });
  await pressControl('Top up');
  server.setReply('GET /wallet', delayReply(FUNDED_WALLET['GET /wallet'], 2_000));

  await pressControl(/^Pay /);
  expect(getConfirmButton()).toBeDisabled();

  await advanceTime(5_000);
  expect(screen.getByRole('radio', { name: /Wallet/ })).toBeChecked();
});
