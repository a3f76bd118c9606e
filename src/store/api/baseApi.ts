import { createApi } from '@reduxjs/toolkit/query/react';

import { baseQuery } from './baseQuery';

export const TAG_TYPES = [
  'Cards',
  'Chat',
  'Order',
  'Profile',
  'Reports',
  'SavedPlaces',
  'ShareLink',
  'Tracking',
  'Wallet',
] as const;

/** The one API. generated.ts adds the endpoints, and each `<area>Api.ts` their cache rules. */
export const baseApi = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  keepUnusedDataFor: 180,
  // By default one slow request, such as an upload, would hold back every status change.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
