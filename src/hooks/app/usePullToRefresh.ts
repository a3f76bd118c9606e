import { useState } from 'react';

/** `isRefreshing` is true only for a refresh that the customer asked for. */
export function usePullToRefresh(reloadItems: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshList() {
    setIsRefreshing(true);
    await reloadItems();
    setIsRefreshing(false);
  }

  return { isRefreshing, refreshList };
}
