import { screen } from '@testing-library/react-native';

import { buildPayment, PAYMENT_ROUTES, WALLET } from '../payments/support';
import { pressControl } from '../support/controls';
import { delayReply, withholdReply } from '../support/fakeServer';
import { buildCompletedOrder, buildOrder, publishOrder } from '../support/orders';
import { advanceTime, renderScreen, settleRequests } from '../support/renderApp';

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

test('a payment reply that arrives after the completion does not undo it', async () => {
  const heldOrder = { ...UNPAID_ORDER, paymentStatus: 'held' };
  const payment = buildPayment({ status: 'authorized' });
  const app = await renderPayOrder({
    [PAYMENT_ROUTE]: delayReply({ order: heldOrder, payment }, 1_000),
  });
  await pressControl(/^Pay /);
  await publishOrder(app, buildCompletedOrder());
  app.server.setReply('GET /orders/order-1', withholdReply);

  await advanceTime(1_000);
  await settleRequests();

  expect(screen.getByText('Completed')).toBeOnTheScreen();
});
