import {
  useMutation,
  useQueryClient,
  type InfiniteData,
} from '@tanstack/react-query';
import {
  markNotificationsRead,
  type MarkNotificationsReadRequest,
  type NotificationPage,
} from '../../api/generated';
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
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: MarkNotificationsReadRequest) =>
      markNotificationsRead({ body }),
    onSuccess(_response, body) {
      // Editing the cache saves downloading every loaded page again.
      queryClient.setQueryData<InfiniteData<NotificationPage>>(
        notificationKeys.list,
        data =>
          data && {
            ...data,
            pages: data.pages.map(page => markPageRead(page, body)),
          },
      );
      // A response that is on its way may predate the change.
      queryClient.invalidateQueries({
        queryKey: notificationKeys.list,
        fetchStatus: 'fetching',
      });
      return queryClient.invalidateQueries({
        queryKey: notificationKeys.unreadCount,
      });
    },
  });
}
