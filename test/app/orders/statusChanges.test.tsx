import { screen } from '@testing-library/react-native';

import { PAYMENT_ROUTES } from '../payments/support';
import { pressControl } from '../support/controls';
import { delayReply, failConnection, withholdReply } from '../support/fakeServer';
import {
  buildAssignedOrder,
  buildCompletedOrder,
  buildOrder,
  buildOrderRoutes,
  publishOrder,
} from '../support/orders';
import {
  advanceTime,
  changeAppState,
  getCurrentScreenName,
  renderApp,
  renderScreen,
} from '../support/renderApp';

const ORDER_PARAMS = { orderId: 'order-1' };
const UNRATED_ORDER = buildCompletedOrder({ ratingPrompted: false });

function renderWithOrder(name, order = buildAssignedOrder(), routes = {}) {
  const allRoutes = { ...PAYMENT_ROUTES, ...buildOrderRoutes(order), ...routes };
  return renderScreen(name, ORDER_PARAMS, { routes: allRoutes });
}

describe('when the order completes', () => {
  test('Rate opens over Tracking', async () => {
    const app = await renderWithOrder('Tracking');

    await publishOrder(app, UNRATED_ORDER);

    expect(getCurrentScreenName()).toBe('Rate');
  });

  test.each(['Chat', 'TopUp'])('Rate does not interrupt %s', async (name) => {
    const app = await renderWithOrder(name);

    await publishOrder(app, UNRATED_ORDER);

    expect(getCurrentScreenName()).toBe(name);
  });

  test('Rate opens after the customer leaves a form', async () => {
    const app = await renderWithOrder('TopUp');
    await publishOrder(app, UNRATED_ORDER);

    await pressControl('Back');

    expect(getCurrentScreenName()).toBe('Rate');
  });

  test('a skipped Rate stays closed although the server did not record the prompt', async () => {
    await renderApp({ routes: buildOrderRoutes(UNRATED_ORDER) });

    await pressControl('Skip');

    expect(getCurrentScreenName()).toBe('Home');
  });

  test('Rate does not open unseen in the background', async () => {
    const app = await renderWithOrder('OrderDetail');
    await changeAppState('background');

    await publishOrder(app, UNRATED_ORDER);

    expect(getCurrentScreenName()).toBe('OrderDetail');
  });

  test('a press on its notification leaves Rate open', async () => {
    const app = await renderWithOrder('OrderDetail');
    await publishOrder(app, UNRATED_ORDER);

    await app.services.notifications.press({ screen: 'OrderDetail', ...ORDER_PARAMS });

    expect(getCurrentScreenName()).toBe('Rate');
  });
});

test('Tracking offers Retry if a new search expired while the app was away', async () => {
  const app = await renderWithOrder('Tracking');

  await publishOrder(app, buildOrder({ status: 'expired', version: 4 }));

  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test("a status change is a toast on the order's Help screen", async () => {
  const app = await renderWithOrder('Help');

  await publishOrder(app, buildAssignedOrder({ status: 'arrived_pickup', version: 3 }));

  expect(screen.getByText('Your driver is here')).toBeOnTheScreen();
});

test('a slow request to another endpoint does not delay a status change', async () => {
  const app = await renderWithOrder('Searching', buildOrder(), {
    'GET /saved-places': withholdReply,
  });

  await publishOrder(app, buildAssignedOrder());

  expect(getCurrentScreenName()).toBe('Tracking');
});

test('a status change during a request for the order is not lost', async () => {
  const app = await renderWithOrder('Searching', buildOrder(), {
    'GET /orders/order-1': delayReply(buildOrder(), 1_000),
  });
  await publishOrder(app, buildAssignedOrder());

  await advanceTime(1_000);
  await advanceTime(100);

  expect(getCurrentScreenName()).toBe('Tracking');
});

describe('after a launch without a network', () => {
  async function relaunchOffline(name, order) {
    await renderApp({ routes: buildOrderRoutes(order) });
    await advanceTime(100);
    screen.unmount();
    const routes = ['GET /me', ...Object.keys(buildOrderRoutes(order))];
    await renderScreen(name, ORDER_PARAMS, {
      routes: Object.fromEntries(routes.map((route) => [route, failConnection])),
    });
  }

  test.each([
    ['Searching', buildOrder(), 'Finding your driver'],
    ['Tracking', buildAssignedOrder(), 'Khalid Al-Harbi'],
    ['OrderDetail', buildAssignedOrder({ status: 'delivered' }), 'Khalid Al-Harbi'],
  ])('%s shows the active order', async (name, order, text) => {
    await relaunchOffline(name, order);

    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});
