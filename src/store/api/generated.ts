import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInWithApple: build.mutation<SignInWithAppleApiResponse, SignInWithAppleApiArg>({
      query: (queryArg) => ({
        url: `/auth/apple`,
        method: 'POST',
        body: queryArg.appleIdTokenRequest,
      }),
    }),
    relayProviderResponse: build.mutation<
      RelayProviderResponseApiResponse,
      RelayProviderResponseApiArg
    >({
      query: () => ({ url: `/auth/callback`, method: 'POST' }),
    }),
    getProviderClient: build.query<GetProviderClientApiResponse, GetProviderClientApiArg>({
      query: (queryArg) => ({
        url: `/auth/client`,
        params: {
          provider: queryArg.provider,
        },
      }),
    }),
    signInWithGoogle: build.mutation<SignInWithGoogleApiResponse, SignInWithGoogleApiArg>({
      query: (queryArg) => ({
        url: `/auth/google`,
        method: 'POST',
        body: queryArg.idTokenRequest,
      }),
    }),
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
    listCards: build.query<ListCardsApiResponse, ListCardsApiArg>({
      query: () => ({ url: `/cards` }),
    }),
    deleteCard: build.mutation<DeleteCardApiResponse, DeleteCardApiArg>({
      query: (queryArg) => ({
        url: `/cards/${queryArg.cardId}`,
        method: 'DELETE',
      }),
    }),
    getItemCatalog: build.query<GetItemCatalogApiResponse, GetItemCatalogApiArg>({
      query: () => ({ url: `/item-catalog` }),
    }),
    deleteAccount: build.mutation<DeleteAccountApiResponse, DeleteAccountApiArg>({
      query: () => ({ url: `/me`, method: 'DELETE' }),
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
    getDeletionBlockers: build.query<GetDeletionBlockersApiResponse, GetDeletionBlockersApiArg>({
      query: () => ({ url: `/me/deletion-blockers` }),
    }),
    reportNotificationPermission: build.mutation<
      ReportNotificationPermissionApiResponse,
      ReportNotificationPermissionApiArg
    >({
      query: (queryArg) => ({
        url: `/me/notification-permission`,
        method: 'PUT',
        body: queryArg.notificationPermissionReport,
      }),
    }),
    addPhone: build.mutation<AddPhoneApiResponse, AddPhoneApiArg>({
      query: (queryArg) => ({
        url: `/me/phone`,
        method: 'PUT',
        body: queryArg.phoneCodeRequest,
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
    createOrder: build.mutation<CreateOrderApiResponse, CreateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders`,
        method: 'POST',
        body: queryArg.orderRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    getActiveOrder: build.query<GetActiveOrderApiResponse, GetActiveOrderApiArg>({
      query: () => ({ url: `/orders/active` }),
    }),
    getOrder: build.query<GetOrderApiResponse, GetOrderApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}` }),
    }),
    cancelOrder: build.mutation<CancelOrderApiResponse, CancelOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/cancel`,
        method: 'POST',
        body: queryArg.cancellationRequest,
      }),
    }),
    getInvoice: build.query<GetInvoiceApiResponse, GetInvoiceApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/invoice` }),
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
    rateOrder: build.mutation<RateOrderApiResponse, RateOrderApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/rating`,
        method: 'PUT',
        body: queryArg.ratingRequest,
      }),
    }),
    recordRatingPrompt: build.mutation<RecordRatingPromptApiResponse, RecordRatingPromptApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/rating-prompt`,
        method: 'PUT',
      }),
    }),
    listReports: build.query<ListReportsApiResponse, ListReportsApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/reports` }),
    }),
    createReport: build.mutation<CreateReportApiResponse, CreateReportApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/reports`,
        method: 'POST',
        body: queryArg.reportRequest,
      }),
    }),
    revokeShareLink: build.mutation<RevokeShareLinkApiResponse, RevokeShareLinkApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/share-link`,
        method: 'DELETE',
      }),
    }),
    getShareLink: build.query<GetShareLinkApiResponse, GetShareLinkApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/share-link` }),
    }),
    createShareLink: build.mutation<CreateShareLinkApiResponse, CreateShareLinkApiArg>({
      query: (queryArg) => ({
        url: `/orders/${queryArg.orderId}/share-link`,
        method: 'PUT',
      }),
    }),
    getTracking: build.query<GetTrackingApiResponse, GetTrackingApiArg>({
      query: (queryArg) => ({ url: `/orders/${queryArg.orderId}/tracking` }),
    }),
    authorizePayment: build.mutation<AuthorizePaymentApiResponse, AuthorizePaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/authorize`,
        method: 'POST',
        body: queryArg.authorizationRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    capturePayment: build.mutation<CapturePaymentApiResponse, CapturePaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/capture`,
        method: 'POST',
        body: queryArg.orderReference,
      }),
    }),
    getPaymentConfig: build.query<GetPaymentConfigApiResponse, GetPaymentConfigApiArg>({
      query: () => ({ url: `/payments/config` }),
    }),
    releasePayment: build.mutation<ReleasePaymentApiResponse, ReleasePaymentApiArg>({
      query: (queryArg) => ({
        url: `/payments/release`,
        method: 'POST',
        body: queryArg.orderReference,
      }),
    }),
    getPayment: build.query<GetPaymentApiResponse, GetPaymentApiArg>({
      query: (queryArg) => ({ url: `/payments/${queryArg.paymentId}` }),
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
    reverseGeocode: build.query<ReverseGeocodeApiResponse, ReverseGeocodeApiArg>({
      query: (queryArg) => ({
        url: `/places/reverse-geocode`,
        params: {
          coordinates: queryArg.coordinates,
        },
      }),
    }),
    searchPlaces: build.query<SearchPlacesApiResponse, SearchPlacesApiArg>({
      query: (queryArg) => ({
        url: `/places/search`,
        params: {
          q: queryArg.q,
          proximity: queryArg.proximity,
        },
      }),
    }),
    getQuote: build.query<GetQuoteApiResponse, GetQuoteApiArg>({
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
    listSavedPlaces: build.query<ListSavedPlacesApiResponse, ListSavedPlacesApiArg>({
      query: () => ({ url: `/saved-places` }),
    }),
    deleteSavedPlace: build.mutation<DeleteSavedPlaceApiResponse, DeleteSavedPlaceApiArg>({
      query: (queryArg) => ({
        url: `/saved-places/${queryArg.placeId}`,
        method: 'DELETE',
      }),
    }),
    savePlace: build.mutation<SavePlaceApiResponse, SavePlaceApiArg>({
      query: (queryArg) => ({
        url: `/saved-places/${queryArg.placeId}`,
        method: 'PUT',
        body: queryArg.savedPlaceRequest,
      }),
    }),
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/socket.io/` }),
    }),
    getSupportContact: build.query<GetSupportContactApiResponse, GetSupportContactApiArg>({
      query: () => ({ url: `/support/contact` }),
    }),
    getVehicleRecommendation: build.query<
      GetVehicleRecommendationApiResponse,
      GetVehicleRecommendationApiArg
    >({
      query: (queryArg) => ({
        url: `/vehicle-recommendations`,
        method: 'POST',
        body: queryArg.recommendationRequest,
      }),
    }),
    getWallet: build.query<GetWalletApiResponse, GetWalletApiArg>({
      query: () => ({ url: `/wallet` }),
    }),
    refundWalletBalance: build.mutation<RefundWalletBalanceApiResponse, RefundWalletBalanceApiArg>({
      query: () => ({ url: `/wallet/refund`, method: 'POST' }),
    }),
    topUpWallet: build.mutation<TopUpWalletApiResponse, TopUpWalletApiArg>({
      query: (queryArg) => ({
        url: `/wallet/topup`,
        method: 'POST',
        body: queryArg.topUpRequest,
        headers: {
          'Idempotency-Key': queryArg['Idempotency-Key'],
        },
      }),
    }),
    listWalletTransactions: build.query<
      ListWalletTransactionsApiResponse,
      ListWalletTransactionsApiArg
    >({
      query: (queryArg) => ({
        url: `/wallet/transactions`,
        params: {
          cursor: queryArg.cursor,
          limit: queryArg.limit,
        },
      }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type SignInWithAppleApiResponse = /** status 200 Successful response */ SignInResult;
export type SignInWithAppleApiArg = {
  appleIdTokenRequest: AppleIdTokenRequest;
};
export type RelayProviderResponseApiResponse = unknown;
export type RelayProviderResponseApiArg = void;
export type GetProviderClientApiResponse = /** status 200 Successful response */ ProviderClient;
export type GetProviderClientApiArg = {
  provider: Provider;
};
export type SignInWithGoogleApiResponse = /** status 200 Successful response */ SignInResult;
export type SignInWithGoogleApiArg = {
  idTokenRequest: IdTokenRequest;
};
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
export type ListCardsApiResponse = /** status 200 Successful response */ SavedCardList;
export type ListCardsApiArg = void;
export type DeleteCardApiResponse = unknown;
export type DeleteCardApiArg = {
  cardId: string;
};
export type GetItemCatalogApiResponse = /** status 200 Successful response */ ItemCatalog;
export type GetItemCatalogApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type GetProfileApiResponse = /** status 200 Successful response */ Profile;
export type GetProfileApiArg = void;
export type SaveProfileApiResponse = /** status 200 Successful response */ Profile;
export type SaveProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type GetDeletionBlockersApiResponse = /** status 200 Successful response */ DeletionBlockers;
export type GetDeletionBlockersApiArg = void;
export type ReportNotificationPermissionApiResponse =
  /** status 200 Successful response */ NotificationPermissionReport;
export type ReportNotificationPermissionApiArg = {
  notificationPermissionReport: NotificationPermissionReport;
};
export type AddPhoneApiResponse = /** status 200 Successful response */ Profile;
export type AddPhoneApiArg = {
  phoneCodeRequest: PhoneCodeRequest;
};
export type ListOrdersApiResponse = /** status 200 Successful response */ OrderPage;
export type ListOrdersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type CreateOrderApiResponse = /** status 201 Successful response */ OrderDetail;
export type CreateOrderApiArg = {
  'Idempotency-Key': string;
  orderRequest: OrderRequest;
};
export type GetActiveOrderApiResponse = /** status 200 Successful response */ ActiveOrder;
export type GetActiveOrderApiArg = void;
export type GetOrderApiResponse = /** status 200 Successful response */ OrderDetail;
export type GetOrderApiArg = {
  orderId: string;
};
export type CancelOrderApiResponse = /** status 200 Successful response */ OrderDetail;
export type CancelOrderApiArg = {
  orderId: string;
  cancellationRequest: CancellationRequest;
};
export type GetInvoiceApiResponse = /** status 200 Successful response */ TaxInvoice;
export type GetInvoiceApiArg = {
  orderId: string;
};
export type ListMessagesApiResponse = /** status 200 Successful response */ MessagePage;
export type ListMessagesApiArg = {
  orderId: string;
  cursor?: string | null;
  limit?: number;
};
export type RateOrderApiResponse = /** status 200 Successful response */ OrderDetail;
export type RateOrderApiArg = {
  orderId: string;
  ratingRequest: RatingRequest;
};
export type RecordRatingPromptApiResponse = unknown;
export type RecordRatingPromptApiArg = {
  orderId: string;
};
export type ListReportsApiResponse = /** status 200 Successful response */ ProblemReportList;
export type ListReportsApiArg = {
  orderId: string;
};
export type CreateReportApiResponse = /** status 201 Successful response */ ProblemReport;
export type CreateReportApiArg = {
  orderId: string;
  reportRequest: ReportRequest;
};
export type RevokeShareLinkApiResponse = /** status 200 Successful response */ SharingState;
export type RevokeShareLinkApiArg = {
  orderId: string;
};
export type GetShareLinkApiResponse = /** status 200 Successful response */ SharingState;
export type GetShareLinkApiArg = {
  orderId: string;
};
export type CreateShareLinkApiResponse = /** status 200 Successful response */ SharedLink;
export type CreateShareLinkApiArg = {
  orderId: string;
};
export type GetTrackingApiResponse = /** status 200 Successful response */ Tracking;
export type GetTrackingApiArg = {
  orderId: string;
};
export type AuthorizePaymentApiResponse = /** status 200 Successful response */ AuthorizationResult;
export type AuthorizePaymentApiArg = {
  'Idempotency-Key': string;
  authorizationRequest: AuthorizationRequest;
};
export type CapturePaymentApiResponse = /** status 200 Successful response */ OrderDetail;
export type CapturePaymentApiArg = {
  orderReference: OrderReference;
};
export type GetPaymentConfigApiResponse = /** status 200 Successful response */ PaymentConfig;
export type GetPaymentConfigApiArg = void;
export type ReleasePaymentApiResponse = /** status 200 Successful response */ OrderDetail;
export type ReleasePaymentApiArg = {
  orderReference: OrderReference;
};
export type GetPaymentApiResponse = /** status 200 Successful response */ PaymentResult;
export type GetPaymentApiArg = {
  paymentId: string;
};
export type UploadPhotoApiResponse = /** status 201 Successful response */ UploadedPhoto;
export type UploadPhotoApiArg = {
  photoUploadRequest: PhotoUploadRequest;
};
export type GetPhotoApiResponse = /** status 200 Successful response */ Blob;
export type GetPhotoApiArg = {
  photoId: string;
};
export type ReverseGeocodeApiResponse = /** status 200 Successful response */ PlaceMatch;
export type ReverseGeocodeApiArg = {
  coordinates: string;
};
export type SearchPlacesApiResponse = /** status 200 Successful response */ PlaceSearchResults;
export type SearchPlacesApiArg = {
  q: string;
  proximity?: string | null;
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
export type ListSavedPlacesApiResponse = /** status 200 Successful response */ SavedPlaceList;
export type ListSavedPlacesApiArg = void;
export type DeleteSavedPlaceApiResponse = unknown;
export type DeleteSavedPlaceApiArg = {
  placeId: string;
};
export type SavePlaceApiResponse = /** status 200 Successful response */ SavedPlaceEntry;
export type SavePlaceApiArg = {
  placeId: string;
  savedPlaceRequest: SavedPlaceRequest;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type GetSupportContactApiResponse = /** status 200 Successful response */ SupportContact;
export type GetSupportContactApiArg = void;
export type GetVehicleRecommendationApiResponse =
  /** status 200 Successful response */ VehicleRecommendation;
export type GetVehicleRecommendationApiArg = {
  recommendationRequest: RecommendationRequest;
};
export type GetWalletApiResponse = /** status 200 Successful response */ WalletSummary;
export type GetWalletApiArg = void;
export type RefundWalletBalanceApiResponse =
  /** status 200 Successful response */ BalanceRefundResult;
export type RefundWalletBalanceApiArg = void;
export type TopUpWalletApiResponse = /** status 200 Successful response */ TopUpResult;
export type TopUpWalletApiArg = {
  'Idempotency-Key': string;
  topUpRequest: TopUpRequest;
};
export type ListWalletTransactionsApiResponse =
  /** status 200 Successful response */ WalletEntryPage;
export type ListWalletTransactionsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type SignInResult = {
  accessToken: string;
  hasProfile: boolean;
  userId: string;
};
export type ErrorResponse = {
  code: string;
  details?: {
    [key: string]: unknown;
  } | null;
  message: string;
};
export type AppleIdTokenRequest = {
  code: string;
  idToken: string;
  /** The random text whose SHA-256, in hexadecimal, went to the provider. */
  nonce: string;
};
export type ProviderClient = {
  authorizationUrl: string;
  clientId: string;
  redirectUri: string;
};
export type Provider = 'apple' | 'google';
export type IdTokenRequest = {
  idToken: string;
  /** The random text whose SHA-256, in hexadecimal, went to the provider. */
  nonce: string;
};
export type SentCode = {
  phone: string;
  resendAfterSeconds: number;
};
export type PhoneRequest = {
  phone: string;
};
export type PhoneCodeRequest = {
  code: string;
  phone: string;
};
export type SavedCardSummary = {
  brand: string;
  id: string;
  last4: string;
};
export type SavedCardList = {
  items: SavedCardSummary[];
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
export type BlockingOrder = {
  id: string;
  status: OrderStatus;
};
export type DeletionBlockers = {
  activeOrder: BlockingOrder | null;
  balanceHalalas: number;
  /** A top-up or a refund is unconfirmed. */
  hasPendingPayment: boolean;
};
export type NotificationPermissionReport = {
  granted: boolean;
};
export type Place = {
  label: string;
  lat: number;
  lng: number;
  note?: string | null;
};
export type OrderPaymentStatus = 'pending' | 'held' | 'captured' | 'refunded' | 'failed';
export type OrderRating = {
  editable: boolean;
  editableUntil: string;
  review: string | null;
  stars: number;
};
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
  rating: OrderRating | null;
  ratingPrompted: boolean;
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
export type PlateParts = {
  arabicDigits: string;
  arabicLetters: string;
  latinDigits: string;
  latinLetters: string;
};
export type OrderDriver = {
  fullName: string;
  id: string;
  photoUrl: string | null;
  plate: string;
  plateParts: PlateParts | null;
  ratingAvg: number | null;
  vehicleModel: string;
  verified: boolean;
};
export type CountedItem = {
  code: ItemCode;
  count: number;
  name: string;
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
export type Route = {
  distanceMeters: number;
  durationSeconds: number;
  /** Routing failed, so this is the straight line × 1.3. */
  estimated: boolean;
  /** An encoded polyline with precision 5. */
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
  /** The key that created the order. */
  idempotencyKey: string | null;
  itemCounts: {
    [key: string]: number;
  };
  itemDescription: string | null;
  items: CountedItem[];
  loaderCount: number;
  paymentMethod: PaymentMethod;
  paymentStatus: OrderPaymentStatus;
  photoIds: string[];
  pickup: Place;
  price: Price;
  rating: OrderRating | null;
  ratingPrompted: boolean;
  refundedHalalas: number;
  route: Route;
  searchExpiresAt: string | null;
  serverTime: string;
  status: OrderStatus;
  timeline: TimelineEntry[];
  totalHalalas: number;
  vehicleCode: VehicleCode;
  version: number;
};
export type OrderRequest = {
  deliveryCodeRequired?: boolean;
  dropoff: Place;
  /** The total that the customer saw. */
  expectedTotalHalalas: number;
  itemCounts?: {
    [key: string]: number;
  };
  itemDescription?: string | null;
  loaderCount?: number;
  paymentMethod: PaymentMethod;
  photoIds?: string[];
  pickup: Place;
  vehicleCode: VehicleCode;
};
export type ActiveOrder = {
  order: OrderDetail | null;
};
export type CancellationRequest = {
  /** The fee that the customer saw. */
  expectedFeeHalalas: number;
  reason?: string | null;
};
export type InvoiceLine = {
  amountHalalas: number;
  descriptionAr: string;
  descriptionEn: string;
};
export type TaxInvoice = {
  issuedAt: string;
  lines: InvoiceLine[];
  number: number;
  /** The text to draw as a QR code. */
  qrCode: string;
  sellerAddressAr: string;
  sellerAddressEn: string;
  sellerNameAr: string;
  sellerNameEn: string;
  sellerVatNumber: string;
  taxableHalalas: number;
  totalHalalas: number;
  vatHalalas: number;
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
export type RatingRequest = {
  review?: string | null;
  stars: number;
};
export type ReportCategory = 'damage' | 'missing_item' | 'not_delivered' | 'extra_charge' | 'other';
export type ProblemReport = {
  category: ReportCategory;
  createdAt: string;
  description: string;
  id: string;
  photoIds: string[];
  resolution: string | null;
  resolvedAt: string | null;
};
export type ProblemReportList = {
  items: ProblemReport[];
};
export type ReportRequest = {
  category: ReportCategory;
  /** A repeated id returns the first report. */
  clientReportId: string;
  description: string;
  photoIds?: string[];
};
export type SharingState = {
  url: string | null;
};
export type SharedLink = {
  url: string;
};
export type Stop = 'pickup' | 'dropoff';
export type ArrivalEstimate = {
  destination: Stop;
  distanceMeters: number;
  durationSeconds: number;
  /** Routing failed, so this is the straight line × 1.3. */
  estimated: boolean;
  /** An encoded polyline with precision 5. */
  polyline: string;
};
export type DriverLocationEvent = {
  driverId: string;
  heading: number;
  lat: number;
  lng: number;
  orderId: string;
  recordedAt: string;
};
export type Tracking = {
  estimate: ArrivalEstimate | null;
  position: DriverLocationEvent | null;
  /** Before the first position, the time since assignment. Null without a driver. */
  positionAgeSeconds: number | null;
};
export type PaymentStatus =
  | 'pending'
  | 'requires_action'
  | 'failed'
  | 'authorized'
  | 'captured'
  | 'released'
  | 'capture_failed';
export type PaymentResult = {
  amountHalalas: number;
  failureMessage: string | null;
  id: string;
  status: PaymentStatus;
  verificationUrl: string | null;
};
export type AuthorizationResult = {
  order: OrderDetail;
  /** Null when the wallet paid. */
  payment: PaymentResult | null;
};
export type NewCardSource = {
  save?: boolean;
  token: string;
  type: 'new_card';
};
export type SavedCardSource = {
  cardId: string;
  type: 'saved_card';
};
export type ApplePaySource = {
  paymentData: string;
  type: 'apple_pay';
};
export type WalletSource = {
  type: 'wallet';
};
export type AuthorizationRequest = {
  orderId: string;
  source: NewCardSource | SavedCardSource | ApplePaySource | WalletSource;
};
export type OrderReference = {
  orderId: string;
};
export type PaymentConfig = {
  applePayMerchantId: string | null;
  publishableKey: string;
  tokenizerUrl: string;
};
export type UploadedPhoto = {
  id: string;
};
export type PhotoUploadRequest = {
  file: Blob;
};
export type PlaceKind =
  | 'city'
  | 'village'
  | 'district'
  | 'main_road'
  | 'street'
  | 'landmark'
  | 'point_of_interest'
  | 'address';
export type PlaceMatch = {
  area: string | null;
  insideServiceArea: boolean;
  kind: PlaceKind | null;
  label: string;
  lat: number;
  lng: number;
  name: string;
};
export type PlaceSearchResults = {
  items: PlaceMatch[];
  /** The query is a link that holds no location. */
  linkUnresolved: boolean;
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
export type SavedPlaceKind = 'home' | 'work' | 'other';
export type SavedPlaceEntry = {
  id: string;
  kind: SavedPlaceKind;
  label: string;
  lat: number;
  lng: number;
  name: string | null;
  note: string | null;
};
export type SavedPlaceList = {
  items: SavedPlaceEntry[];
};
export type SavedPlaceRequest = {
  kind: SavedPlaceKind;
  label: string;
  lat: number;
  lng: number;
  name?: string | null;
  note?: string | null;
};
export type MessagesReadEvent = {
  messageIds: string[];
  orderId: string;
  readAt: string;
};
export type OfferEvent = {
  orderId: string;
};
export type OrderStatusEvent = {
  orderId: string;
  previousStatus: OrderStatus;
  status: OrderStatus;
  version: number;
};
export type WalletUpdatedEvent = {
  transactionId: string;
};
export type ServerEvents = {
  'chat:message': Message;
  'chat:read': MessagesReadEvent;
  'driver:location': DriverLocationEvent;
  'driver:offer': OfferEvent;
  'order:status': OrderStatusEvent;
  'wallet:updated': WalletUpdatedEvent;
};
export type OrderReceivedRequest = {
  orderId: string;
  version: number;
};
export type PositionOutcome =
  | 'accepted'
  | 'stale'
  | 'repeated'
  | 'out_of_order'
  | 'wrong_order'
  | 'unavailable'
  | 'unauthorized';
export type PositionAcknowledgement = {
  outcome: PositionOutcome;
};
export type PositionReport = {
  /** The time from the fix to sending it. */
  ageSeconds: number;
  heading: number;
  lat: number;
  lng: number;
  orderId?: string | null;
  /** By the driver's clock, which may be wrong. */
  recordedAt: string;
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
export type SupportContact = {
  email: string;
  phone: string;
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
export type WalletSummary = {
  balanceHalalas: number;
  capHalalas: number;
  maxTopUpHalalas: number;
  minTopUpHalalas: number;
  pendingTopUpHalalas: number;
};
export type BalanceRefundResult = {
  /** What the provider cannot refund; support pays it. */
  balanceHalalas: number;
  /** Debited, and not confirmed by the provider yet. */
  pendingHalalas: number;
  refundedHalalas: number;
};
export type TopUpResult = {
  payment: PaymentResult;
  /** An earlier request with this key started the top-up. */
  repeated: boolean;
};
export type TopUpRequest = {
  amountHalalas: number;
  source: NewCardSource | SavedCardSource | ApplePaySource;
};
export type SourceType = 'new_card' | 'saved_card' | 'apple_pay';
export type TransactionStatus = 'pending' | 'succeeded' | 'failed';
export type TransactionType = 'topup' | 'payment' | 'refund';
export type WalletEntry = {
  amountHalalas: number;
  cardBrand: string | null;
  cardLast4: string | null;
  createdAt: string;
  failureMessage: string | null;
  id: string;
  orderId: string | null;
  sourceType: SourceType | null;
  status: TransactionStatus;
  type: TransactionType;
  vehicleCode: VehicleCode | null;
};
export type WalletEntryPage = {
  items: WalletEntry[];
  nextCursor: string | null;
};
