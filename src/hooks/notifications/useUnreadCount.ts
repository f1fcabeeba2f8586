import { useIsFocused } from '@react-navigation/native';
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
    // With push off, no event announces a notification, so each focus refetches a stale count.
    subscribed: useIsFocused(),
    ...SAVED_QUERY_OPTIONS,
  });
  return data?.unreadCount ?? 0;
}
