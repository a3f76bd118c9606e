import { generatedApi } from './generated';

export const MESSAGE_PAGE_SIZE = 50;

/** The chatThreads slice merges each page with the socket's events; screens read it from there. */
export const chatApi = generatedApi.enhanceEndpoints({
  endpoints: {
    listMessages: { providesTags: (_page, _error, { cursor }) => (cursor ? [] : ['Chat']) },
  },
});

export const { useListMessagesQuery, useLazyListMessagesQuery } = chatApi;
