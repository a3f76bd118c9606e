/** The infinite query of a list that the server pages by cursor. */
export function definePagedQuery(url: string) {
  return {
    query: ({ pageParam }: { pageParam: string | null }) => ({
      url,
      params: { cursor: pageParam ?? undefined },
    }),
    infiniteQueryOptions: {
      initialPageParam: null,
      getNextPageParam: (lastPage: { nextCursor: string | null }) => lastPage.nextCursor,
    },
  };
}
