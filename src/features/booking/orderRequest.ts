import type { PaymentSelection } from '@/features/payments/selection';
import type {
  OrderDetail,
  OrderRequest,
  OrderSummary,
  PaymentMethod,
  Place,
  VehicleCode,
} from '@/store/api/generated';
import type { BookingDraft } from '@/store/slices/bookingDraft';

/** A draft that has all that an order needs. */
export interface CompleteDraft extends BookingDraft {
  pickup: Place;
  dropoff: Place;
  vehicleCode: VehicleCode;
}

const PAYMENT_METHODS: Record<PaymentSelection['type'], PaymentMethod> = {
  wallet: 'wallet',
  saved_card: 'card',
  new_card: 'card',
  apple_pay: 'applepay',
};

export function buildOrderRequest(
  draft: CompleteDraft,
  selection: PaymentSelection,
  expectedTotalHalalas: number,
): OrderRequest {
  return {
    pickup: draft.pickup,
    dropoff: draft.dropoff,
    vehicleCode: draft.vehicleCode,
    loaderCount: draft.loaderCount,
    itemCounts: draft.itemCounts,
    itemDescription: draft.itemDescription,
    photoIds: draft.photoIds,
    deliveryCodeRequired: draft.deliveryCodeEnabled,
    paymentMethod: PAYMENT_METHODS[selection.type],
    expectedTotalHalalas,
  };
}

/** Returns the details with which a past order can be booked again. */
export function convertToDraft(order: OrderSummary): Partial<BookingDraft> {
  const { pickup, dropoff, vehicleCode, loaderCount, itemCounts } = order;
  const itemDescription = order.itemDescription ?? '';
  return { pickup, dropoff, vehicleCode, loaderCount, itemCounts, itemDescription };
}

/** Also keeps the photos and the delivery code option, since this is still the same move. */
export function convertToRetryDraft(order: OrderDetail): Partial<BookingDraft> {
  const deliveryCodeEnabled = order.deliveryCode !== null;
  return { ...convertToDraft(order), photoIds: order.photoIds, deliveryCodeEnabled };
}
