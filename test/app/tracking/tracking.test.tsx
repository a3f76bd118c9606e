import { fireEvent, screen } from '@testing-library/react-native';

import { failConnection } from '../support/fakeServer';
import { buildAssignedOrder } from '../support/orders';
import { advanceTime, getCurrentScreenName } from '../support/renderApp';
import { buildPosition, buildTracking, ORDER_PATH, renderTracking } from './support';

const TRACKING_ROUTE = `GET ${ORDER_PATH}/tracking`;

const getMarkerLat = () => screen.getByTestId('marker-van').props.position.lat;
const getFocusKey = () => screen.getByTestId('map').props.focusKey;
const queryDelayNotice = () => screen.queryByText(/Location delayed/);

async function receivePosition({ services }, ...positionArguments) {
  await services.socket.receiveEvent('driver:location', buildPosition(...positionArguments));
  await advanceTime(20);
}

async function changeStatus({ server, services }, status) {
  server.setReply(`GET ${ORDER_PATH}`, buildAssignedOrder({ status, version: 99 }));
  const event = { orderId: 'order-1', status, previousStatus: 'assigned', version: 99 };
  await services.socket.receiveEvent('order:status', event);
  await advanceTime(50);
}

test('the driver card has the name, badge, rating, model and plate in both scripts', async () => {
  await renderTracking();

  for (const text of ['Khalid Al-Harbi', 'Verified', '4.9', 'Toyota Hiace', 'D S R', 'ر س د']) {
    expect(screen.getByText(text)).toBeVisible();
  }
});

test('the marker is halfway to a new position after one second', async () => {
  const app = await renderTracking();

  await receivePosition(app, 80, 2);
  await advanceTime(1_000);

  expect(getMarkerLat()).toBeCloseTo(buildPosition(40, 0).lat, 5);
});

test('the route line drops the part that the driver has passed', async () => {
  const app = await renderTracking();

  await receivePosition(app, 80, 2);

  const [line] = screen.getAllByTestId('route-line');
  expect(line.props.points.map(({ lat }) => lat)).toEqual([buildPosition(80, 0).lat, 24.72]);
});

test.each([
  ['an older position', -2],
  ['a repeated position', 0],
])('%s does not move the marker', async (_, seconds) => {
  const app = await renderTracking();

  await receivePosition(app, 80, seconds);
  await advanceTime(500);

  expect(getMarkerLat()).toBe(24.7);
});

test('a position re-renders neither the map nor the panel', async () => {
  const app = await renderTracking();
  const getProps = () => [screen.getByTestId('map').props, screen.getByText('6').props];
  const [mapProps, badgeProps] = getProps();

  await receivePosition(app, 50, 2);
  await advanceTime(500);

  expect(getProps()[0]).toBe(mapProps);
  expect(getProps()[1]).toBe(badgeProps);
});

test('the estimate refreshes after 30 s', async () => {
  const { server } = await renderTracking();
  server.setReply(TRACKING_ROUTE, buildTracking({ minutes: 5 }));

  await advanceTime(30_000);

  expect(screen.getByLabelText('Arrives in 5 min')).toBeVisible();
});

test.each([
  [90, 6],
  [110, 5],
])('after a move of %i m the estimate is %i min', async (meters, expectedMinutes) => {
  const app = await renderTracking();
  app.server.setReply(TRACKING_ROUTE, buildTracking({ minutes: 5 }));

  await receivePosition(app, meters, 2);
  await advanceTime(50);

  expect(screen.getByLabelText(`Arrives in ${expectedMinutes} min`)).toBeVisible();
});

test('the location counts as delayed 60 s after the last position, also without a network', async () => {
  const app = await renderTracking();
  app.server.setReply(TRACKING_ROUTE, failConnection);
  await advanceTime(10_000);
  await receivePosition(app, 0, 10);

  await advanceTime(59_000);
  expect(queryDelayNotice()).toBeNull();
  await advanceTime(1_100);
  expect(queryDelayNotice()).toBeVisible();
});

test('a position that is already old is delayed at once, until the next one', async () => {
  const app = await renderTracking({ [TRACKING_ROUTE]: buildTracking({ positionAgeSeconds: 70 }) });
  expect(queryDelayNotice()).toBeVisible();

  await receivePosition(app, 0, 70);
  expect(queryDelayNotice()).toBeNull();
});

test('a new estimate leaves the camera where it is', async () => {
  const { server } = await renderTracking();
  const focusKey = getFocusKey();
  const { estimate, ...tracking } = buildTracking();
  server.setReply(TRACKING_ROUTE, { ...tracking, estimate: { ...estimate, polyline: '??_ibE?' } });

  await advanceTime(30_000);

  expect(getFocusKey()).toBe(focusKey);
});

test('after the customer moves the map, only the fit button moves the camera', async () => {
  const app = await renderTracking();
  const focusKey = getFocusKey();
  fireEvent(screen.getByTestId('map'), 'panStart');

  await changeStatus(app, 'in_transit');
  expect(getFocusKey()).toBe(focusKey);

  fireEvent.press(screen.getByRole('button', { name: 'Show the whole route' }));
  expect(getFocusKey()).not.toBe(focusKey);
});

test('the estimate to the pickup disappears on arrival', async () => {
  const app = await renderTracking();

  await changeStatus(app, 'arrived_pickup');

  expect(screen.queryByLabelText(/^Arrives in/)).toBeNull();
});

test('a new search leads to Searching', async () => {
  const app = await renderTracking();

  await changeStatus(app, 'searching');

  expect(getCurrentScreenName()).toBe('Searching');
});
