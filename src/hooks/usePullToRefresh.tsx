import { useState } from 'react';

import { ThemedRefreshControl } from '@/components/ui/ThemedRefreshControl';

/** Returns a list's `refreshControl`. It spins only for a pull, not for an automatic refresh. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh() {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return <ThemedRefreshControl refreshing={isRefreshing} onRefresh={handleRefresh} />;
}
