import type { QueryKey, UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '../api/queryClient';

/**
 * Follows a query across changes of its key. Returns the last data that it
 * loaded, and the error of the last request that ended, if that one failed.
 */
export function useLastResult<Data>(
  { data, error, fetchStatus }: UseQueryResult<Data>,
  queryKey: QueryKey,
): { data?: Data; error: Error | null } {
  const [loaded, setLoaded] = useState<{ data: Data; queryKey: QueryKey }>();
  const [lastError, setLastError] = useState(error);
  const dataKey = data === undefined && loaded ? loaded.queryKey : queryKey;
  // The cache has any later edit; the copy in state outlasts garbage collection.
  const cachedData = queryClient.getQueryData<Data>(dataKey);

  if (cachedData !== undefined && cachedData !== loaded?.data) {
    setLoaded({ data: cachedData, queryKey: dataKey });
  }
  if (fetchStatus === 'idle' && error !== lastError) {
    setLastError(error);
  }
  return { data: loaded?.data, error: lastError };
}
