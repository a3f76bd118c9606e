import { useEffect, useRef } from 'react';

interface InfiniteQuery {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => unknown;
}

/** Returns a list's `onEndReached`. A list reports its end once, so a refresh must not swallow it. */
export function useLoadNextPage(query: InfiniteQuery): () => void {
  const { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  const isDeferred = useRef(false);

  useEffect(() => {
    if (isFetching || !isDeferred.current) return;
    isDeferred.current = false;
    if (hasNextPage) fetchNextPage();
  }, [isFetching, hasNextPage, fetchNextPage]);

  return () => {
    if (isFetching) isDeferred.current = !isFetchingNextPage;
    else if (hasNextPage) fetchNextPage();
  };
}
