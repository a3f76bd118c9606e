import { screen } from '@testing-library/react-native';

import { RIYADH_CENTER } from '@/features/map/coordinates';

import { DENIED_LOCATION, PLACE_ROUTES, SAVED_HOME } from '../places/fixtures';
import { pressControl } from '../support/controls';
import { buildRefusal, withholdReply } from '../support/fakeServer';
import { buildAssignedOrder, buildCompletedOrder } from '../support/orders';
import { advanceTime, getCurrentScreenName, renderApp } from '../support/renderApp';

const ORDER = buildCompletedOrder();
const ASSIGNED_ORDER = buildAssignedOrder();

async function renderHome({
  orders = [],
  activeOrder = null,
  places = [],
  routes = {},
  services = {},
} = {}) {
  const app = await renderApp({
    routes: {
      ...PLACE_ROUTES,
      'GET /orders': { items: orders, nextCursor: null },
      'GET /orders/active': { order: activeOrder },
      'GET /saved-places': { items: places },
      ...routes,
    },
    services,
  });
  await advanceTime(50);
  await advanceTime(50);
  return app;
}

test('with location denied the map shows Riyadh and no marker', async () => {
  await renderHome({ services: { location: DENIED_LOCATION } });

  expect(screen.getByTestId('map').props.focus).toEqual([RIYADH_CENTER]);
  expect(screen.queryByTestId('marker-customer')).toBeNull();
});

test('a refused location permission is not requested again by itself', async () => {
  const location = { ...DENIED_LOCATION, requestPermission: jest.fn() };

  await renderHome({ services: { location } });

  expect(location.requestPermission).not.toHaveBeenCalled();
});

test('the active order card names the driver and the arrival time', async () => {
  const estimate = { destination: 'pickup', durationSeconds: 360, estimated: false };

  await renderHome({
    activeOrder: ASSIGNED_ORDER,
    routes: { 'GET /orders/order-1/tracking': { estimate } },
  });

  expect(screen.getByText('Khalid is on the way')).toBeOnTheScreen();
  expect(screen.getByText('Arrives in 6 min')).toBeOnTheScreen();
});

test('an unpaid order asks for another payment', async () => {
  await renderHome({ activeOrder: { ...ORDER, status: 'delivered', paymentStatus: 'failed' } });

  expect(screen.getByRole('button', { name: 'Pay another way' })).toBeOnTheScreen();
});

test('Book again is not offered during an active order', async () => {
  await renderHome({ activeOrder: ASSIGNED_ORDER, orders: [ASSIGNED_ORDER, ORDER] });

  expect(screen.queryByRole('button', { name: 'Book again' })).toBeNull();
});

test('recent places omit repeats and saved places', async () => {
  await renderHome({ orders: [ORDER, ORDER], places: [SAVED_HOME] });

  expect(screen.getAllByRole('button', { name: /, Riyadh/ })).toHaveLength(1);
});

test('a saved place becomes the pickup', async () => {
  await renderHome({ places: [SAVED_HOME] });

  await pressControl('Home');
  await pressControl('Choose on the map');

  expect(screen.getByRole('button', { name: 'From Al Olaya, Riyadh' })).toBeOnTheScreen();
});

test('the chip of an unset place opens its form', async () => {
  await renderHome();

  await pressControl('Work');

  expect(getCurrentScreenName()).toBe('SavePlace');
});

test('the Home and Work chips wait for the saved places', async () => {
  await renderHome({ routes: { 'GET /saved-places': withholdReply } });

  expect(screen.getByRole('button', { name: 'Work' })).toBeDisabled();
});

test('a failed load can be retried', async () => {
  const { server } = await renderHome({
    routes: { 'GET /orders/active': buildRefusal(503, 'busy') },
  });
  server.setReply('GET /orders/active', { order: ASSIGNED_ORDER });

  await pressControl('Try again');

  expect(screen.getByText('Khalid is on the way')).toBeOnTheScreen();
});

test('a cold start renders from the cache before any reply', async () => {
  const warehouse = { ...SAVED_HOME, kind: 'other', name: 'Warehouse' };
  await renderHome({ activeOrder: ASSIGNED_ORDER, orders: [ORDER], places: [warehouse] });
  screen.unmount();
  const paths = ['/me', '/orders', '/orders/active', '/saved-places'];

  await renderApp({
    routes: Object.fromEntries(paths.map((path) => [`GET ${path}`, withholdReply])),
  });

  for (const text of [/, Noura$/, 'Khalid is on the way', 'Warehouse', 'Al Aqiq, Riyadh']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});
