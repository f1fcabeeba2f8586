import { QueryClient } from '@tanstack/react-query';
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
