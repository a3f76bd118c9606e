import { encode } from '@mapbox/polyline';

import { buildAssignedOrder, DRIVER } from '../support/orders';
import { renderScreen } from '../support/renderApp';

export const ORDER_PATH = '/orders/order-1';

/** A position `meters` along the route. Its time is years away from the phone's clock. */
export const buildPosition = (meters, seconds) => ({
  driverId: DRIVER.id,
  orderId: 'order-1',
  lat: 24.7 + meters / 111_195,
  lng: 46.7,
  heading: 0,
  recordedAt: new Date(Date.UTC(2001, 0, 1, 0, 0, seconds)).toISOString(),
});

export const buildTracking = ({ minutes = 6, positionAgeSeconds = 0 } = {}) => ({
  position: buildPosition(0, 0),
  positionAgeSeconds,
  estimate: {
    destination: 'pickup',
    distanceMeters: 2_200,
    durationSeconds: minutes * 60,
    estimated: false,
    polyline: encode([24.7, 24.7005, 24.72].map((lat) => [lat, 46.7])),
  },
});

export function renderTracking(routes = {}) {
  const defaultRoutes = {
    [`GET ${ORDER_PATH}`]: buildAssignedOrder(),
    [`GET ${ORDER_PATH}/tracking`]: buildTracking(),
    [`GET ${ORDER_PATH}/share-link`]: { url: null },
  };
  return renderScreen(
    'Tracking',
    { orderId: 'order-1' },
    { routes: { ...defaultRoutes, ...routes } },
  );
}
