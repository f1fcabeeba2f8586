import {
  useInfiniteQuery,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { listReports, type ReportPage } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { keepFirstPage, PAGED_QUERY_OPTIONS } from '../../api/paging';
import { useDevicePoint } from '../device/useDevicePoint';
import { reportKeys } from '../reports/reportKeys';
import { useExploreParams } from './useExploreParams';

export function useExploreReports() {
  const queryClient = useQueryClient();
  const devicePoint = useDevicePoint();
  const { params, originParams, origin, isAwaitingOrigin } = useExploreParams();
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

  const reorderByDistance = useEffectEvent(() => {
    queryClient.invalidateQueries({
      queryKey: reportKeys.list({ sort: 'nearest' }),
      refetchType: 'none',
    });
    if (params.sort === 'nearest' && devicePoint && origin === devicePoint) {
      // A first request that is still running has the previous position.
      queryClient.cancelQueries({ queryKey }).then(() => query.refetch());
    }
  });
  useEffect(() => reorderByDistance(), [devicePoint]);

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
