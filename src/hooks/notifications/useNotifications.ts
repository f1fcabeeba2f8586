import { useInfiniteQuery } from '@tanstack/react-query';
import { listNotifications } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { notificationKeys } from './notificationKeys';

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: async ({ pageParam, signal }) =>
      (await listNotifications({ query: pageParam, signal })).data,
    initialPageParam: {},
    getNextPageParam: ({ nextPage, createdBefore }) =>
      nextPage === null ? null : { page: nextPage, createdBefore },
    ...SAVED_QUERY_OPTIONS,
  });
}
