import { generatedApi } from './generated';

export const profileApi = generatedApi.enhanceEndpoints({
  endpoints: {
    getProfile: { providesTags: ['Profile'] },
    saveProfile: {
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => undefined);
        if (result)
          dispatch(generatedApi.util.upsertQueryData('getProfile', undefined, result.data));
      },
    },
  },
});

export const { useGetProfileQuery, useSaveProfileMutation } = profileApi;
