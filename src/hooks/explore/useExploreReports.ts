import { useInfiniteQuery, type InfiniteData } from '@tanstack/react-query';
import { listReports, type ReportPage } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { keepFirstPage, PAGED_QUERY_OPTIONS } from '../../api/paging';
import { queryClient } from '../../api/queryClient';
import { reportKeys } from '../reports/reportKeys';
import { useExploreParams } from './useExploreParams';

export function useExploreReports() {
  const { params, originParams, isAwaitingOrigin } = useExploreParams();
  // The key omits the position, so that the next launch finds the saved page.
  const queryKey = reportKeys.list(params);
  const query = useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam, signal }) =>
      (
        await listReports({
          query: { ...params, ...originParams, ...pageParam },
          signal,
        })
      ).data,
    enabled: !isAwaitingOrigin,
    ...PAGED_QUERY_OPTIONS,
    ...SAVED_QUERY_OPTIONS,
  });

  /** Drops the later pages first, because a refetch downloads each one again. */
  function refreshFirstPage() {
    queryClient.setQueryData<InfiniteData<ReportPage>>(
      queryKey,
      data => data && keepFirstPage(data),
    );
    return query.refetch();
  }

  return { query, refreshFirstPage };
}
