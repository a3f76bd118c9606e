import { screen } from '@testing-library/react-native';

import { formatAmount } from '@/features/format/amount';

import { fillField, pressControl } from '../support/controls';
import { buildRefusal } from '../support/fakeServer';
import { buildCompletedOrder, buildOrderPage } from '../support/orders';
import { getCurrentScreenName, renderApp, renderScreen } from '../support/renderApp';

const ORDER_PARAMS = { orderId: 'order-1' };
const CANCELLED = { status: 'cancelled', cancelFeeHalalas: 1_500, refundedHalalas: 11_725 };

const renderOrders = (reply) =>
  renderScreen('Tabs', { screen: 'Orders' }, { routes: { 'GET /orders': reply } });

const renderOrderScreen = (name, overrides = {}, routes = {}) =>
  renderScreen(name, ORDER_PARAMS, {
    routes: { 'GET /orders/order-1': buildCompletedOrder(overrides), ...routes },
  });

describe('Orders', () => {
  test('the active order comes before past ones', async () => {
    await renderOrders(
      buildOrderPage([
        buildCompletedOrder({ id: 'order-2', status: 'assigned' }),
        buildCompletedOrder(),
      ]),
    );

    const headings = screen.getAllByRole('heading', { name: /^(Active|Past)$/ });

    expect(headings.map((heading) => heading.props.children)).toEqual(['Active', 'Past']);
  });

  test('the end of the list loads the next page', async () => {
    await renderOrders(({ query }) =>
      query.cursor === 'page-2'
        ? buildOrderPage([buildCompletedOrder({ id: 'order-2', ...CANCELLED })])
        : buildOrderPage([buildCompletedOrder()], 'page-2'),
    );

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('a cancelled order is listed with its fee', async () => {
    await renderOrders(buildOrderPage([buildCompletedOrder(CANCELLED)]));

    expect(screen.getByText(formatAmount(1_500))).toBeOnTheScreen();
  });

  test('a failed refresh keeps the list', async () => {
    const { server, services } = await renderOrders(buildOrderPage([buildCompletedOrder()]));
    server.setReply('GET /orders', buildRefusal(503, 'service_unavailable', 'Unavailable'));

    await services.socket.receiveEvent('order:status', { ...ORDER_PARAMS, version: 8 });

    expect(await screen.findByText('Unavailable')).toBeOnTheScreen();
    expect(screen.getByText('Completed')).toBeOnTheScreen();
  });
});

describe('Order detail', () => {
  test("a cancelled order's receipt shows the refund", async () => {
    await renderOrderScreen('OrderDetail', CANCELLED);

    expect(screen.getByText(formatAmount(11_725))).toBeOnTheScreen();
  });

  test('a refused capture leads to paying another way', async () => {
    await renderOrderScreen('OrderDetail', { status: 'delivered', paymentStatus: 'failed' });

    await pressControl('Pay another way');

    expect(getCurrentScreenName()).toBe('PayOrder');
  });

  test('a rating past its 7 days cannot be edited', async () => {
    await renderOrderScreen('OrderDetail', { rating: { stars: 4, review: null, editable: false } });

    expect(screen.getByRole('img', { name: '4 stars' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Edit rating' })).toBeNull();
  });
});

describe('Rate', () => {
  test('opens at launch for an order that completed while the app was closed', async () => {
    await renderApp({
      routes: { 'GET /orders': buildOrderPage([buildCompletedOrder({ ratingPrompted: false })]) },
    });

    expect(getCurrentScreenName()).toBe('Rate');
  });

  test('does not open a second time', async () => {
    await renderApp({ routes: { 'GET /orders': buildOrderPage([buildCompletedOrder()]) } });

    expect(getCurrentScreenName()).toBe('Home');
  });

  test('needs stars', async () => {
    await renderOrderScreen('Rate');

    expect(screen.getByRole('button', { name: 'Submit rating' })).toBeDisabled();
  });

  test('a failed save keeps the review', async () => {
    const refusal = buildRefusal(503, 'service_unavailable', 'Unavailable');
    await renderOrderScreen('Rate', {}, { 'PUT /orders/order-1/rating': refusal });
    await pressControl('5 stars', 'radio');
    await fillField('Add a review (optional)', 'Careful and quick');

    await pressControl('Submit rating');

    expect(screen.getByText('Unavailable')).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Careful and quick')).toBeOnTheScreen();
  });

  test('asks before discarding a review', async () => {
    await renderOrderScreen('Rate');
    await fillField('Add a review (optional)', 'Careful');

    await pressControl('Skip');

    expect(screen.getByText('Discard what you wrote?')).toBeOnTheScreen();
  });
});

test('a report that is sent again keeps its id', async () => {
  const route = 'POST /orders/order-1/reports';
  const { server } = await renderOrderScreen(
    'ReportProblem',
    {},
    { [route]: buildRefusal(503, 'down') },
  );
  await fillField('What happened?', 'The sofa is torn');

  await pressControl('Send report');
  await pressControl('Send report');

  const [first, second] = server.getRequests(route).map(({ body }) => body.clientReportId);
  expect([typeof first, second]).toEqual(['string', first]);
});

test('a screen that fails to render offers a reload, which recovers', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await renderOrderScreen('OrderDetail', { timeline: null });

  await pressControl('Reload');

  expect(getCurrentScreenName()).toBe('Home');
});
