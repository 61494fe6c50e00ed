import { useState } from 'react';
import { useIsOnline } from './useIsOnline';

/** Returns the `refreshing` and `onRefresh` props. A background refetch shows no indicator. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: handleRefresh };
}
