import { useInfiniteQuery } from '@tanstack/react-query';
import { listFollowedReports, listMyReports } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { reportKeys } from './reportKeys';

const LIST_CALLS = { mine: listMyReports, following: listFollowedReports };

export function useMyReports(
  segment: keyof typeof LIST_CALLS,
  { enabled = true } = {},
) {
  return useInfiniteQuery({
    queryKey: reportKeys[segment](),
    queryFn: async ({ pageParam, signal }) =>
      (await LIST_CALLS[segment]({ query: pageParam, signal })).data,
    enabled,
    ...PAGED_QUERY_OPTIONS,
    ...SAVED_QUERY_OPTIONS,
  });
}
