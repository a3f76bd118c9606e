import { screen } from '@testing-library/react-native';

import { buildPayment, PAYMENT_ROUTES, WALLET } from '../payments/support';
import { pressControl } from '../support/controls';
import { buildOrder } from '../support/orders';
import { renderScreen } from '../support/renderApp';

const PAYMENT_ROUTE = 'POST /payments/authorize';
const UNPAID_ORDER = buildOrder({
  status: 'delivered',
  paymentMethod: 'card',
  paymentStatus: 'failed',
  cardBrand: 'visa',
  cardLast4: '0341',
  cancellation: null,
});

function renderPayOrder(routes) {
  const allRoutes = { ...PAYMENT_ROUTES, 'GET /orders/order-1': UNPAID_ORDER, ...routes };
  return renderScreen('PayOrder', { orderId: 'order-1' }, { routes: allRoutes });
}

test('a funded wallet is sent as the source', async () => {
  const { server } = await renderPayOrder({
    'GET /wallet': { ...WALLET, balanceHalalas: 20_000 },
    [PAYMENT_ROUTE]: { order: UNPAID_ORDER, payment: null },
  });

  await pressControl(/^Pay /);

  expect(server.getRequests(PAYMENT_ROUTE)[0].body).toEqual({
    orderId: 'order-1',
    source: { type: 'wallet' },
  });
});

test('a decline shows the message of the provider', async () => {
  const payment = buildPayment({ status: 'failed', failureMessage: 'The card has expired.' });
  await renderPayOrder({ [PAYMENT_ROUTE]: { order: UNPAID_ORDER, payment } });

  await pressControl(/^Pay /);

  expect(screen.getByText('The card has expired.')).toBeOnTheScreen();
});

test('no second payment can start while a hold is being captured', async () => {
  await renderPayOrder({ 'GET /orders/order-1': { ...UNPAID_ORDER, paymentStatus: 'held' } });

  expect(screen.getByRole('button', { name: /^Pay / })).toBeDisabled();
});
