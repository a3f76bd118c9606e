import type { ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';

import { generatedApi, type Profile } from './generated';

interface MutationLifecycle {
  dispatch: ThunkDispatch<{ api: ReturnType<typeof generatedApi.reducer> }, unknown, UnknownAction>;
  queryFulfilled: Promise<{ data: Profile }>;
}

async function cacheSavedProfile(_: unknown, { dispatch, queryFulfilled }: MutationLifecycle) {
  const result = await queryFulfilled.catch(() => undefined);
  if (result) dispatch(generatedApi.util.upsertQueryData('getProfile', undefined, result.data));
}

export const profileApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: ['Profile'] },
    saveProfile: { onQueryStarted: cacheSavedProfile },
    addPhone: { onQueryStarted: cacheSavedProfile },
    getDeletionBlockers: { providesTags: ['Order', 'Wallet'] },
    deleteAccount: { invalidatesTags: (_, error) => (error ? ['Order', 'Wallet'] : []) },
  },
});

export const selectProfileQuery = profileApi.endpoints.getProfile.select();

export const {
  useAddPhoneMutation,
  useDeleteAccountMutation,
  useGetDeletionBlockersQuery,
  useGetProfileQuery,
  useSaveProfileMutation,
} = profileApi;
