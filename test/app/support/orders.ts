import { DROPOFF, PICKUP, QUOTE } from './quotes';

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
