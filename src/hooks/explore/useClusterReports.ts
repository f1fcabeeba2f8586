import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useMutation,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  listReports,
  type ListReportsData,
  type ReportSummary,
} from '../../api/generated';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { queryClient } from '../../api/queryClient';
import {
  useExploreStore,
  type ExploreFilters,
} from '../../stores/exploreStore';
import { formatBbox } from '../../utils/bbox';
import type { MergedCluster } from '../../utils/mergeMarkers';
import { reportKeys } from '../reports/reportKeys';

type ListQuery = ListReportsData['query'];

/** Holds one page of the list for each member of a cluster. */
type ClusterPage = { items: ReportSummary[]; nextQueries: ListQuery[] };

async function fetchClusterPage(
  queries: ListQuery[],
  signal: AbortSignal,
): Promise<ClusterPage> {
  const responses = await Promise.all(
    queries.map(query => listReports({ query, signal })),
  );
  return {
    items: responses.flatMap(({ data }) => data.items),
    nextQueries: responses.flatMap(({ data }, index) => {
      const nextPage = PAGED_QUERY_OPTIONS.getNextPageParam(data);
      return nextPage ? [{ ...queries[index], ...nextPage }] : [];
    }),
  };
}

/** Bounds are rounded outward, so two members can list a report on their shared edge. */
function getUniqueReports({
  pages,
}: InfiniteData<ClusterPage>): ReportSummary[] {
  const reports = pages.flatMap(page => page.items);
  return [...new Map(reports.map(report => [report.id, report])).values()];
}

function buildClusterQueryOptions(
  cluster: MergedCluster,
  filters: ExploreFilters,
) {
  const queries: ListQuery[] = cluster.memberBounds.map(bounds => ({
    ...filters,
    bbox: formatBbox(bounds),
  }));

  return infiniteQueryOptions({
    queryKey: reportKeys.list(queries),
    queryFn: ({ pageParam, signal }) => fetchClusterPage(pageParam, signal),
    initialPageParam: queries,
    getNextPageParam: ({ nextQueries }) =>
      nextQueries.length > 0 ? nextQueries : undefined,
    select: getUniqueReports,
  });
}

export function useClusterReports(cluster: MergedCluster) {
  const filters = useExploreStore(state => state.filters);
  return useInfiniteQuery(buildClusterQueryOptions(cluster, filters));
}

/** Loads the first page of `useClusterReports` on demand. It fails at once offline. */
export function useLoadClusterReports() {
  const filters = useExploreStore(state => state.filters);
  return useMutation({
    mutationFn: (cluster: MergedCluster) =>
      queryClient.infiniteQuery({
        ...buildClusterQueryOptions(cluster, filters),
        networkMode: 'always',
        retry: false,
      }),
  });
}
