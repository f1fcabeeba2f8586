import { useMutation, type InfiniteData } from '@tanstack/react-query';
import {
  markNotificationsRead,
  type MarkNotificationsReadRequest,
  type NotificationPage,
} from '../../api/generated';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { notificationKeys } from './notificationKeys';

function markPageRead(
  page: NotificationPage,
  { reportId }: MarkNotificationsReadRequest,
): NotificationPage {
  const items = page.items.map(item =>
    !reportId || item.reportId === reportId ? { ...item, isRead: true } : item,
  );
  return { ...page, items };
}

/** Marks the notifications about `reportId`, or all of them without it. */
export function useMarkNotificationsRead() {
  return useMutation({
    mutationFn: (body: MarkNotificationsReadRequest) =>
      markNotificationsRead({ body }),
    async onSuccess(_response, body) {
      // A request in flight may predate the change, so it is restarted.
      const listFilter = { queryKey: notificationKeys.list };
      const wasFetching = queryClient.isFetching(listFilter) > 0;
      await queryClient.cancelQueries(listFilter);
      // Editing the cache saves downloading every loaded page again.
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        notificationKeys.list,
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => markPageRead(page, body)),
          },
      );
      if (wasFetching) {
        refreshQueries(notificationKeys.list);
      }
      return refreshQueries(notificationKeys.unreadCount);
    },
  });
}
