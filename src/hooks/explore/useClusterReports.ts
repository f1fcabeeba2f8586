import { useInfiniteQuery } from '@tanstack/react-query';
import { listReports } from '../../api/generated';
import { useExploreStore } from '../../stores/exploreStore';
import type { Bounds } from '../../types/geo';
import { formatBbox } from '../../utils/bbox';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { reportKeys } from '../reports/reportKeys';

export function useClusterReports(bounds: Bounds) {
  const filters = useExploreStore(state => state.filters);
  const params = { ...filters, bbox: formatBbox(bounds) };

  return useInfiniteQuery({
    queryKey: reportKeys.list(params),
    queryFn: async ({ pageParam, signal }) =>
      (await listReports({ query: { ...params, ...pageParam }, signal })).data,
    ...PAGED_QUERY_OPTIONS,
  });
}
