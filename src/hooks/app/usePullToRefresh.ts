import { useState } from 'react';

/** `isRefreshing` is true only for a refresh that the customer asked for. */
export function usePullToRefresh(refetch: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { isRefreshing, refresh };
}
