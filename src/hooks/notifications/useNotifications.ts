import { useInfiniteQuery } from '@tanstack/react-query';
import { listNotifications } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { notificationKeys } from './notificationKeys';

export function useNotifications() {
  return useInfiniteQuery({
    queryKey: notificationKeys.list,
    queryFn: async ({ client, pageParam, signal }) => {
      const { data } = await listNotifications({ query: pageParam, signal });
      if (pageParam.page === undefined) {
        // No event announces that a notification's content was hidden or deleted.
        client.invalidateQueries({ queryKey: notificationKeys.unreadCount });
      }
      return data;
    },
    // With push off, no event announces a notification.
    refetchOnMount: 'always',
    ...PAGED_QUERY_OPTIONS,
    ...SAVED_QUERY_OPTIONS,
  });
}
