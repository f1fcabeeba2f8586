import { useState } from 'react';
import { useIsOffline } from '../device/useIsOffline';

/** Returns RefreshControl's props. A background refetch shows no spinner. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
  isEnabled = true,
) {
  const [isPending, setIsPending] = useState(false);
  const isOffline = useIsOffline();

  async function handleRefresh() {
    if (isOffline || !isEnabled) {
      return;
    }
    setIsPending(true);
    await refresh();
    setIsPending(false);
  }

  // A refetch that loses the connection stays pending until it returns.
  return { refreshing: isPending && !isOffline, onRefresh: handleRefresh };
}
