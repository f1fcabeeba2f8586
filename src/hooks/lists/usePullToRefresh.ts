import { useState } from 'react';
import { useIsOffline } from '../device/useIsOffline';

/** Returns RefreshControl's props. A background refetch shows no spinner. */
export function usePullToRefresh(refresh: () => Promise<unknown>) {
  const [isPending, setIsPending] = useState(false);
  const isOffline = useIsOffline();

  async function handleRefresh() {
    // Offline, a refetch stays pending until the connection returns.
    setIsPending(!isOffline);
    await refresh();
    setIsPending(false);
  }

  return { refreshing: isPending && !isOffline, onRefresh: handleRefresh };
}
