import { isOrderActive } from '@/features/orders/status';

import { DROPOFF, PICKUP, QUOTE } from './quotes';
import { settleRequests } from './renderApp';

/** Years away from the phone's clock, on which no deadline may depend. */
const SERVER_TIME = '2001-01-01T09:00:00.000Z';

export const addSeconds = (seconds) =>
  new Date(Date.parse(SERVER_TIME) + seconds * 1_000).toISOString();

const { vehicles, ...ROUTE } = QUOTE;

/** An OrderDetail: a van paid from the wallet, whose search has just started. */
export const buildOrder = (overrides = {}) => ({
  id: 'order-1',
  idempotencyKey: 'earlier-key:0',
  status: 'searching',
  version: 1,
  vehicleCode: 'van',
  pickup: PICKUP,
  dropoff: DROPOFF,
  route: ROUTE,
  itemDescription: null,
  itemCounts: {},
  items: [],
  photoIds: [],
  loaderCount: 0,
  deliveryCode: null,
  price: vehicles[1],
  totalHalalas: 13_225,
  paymentMethod: 'wallet',
  paymentStatus: 'held',
  cardBrand: null,
  cardLast4: null,
  cancellation: { feeHalalas: 0, lateFeeHalalas: 1_500, freeUntil: null },
  cancelFeeHalalas: 0,
  cancelReason: null,
  refundedHalalas: 0,
  driver: null,
  rating: null,
  ratingPrompted: false,
  timeline: [{ status: 'searching', createdAt: SERVER_TIME }],
  createdAt: SERVER_TIME,
  searchExpiresAt: addSeconds(600),
  assignedAt: null,
  completedAt: null,
  endedAt: null,
  serverTime: SERVER_TIME,
  ...overrides,
});

export const DRIVER = {
  id: 'driver-1',
  fullName: 'Khalid Al-Harbi',
  photoUrl: null,
  verified: true,
  plate: '4821 DSR',
  plateParts: {
    latinDigits: '4821',
    latinLetters: 'D S R',
    arabicDigits: '٤٨٢١',
    arabicLetters: 'ر س د',
  },
  vehicleModel: 'Toyota Hiace',
  ratingAvg: 4.9,
};

export const buildAssignedOrder = (overrides = {}) =>
  buildOrder({ status: 'assigned', version: 2, driver: DRIVER, ...overrides });

/** The customer has already been asked for a rating. */
export const buildCompletedOrder = (overrides = {}) =>
  buildAssignedOrder({
    status: 'completed',
    version: 7,
    paymentStatus: 'captured',
    cancellation: null,
    ratingPrompted: true,
    ...overrides,
  });

export const buildOrderPage = (items, nextCursor = null) => ({ items, nextCursor });

/** The replies of a server whose only order is `order`. */
export const buildOrderRoutes = (order) => ({
  'GET /orders': buildOrderPage([order]),
  'GET /orders/active': { order: isOrderActive(order.status) ? order : null },
  [`GET /orders/${order.id}`]: order,
});

/** Changes the order on the fake server, and delivers the event. */
export async function publishOrder({ server, services }, order) {
  Object.entries(buildOrderRoutes(order)).forEach((entry) => server.setReply(...entry));
  const { id: orderId, status, version } = order;
  await services.socket.receiveEvent('order:status', { orderId, status, version });
  await settleRequests();
}
