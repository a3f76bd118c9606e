import { generatedApi } from './generated';

export const paymentsApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listCards: { providesTags: ['Cards'] },
    deleteCard: { invalidatesTags: ['Cards'] },
  },
});

export const { useDeleteCardMutation, useGetPaymentConfigQuery, useListCardsQuery } = paymentsApi;
