import { generatedApi } from './generated';

const supportApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listReports: { providesTags: ['Reports'] },
    createReport: { invalidatesTags: ['Reports'] },
  },
});

export const { useCreateReportMutation, useGetSupportContactQuery, useListReportsQuery } =
  supportApi;
