import { screen } from '@testing-library/react-native';

import { PAYMENT_ROUTES } from '../payments/support';
import { pressControl } from '../support/controls';
import { failConnection } from '../support/fakeServer';
import { buildOrder } from '../support/orders';
import { QUOTE } from '../support/quotes';
import { advanceTime, getCurrentScreenName, renderScreen } from '../support/renderApp';

const ORDER_ROUTE = 'GET /orders/order-1';

function renderSearching(reply) {
  const routes = { ...PAYMENT_ROUTES, 'POST /quotes': QUOTE, [ORDER_ROUTE]: reply };
  return renderScreen('Searching', { orderId: 'order-1' }, { routes });
}

async function announceVersion(services, version) {
  const event = { orderId: 'order-1', status: 'assigned', previousStatus: 'searching', version };
  await services.socket.receiveEvent('order:status', event);
  await advanceTime(100);
}

test('the countdown follows the server clock', async () => {
  await renderSearching(buildOrder());

  await advanceTime(48_100);

  expect(screen.getByText(/^9:1[23]$/)).toBeOnTheScreen();
});

test('an assignment opens Tracking', async () => {
  const { server, services } = await renderSearching(buildOrder());
  server.setReply(ORDER_ROUTE, buildOrder({ status: 'assigned', version: 2 }));

  await announceVersion(services, 2);

  expect(getCurrentScreenName()).toBe('Tracking');
});

test('an event older than the order is ignored', async () => {
  const { server, services } = await renderSearching(buildOrder({ version: 3 }));

  await announceVersion(services, 2);

  expect(server.getRequests(ORDER_ROUTE)).toHaveLength(1);
});

test('a search after a withdrawal says so', async () => {
  const [start] = buildOrder().timeline;

  await renderSearching(buildOrder({ timeline: [start, { ...start, status: 'assigned' }, start] }));

  expect(screen.getByText(/Your driver can no longer come/)).toBeOnTheScreen();
});

test('Retry after expiry opens Review with the same details and a fresh quote', async () => {
  const order = buildOrder({ status: 'expired', loaderCount: 2, deliveryCode: '0042' });
  const { server } = await renderSearching(order);

  await pressControl('Retry');

  expect(server.getRequests('POST /quotes')[0].body.loaderCount).toBe(2);
  expect(screen.getByRole('switch', { name: /Delivery code/ })).toBeChecked();
});

test('Cancel after expiry returns to Home', async () => {
  await renderSearching(buildOrder({ status: 'expired' }));

  await pressControl('Cancel');

  expect(getCurrentScreenName()).toBe('Home');
});

test('an order that fails to load can be retried', async () => {
  const { server } = await renderSearching(failConnection);
  server.setReply(ORDER_ROUTE, buildOrder());

  await pressControl('Try again');

  expect(screen.getByText('Finding your driver')).toBeOnTheScreen();
});
