import { screen } from '@testing-library/react-native';

import { formatAmount } from '@/features/format/amount';

import { fillField, pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { addSeconds, buildAssignedOrder, buildOrder } from '../support/orders';
import { advanceTime, getCurrentScreenName, renderScreen } from '../support/renderApp';

const ORDER_ROUTE = 'GET /orders/order-1';
const CANCEL_ROUTE = 'POST /orders/order-1/cancel';
const FEE_BUTTON_NAME = `Cancel and pay ${formatAmount(1_500)}`;

const buildCancellableOrder = (feeHalalas, freeSeconds) =>
  buildAssignedOrder({
    cancellation: { feeHalalas, lateFeeHalalas: 1_500, freeUntil: addSeconds(freeSeconds) },
  });

async function openSheet(order) {
  const routes = { [ORDER_ROUTE]: order, [CANCEL_ROUTE]: buildOrder({ status: 'cancelled' }) };
  const app = await renderScreen('Tracking', { orderId: order.id }, { routes });
  await pressControl('Cancel');
  return app;
}

test('the request has the fee shown and the typed reason', async () => {
  const { server } = await openSheet(buildCancellableOrder(1_500, -180));

  await pressControl('Other', 'radio');
  await fillField('Tell us why', 'The lift is broken');
  await pressControl(FEE_BUTTON_NAME);

  expect(server.getRequests(CANCEL_ROUTE)[0].body).toEqual({
    expectedFeeHalalas: 1_500,
    reason: 'The lift is broken',
  });
});

test('the fee appears when the free period ends with the sheet open', async () => {
  await openSheet(buildCancellableOrder(0, 5));
  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeOnTheScreen();

  await advanceTime(7_000);

  expect(screen.getByRole('button', { name: FEE_BUTTON_NAME })).toBeOnTheScreen();
});

test('a fee that changed on the server needs a second confirmation', async () => {
  const { server } = await openSheet(buildCancellableOrder(0, 5));
  server.setReply(CANCEL_ROUTE, buildRefusal(409, 'cancellation_fee_changed', 'The fee changed.'));
  server.setReply(ORDER_ROUTE, buildCancellableOrder(1_500, -1));

  await pressControl('Cancel order');

  expect(screen.getByText('The fee changed.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: FEE_BUTTON_NAME })).toBeOnTheScreen();
});

test('cancelling is disabled while offline', async () => {
  const { services } = await openSheet(buildCancellableOrder(0, 60));

  await services.network.setConnected(false);

  expect(screen.getByRole('button', { name: 'Cancel order' })).toBeDisabled();
});

test('after the arrival the sheet leads to Help', async () => {
  await openSheet(buildOrder({ status: 'arrived_pickup', cancellation: null }));

  await pressControl('Contact support');

  expect(getCurrentScreenName()).toBe('Help');
});
