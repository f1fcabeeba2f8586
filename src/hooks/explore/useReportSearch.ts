import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { listReports } from '../../api/generated';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { SEARCH_DEBOUNCE_MS } from '../../config/search';
import { reportKeys } from '../reports/reportKeys';
import { useIsOffline } from '../device/useIsOffline';
import { useExploreParams } from './useExploreParams';

export function useReportSearch(text: string) {
  const [q] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const { params, originParams, isAwaitingOrigin } = useExploreParams();
  const isOffline = useIsOffline();
  const searchParams = { ...params, ...originParams, q };

  return useInfiniteQuery({
    queryKey: reportKeys.list(searchParams),
    queryFn: async ({ pageParam, signal }) =>
      (await listReports({ query: { ...searchParams, ...pageParam }, signal }))
        .data,
    enabled: q !== '' && !isAwaitingOrigin,
    // Offline, the previous search's results would never be replaced.
    placeholderData: q && !isOffline ? keepPreviousData : undefined,
    ...PAGED_QUERY_OPTIONS,
  });
}
