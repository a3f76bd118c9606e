import { generatedApi } from './generated';

export const trackingApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getTracking: { providesTags: ['Tracking'] },
    getShareLink: { providesTags: ['ShareLink'] },
    createShareLink: { invalidatesTags: ['ShareLink'] },
    revokeShareLink: { invalidatesTags: ['ShareLink'] },
  },
});

export const {
  useCreateShareLinkMutation,
  useGetShareLinkQuery,
  useGetTrackingQuery,
  useRevokeShareLinkMutation,
} = trackingApi;
