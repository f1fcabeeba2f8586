import { useQuery } from '@tanstack/react-query';
import { listReports } from '../../api/generated';
import { useExploreParams } from './useExploreParams';
import { useOnNewReports } from './useOnNewReports';

/** True once a report that matches the filters is newer than `listedAt`. */
export function useHasNewReports(listedAt: string | undefined): boolean {
  const { params } = useExploreParams();
  const { data: newestAt, refetch } = useQuery({
    queryKey: ['newestReportTime', params],
    queryFn: async ({ signal }) => {
      const { data } = await listReports({ query: params, signal });
      return data.items.length > 0 ? Date.parse(data.items[0].createdAt) : 0;
    },
    enabled: false,
  });
  const hasNewReports = Boolean(
    listedAt && newestAt && newestAt > Date.parse(listedAt),
  );

  useOnNewReports(() => {
    if (params.sort === 'newest' && !hasNewReports) {
      refetch();
    }
  });

  return hasNewReports;
}
