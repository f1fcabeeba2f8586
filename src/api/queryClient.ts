import { QueryClient, type QueryKey } from '@tanstack/react-query';
import { parseApiError } from './errors';

const STALE_TIME_MS = 60_000;
const MAX_QUERY_RETRY_COUNT = 1;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: STALE_TIME_MS,
      retry: (retryCount, error) =>
        retryCount < MAX_QUERY_RETRY_COUNT && parseApiError(error).isTransient,
    },
    // Offline, a mutation fails at once. Writes that can wait use the outbox.
    mutations: { networkMode: 'always' },
  },
});

/**
 * Invalidates the queries under `queryKey` after a change on the server.
 * `invalidateQueries` keeps a first request that is in flight, although its
 * response may predate the change, so that request is repeated when it ends.
 */
export async function refreshQueries(queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(query => query.state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  await queryClient.invalidateQueries({
    predicate: query => loadingQueries.includes(query),
  });
}
