import type { QueryKey } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '../api/queryClient';

type Result<Data> = { data?: Data; error: Error | null };

/**
 * Follows a query across changes of its key. Returns the last data that it
 * loaded, and the error of the last request that ended, if that one failed.
 */
export function useLastResult<Data>(
  { data, error }: Result<Data>,
  queryKey: QueryKey,
): Result<Data> {
  const [loaded, setLoaded] = useState<{ data: Data; queryKey: QueryKey }>();
  const [lastError, setLastError] = useState(error);
  const hasSettled = data !== undefined || error !== null;
  const dataKey = data === undefined && loaded ? loaded.queryKey : queryKey;
  // The cache has any later edit; the copy in state outlasts garbage collection.
  const cachedData = queryClient.getQueryData<Data>(dataKey);

  if (cachedData !== undefined && cachedData !== loaded?.data) {
    setLoaded({ data: cachedData, queryKey: dataKey });
  }
  if (hasSettled && error !== lastError) {
    setLastError(error);
  }
  return { data: loaded?.data, error: lastError };
}
