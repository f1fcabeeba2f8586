import { useQuery } from '@tanstack/react-query';
import { countUnreadNotifications } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { useCurrentUser } from '../../stores/sessionStore';
import { notificationKeys } from './notificationKeys';

export function useUnreadCount(): number {
  const isSignedIn = useCurrentUser() !== undefined;
  const { data } = useQuery({
    queryKey: notificationKeys.unreadCount,
    queryFn: async ({ signal }) =>
      (await countUnreadNotifications({ signal })).data,
    enabled: isSignedIn,
    ...SAVED_QUERY_OPTIONS,
  });
  return data?.unreadCount ?? 0;
}
