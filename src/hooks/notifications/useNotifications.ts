import { useInfiniteQuery } from '@tanstack/react-query';
import { listNotifications } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { notificationKeys } from './notificationKeys';

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: async ({ pageParam, signal }) =>
      (await listNotifications({ query: pageParam, signal })).data,
    ...PAGED_QUERY_OPTIONS,
    ...SAVED_QUERY_OPTIONS,
  });
}
