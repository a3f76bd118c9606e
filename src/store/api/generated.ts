import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendPhoneCode: build.mutation<SendPhoneCodeApiResponse, SendPhoneCodeApiArg>({
      query: (queryArg) => ({
        url: `/auth/phone/start`,
        method: 'POST',
        body: queryArg.phoneRequest,
      }),
    }),
    signInWithPhone: build.mutation<SignInWithPhoneApiResponse, SignInWithPhoneApiArg>({
      query: (queryArg) => ({
        url: `/auth/phone/verify`,
        method: 'POST',
        body: queryArg.phoneCodeRequest,
      }),
    }),
    signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
      query: () => ({ url: `/auth/sign-out`, method: 'POST' }),
    }),
    getItemCatalog: build.query<GetItemCatalogApiResponse, GetItemCatalogApiArg>({
      query: () => ({ url: `/item-catalog` }),
    }),
    getProfile: build.query<GetProfileApiResponse, GetProfileApiArg>({
      query: () => ({ url: `/me` }),
    }),
    saveProfile: build.mutation<SaveProfileApiResponse, SaveProfileApiArg>({
      query: (queryArg) => ({
        url: `/me`,
        method: 'PUT',
        body: queryArg.profileRequest,
      }),
    }),
    listOrders: build.query<ListOrdersApiResponse, ListOrdersApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    getActiveOrder: build.query<GetActiveOrderApiResponse, GetActiveOrderApiArg>({
      query: () => ({ url: `/orders/active` }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}` }),
    }),
    listMessages: build.query<ListMessagesApiResponse, ListMessagesApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/messages`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
    uploadPhoto: build.mutation<UploadPhotoApiResponse, UploadPhotoApiArg>({
      query: (queryArg) => ({
        url: `/photos`,
        method: 'POST',
        body: queryArg.photoUploadRequest,
      }),
    }),
    getPhoto: build.query<GetPhotoApiResponse, GetPhotoApiArg>({
      query: (queryArg) => ({ url: `/photos/${queryArg.photoId}` }),
    }),
    getQuote: build.mutation<GetQuoteApiResponse, GetQuoteApiArg>({
      query: (queryArg) => ({
        url: `/quotes`,
        method: 'POST',
        body: queryArg.quoteRequest,
      }),
    }),
    getRoute: build.query<GetRouteApiResponse, GetRouteApiArg>({
      query: (queryArg) => ({
        url: `/route`,
        params: {
          from: queryArg['from'],
          to: queryArg.to,
        },
      }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/socket.io/` }),
    }),
    getVehicleRecommendation: build.mutation<
      GetVehicleRecommendationApiResponse,
      GetVehicleRecommendationApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicle-recommendations`,
        method: 'POST',
        body: queryArg.recommendationRequest,
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SendPhoneCodeApiResponse = /** status 200 Successful response */ SentCode;
export type SendPhoneCodeApiArg = {
  phoneRequest: PhoneRequest;
};
export type SignInWithPhoneApiResponse = /** status 200 Successful response */ SignInResult;
export type SignInWithPhoneApiArg = {
  phoneCodeRequest: PhoneCodeRequest;
};
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type GetItemCatalogApiResponse = /** status 200 Successful response */ ItemCatalog;
export type GetItemCatalogApiArg = void;
export type GetProfileApiResponse = /** status 200 Successful response */ Profile;
export type GetProfileApiArg = void;
export type SaveProfileApiResponse = /** status 200 Successful response */ Profile;
export type SaveProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type ListOrdersApiResponse = /** status 200 Successful response */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type GetActiveOrderApiResponse = /** status 200 Successful response */ ActiveOrder;
export type GetActiveOrderApiArg = void;
export type GetOrderApiResponse = /** status 200 Successful response */ OrderDetail;
export type GetOrderApiArg = {
  orderId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful response */ MessagePage;
export type ListMessagesApiArg = {
  orderId: string;
  cursor?: string | null;
  limit?: number;
};
export type UploadPhotoApiResponse = /** status 201 Successful response */ UploadedPhoto;
export type UploadPhotoApiArg = {
  photoUploadRequest: PhotoUploadRequest;
};
export type GetPhotoApiResponse = /** status 200 Successful response */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
};
export type GetQuoteApiResponse = /** status 200 Successful response */ Quote;
export type GetQuoteApiArg = {
  quoteRequest: QuoteRequest;
};
export type GetRouteApiResponse = /** status 200 Successful response */ Route;
export type GetRouteApiArg = {
  from: string;
  to: string;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type GetVehicleRecommendationApiResponse =
  /** status 200 Successful response */ VehicleRecommendation;
export type GetVehicleRecommendationApiArg = {
  recommendationRequest: RecommendationRequest;
};
export type SentCode = {
  phone: string;
  resendAfterSeconds: number;
};
export type ErrorResponse = {
  code: string;
  details?: {
    [key: string]: unknown;
  } | null;
  message: string;
};
export type PhoneRequest = {
  phone: string;
};
export type SignInResult = {
  accessToken: string;
  hasProfile: boolean;
  userId: string;
};
export type PhoneCodeRequest = {
  code: string;
  phone: string;
};
export type CatalogHomeSize = {
  code: string;
  itemCounts: {
    [key: string]: number;
  };
  name: string;
};
export type ItemCode =
  | 'sofa'
  | 'armchair'
  | 'bed'
  | 'mattress'
  | 'wardrobe'
  | 'table'
  | 'chair'
  | 'carpet'
  | 'fridge'
  | 'washer'
  | 'oven'
  | 'air_conditioner'
  | 'tv'
  | 'box';
export type CatalogItem = {
  code: ItemCode;
  name: string;
};
export type ItemCatalog = {
  homeSizes: CatalogHomeSize[];
  items: CatalogItem[];
};
export type Language = 'ar' | 'en';
export type Profile = {
  fullName: string;
  id: string;
  language: Language;
  phone: string | null;
  pushEnabled: boolean;
};
export type ProfileRequest = {
  fullName: string;
  language: Language;
  pushEnabled?: boolean | null;
};
export type Place = {
  label: string;
  lat: number;
  lng: number;
  note?: string | null;
};
export type OrderPaymentStatus = 'pending' | 'held' | 'captured' | 'refunded' | 'failed';
export type OrderStatus =
  | 'pending_payment'
  | 'abandoned'
  | 'searching'
  | 'assigned'
  | 'arrived_pickup'
  | 'loading'
  | 'in_transit'
  | 'delivered'
  | 'completed'
  | 'cancelled'
  | 'expired';
export type VehicleCode = 'pickup' | 'van' | 'box';
export type OrderSummary = {
  cancelFeeHalalas: number;
  completedAt: string | null;
  createdAt: string;
  dropoff: Place;
  id: string;
  itemCounts: {
    [key: string]: number;
  };
  itemDescription: string | null;
  loaderCount: number;
  paymentStatus: OrderPaymentStatus;
  pickup: Place;
  status: OrderStatus;
  totalHalalas: number;
  vehicleCode: VehicleCode;
  version: number;
};
export type OrderPage = {
  items: OrderSummary[];
  nextCursor: string | null;
};
export type CancellationTerms = {
  feeHalalas: number;
  freeUntil: string | null;
  lateFeeHalalas: number;
};
export type OrderDriver = {
  fullName: string;
  id: string;
  photoUrl: string | null;
  plate: string;
  ratingAvg: number | null;
  vehicleModel: string;
  verified: boolean;
};
export type PaymentMethod = 'wallet' | 'card' | 'applepay';
export type Price = {
  baseFareHalalas: number;
  billedKm: number;
  distanceFareHalalas: number;
  loaderFeeHalalas: number;
  minimumFareSupplementHalalas: number;
  quotedHalalas: number;
  totalHalalas: number;
  vatHalalas: number;
};
export type OrderRoute = {
  distanceMeters: number;
  durationSeconds: number;
  estimated: boolean;
  polyline: string;
};
export type TimelineEntry = {
  createdAt: string;
  status: OrderStatus;
};
export type OrderDetail = {
  assignedAt: string | null;
  cancelFeeHalalas: number;
  cancelReason: string | null;
  cancellation: CancellationTerms | null;
  cardBrand: string | null;
  cardLast4: string | null;
  completedAt: string | null;
  createdAt: string;
  deliveryCode: string | null;
  driver: OrderDriver | null;
  dropoff: Place;
  endedAt: string | null;
  id: string;
  itemCounts: {
    [key: string]: number;
  };
  itemDescription: string | null;
  loaderCount: number;
  paymentMethod: PaymentMethod;
  paymentStatus: OrderPaymentStatus;
  photoIds: string[];
  pickup: Place;
  price: Price;
  refundedHalalas: number;
  route: OrderRoute;
  searchExpiresAt: string | null;
  serverTime: string;
  status: OrderStatus;
  timeline: TimelineEntry[];
  totalHalalas: number;
  vehicleCode: VehicleCode;
  version: number;
};
export type ActiveOrder = {
  order: OrderDetail | null;
};
export type ChatRole = 'customer' | 'driver';
export type Message = {
  body: string;
  clientMessageId: string;
  driverId: string;
  id: string;
  orderId: string;
  readAt: string | null;
  senderRole: ChatRole;
  sentAt: string;
};
export type ChatState = 'open' | 'without_driver' | 'closed';
export type MessagePage = {
  items: Message[];
  nextCursor: string | null;
  state: ChatState;
};
export type UploadedPhoto = {
  id: string;
};
export type PhotoUploadRequest = {
  file: Blob;
};
export type VehicleQuote = {
  baseFareHalalas: number;
  billedKm: number;
  capacityText: string;
  code: VehicleCode;
  distanceFareHalalas: number;
  feePerLoaderHalalas: number;
  loaderFeeHalalas: number;
  minimumFareSupplementHalalas: number;
  name: string;
  /** Null when no driver is available nearby. */
  pickupEtaSeconds: number | null;
  quotedHalalas: number;
  totalHalalas: number;
  vatHalalas: number;
};
export type Quote = {
  distanceMeters: number;
  durationSeconds: number;
  /** Routing failed, so this is the straight line × 1.3. */
  estimated: boolean;
  /** An encoded polyline with precision 5. */
  polyline: string;
  vehicles: VehicleQuote[];
};
export type Coordinates = {
  lat: number;
  lng: number;
};
export type QuoteRequest = {
  dropoff: Coordinates;
  loaderCount?: number;
  pickup: Coordinates;
};
export type Route = {
  distanceMeters: number;
  durationSeconds: number;
  /** Routing failed, so this is the straight line × 1.3. */
  estimated: boolean;
  /** An encoded polyline with precision 5. */
  polyline: string;
};
export type MessagesReadEvent = {
  messageIds: string[];
  orderId: string;
  readAt: string;
};
export type OrderStatusEvent = {
  orderId: string;
  previousStatus: OrderStatus;
  status: OrderStatus;
  version: number;
};
export type ServerEvents = {
  'chat:message': Message;
  'chat:read': MessagesReadEvent;
  'order:status': OrderStatusEvent;
};
export type ReadMessagesRequest = {
  lastMessageId?: string | null;
  orderId: string;
};
export type SendMessageAcknowledgement = {
  message: Message;
};
export type SendMessageRequest = {
  body: string;
  clientMessageId: string;
  orderId: string;
};
export type VehicleFit = {
  code: VehicleCode;
  /** The items' share of the cargo volume; may exceed 100. */
  fillPercent: number;
  fits: boolean;
  /** An item is longer than the cargo space. */
  tooShort: boolean;
};
export type VehicleRecommendation = {
  /** The smallest vehicle that fits, if any. */
  vehicleCode: VehicleCode | null;
  vehicles: VehicleFit[];
};
export type RecommendationRequest = {
  itemCounts: {
    [key: string]: number;
  };
};
