import type { UseQueryResult } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import OfflineBanner from './OfflineBanner';

type Props = {
  query: Pick<UseQueryResult<unknown>, 'data' | 'error' | 'isRefetchError'>;
};

/** Shown while the data of `query` cannot be refreshed. */
export default function SavedResultsBanner({ query }: Props) {
  const isOffline = useIsOffline();

  if (query.data === undefined || !(isOffline || query.isRefetchError)) {
    return null;
  }
  // A phone whose data bundle has run out still reports a connection.
  return isOffline || hasErrorCode(query.error, 'network_error') ? (
    <OfflineBanner />
  ) : (
    <OfflineBanner message="Could not refresh, showing saved results" />
  );
}
