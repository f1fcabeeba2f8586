import { useInfiniteQuery } from '@tanstack/react-query';
import {
  listReports,
  type ListReportsData,
  type ReportSummary,
} from '../../api/generated';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { formatBbox, getBoundsAround } from '../../utils/bbox';
import { reportKeys } from '../reports/reportKeys';

// About 2 km.
const NEARBY_DEGREES = 0.018;

function buildNearbyQuery({
  lat,
  lng,
}: ReportSummary): NonNullable<ListReportsData['query']> {
  const bbox = formatBbox(getBoundsAround({ lat, lng }, NEARBY_DEGREES));
  return { bbox, sort: 'nearest', lat, lng };
}

/** The other reports that match `searchText`, or the nearest if it is empty. */
export function useOriginalCandidates(
  report: ReportSummary,
  searchText: string,
) {
  const filters = searchText ? { q: searchText } : buildNearbyQuery(report);

  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: reportKeys.list({ ...filters, excludedId: report.id }),
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filters, ...pageParam };
      const { data } = await listReports({ query, signal });
      const items = data.items.filter(item => item.id !== report.id);
      return { ...data, items };
    },
  });
}
