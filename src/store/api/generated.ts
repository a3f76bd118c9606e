import { baseApi as api } from './baseApi';
const injectedRtkApi = api.injectEndpoints({
  endpoints: (build) => ({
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
    openSocket: build.query<OpenSocketApiResponse, OpenSocketApiArg>({
      query: () => ({ url: `/socket.io/` }),
    }),
  }),
  overrideExisting: false,
});
export { injectedRtkApi as generatedApi };
export type GetProfileApiResponse = /** status 200 Successful response */ Profile;
export type GetProfileApiArg = void;
export type SaveProfileApiResponse = /** status 200 Successful response */ Profile;
export type SaveProfileApiArg = {
  profileRequest: ProfileRequest;
};
export type OpenSocketApiResponse = unknown;
export type OpenSocketApiArg = void;
export type Language = 'ar' | 'en';
export type Profile = {
  fullName: string;
  id: string;
  language: Language;
  phone: string | null;
  pushEnabled: boolean;
};
export type ErrorResponse = {
  code: string;
  details?: {
    [key: string]: unknown;
  } | null;
  message: string;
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
export type OrderStatusEvent = {
  orderId: string;
  previousStatus: OrderStatus;
  status: OrderStatus;
  version: number;
};
export type ServerEvents = {
  'order:status': OrderStatusEvent;
};
