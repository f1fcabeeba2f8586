import { useState } from 'react';

type Result<Data> = { data: Data | undefined; error: Error | null };

/**
 * Follows a query across changes of its key. Returns the last data that it
 * loaded, and the error of the last request that ended, if that one failed.
 */
export function useLastResult<Data>(query: Result<Data>): Result<Data> {
  const [last, setLast] = useState<Result<Data>>({
    data: undefined,
    error: null,
  });
  const data = query.data ?? last.data;
  const error = query.data || query.error ? query.error : last.error;

  if (data !== last.data || error !== last.error) {
    setLast({ data, error });
  }
  return { data, error };
}
