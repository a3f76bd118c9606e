import { randomUUID } from 'node:crypto';

export const ORDER_ID = 'order-1';
export const MESSAGES_ROUTE = `GET /orders/${ORDER_ID}/messages`;

let messageCount = 0;

/** Each message is a second newer than the one built before it. */
export function buildMessage(body, overrides = {}) {
  messageCount += 1;
  return {
    id: randomUUID(),
    orderId: ORDER_ID,
    driverId: 'driver-1',
    senderRole: 'driver',
    clientMessageId: randomUUID(),
    body,
    sentAt: new Date(Date.UTC(2027, 0, 11, 7, 0, messageCount)).toISOString(),
    readAt: null,
    ...overrides,
  };
}

/** Takes the messages oldest first, and lists them newest first as the server does. */
export const buildPage = (messages, overrides = {}) => ({
  items: [...messages].reverse(),
  nextCursor: null,
  state: 'open',
  ...overrides,
});

export const buildQueuedMessage = (body, overrides = {}) => ({
  orderId: ORDER_ID,
  clientMessageId: randomUUID(),
  body,
  createdAt: '2027-01-11T08:00:00Z',
  refusal: null,
  ...overrides,
});
