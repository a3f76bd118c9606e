/** The fields of each slice that survive a restart, and the shape that each must have when read. */
export type Validator = (value: unknown) => boolean;

const isString: Validator = (value) => typeof value === 'string';
const isNumber: Validator = (value) => typeof value === 'number';
const isBoolean: Validator = (value) => typeof value === 'boolean';

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

function allowNull(isValid: Validator): Validator {
  return (value) => value === null || value === undefined || isValid(value);
}

function requireArray(isItem: Validator): Validator {
  return (value) => Array.isArray(value) && value.every(isItem);
}

function requireRecord(isItem: Validator): Validator {
  return (value) => isObject(value) && Object.values(value).every(isItem);
}

function requireFields(fields: Record<string, Validator>): Validator {
  return (value) =>
    isObject(value) && Object.entries(fields).every(([name, isValid]) => isValid(value[name]));
}

const isPlace = requireFields({
  lat: isNumber,
  lng: isNumber,
  label: isString,
  note: allowNull(isString),
});

const MESSAGE_FIELDS = { orderId: isString, clientMessageId: isString, body: isString };

const isThread = requireFields({
  messages: requireArray(requireFields({ ...MESSAGE_FIELDS, id: isString, sentAt: isString })),
  olderCursor: allowNull(isString),
  state: allowNull(isString),
});

export const STORED_FIELDS = {
  // A damaged reply inside an entry is left to the error boundary, which empties this cache.
  apiCache: { queries: isObject },
  bookingDraft: {
    pickup: allowNull(isPlace),
    dropoff: allowNull(isPlace),
    vehicleCode: allowNull(isString),
    loaderCount: isNumber,
    itemCounts: requireRecord(isNumber),
    itemDescription: isString,
    photoIds: requireArray(isString),
    deliveryCodeEnabled: isBoolean,
  },
  chatOutbox: {
    queue: requireArray(
      requireFields({ ...MESSAGE_FIELDS, createdAt: isString, refusal: allowNull(isString) }),
    ),
    draftsByOrderId: requireRecord(isString),
  },
  chatThreads: { byOrderId: requireRecord(isThread) },
  notificationPermission: { wasRequested: isBoolean },
  payments: {
    attempts: requireRecord(
      requireFields({ idempotencyKey: isString, amountHalalas: isNumber, signature: isString }),
    ),
    lastMethods: requireRecord(requireFields({ type: isString })),
  },
  session: { ownerId: allowNull(isString) },
  settings: { language: (value) => value === 'ar' || value === 'en' },
} satisfies Record<string, Record<string, Validator>>;
