import { StyleSheet } from 'react-native';
import type { NotificationResponse } from '../../api/generated';
import NotificationCard from '../../components/alerts/NotificationCard';
import NotificationCardSkeleton from '../../components/alerts/NotificationCardSkeleton';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SectionLabel from '../../components/ui/SectionLabel';
import Skeleton from '../../components/ui/Skeleton';
import TextLink from '../../components/ui/TextLink';
import { spacing } from '../../config/theme';
import { useMarkNotificationsRead } from '../../hooks/notifications/useMarkNotificationsRead';
import { useNotifications } from '../../hooks/notifications/useNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useUnreadCount } from '../../hooks/notifications/useUnreadCount';
import type { ScreenProps } from '../../navigation/types';
import { showErrorToast } from '../../stores/toastStore';
import { countCalendarDaysSince } from '../../utils/ghanaTime';

function getNotificationKey({ id }: NotificationResponse): string {
  return id;
}

function getDayHeading({ createdAt }: NotificationResponse): string {
  return countCalendarDaysSince(createdAt) > 0 ? 'Earlier' : 'Today';
}

export default function NotificationsScreen({
  navigation,
}: ScreenProps<'Notifications'>) {
  const query = useNotifications();
  const unreadCount = useUnreadCount();
  const markReadMutation = useMarkNotificationsRead();
  const openNotification = useOpenNotification();
  // The list can be newer than the count, and the count covers unloaded pages.
  const hasUnread =
    unreadCount > 0 || query.data?.pages[0].items.some(item => !item.isRead);

  function markAllNotificationsRead() {
    markReadMutation.mutate({}, { onError: showErrorToast });
  }

  function renderNotification(
    item: NotificationResponse,
    index: number,
    items: NotificationResponse[],
  ) {
    const sectionTitle = getDayHeading(item);
    const startsSection =
      index === 0 || getDayHeading(items[index - 1]) !== sectionTitle;
    return (
      <>
        {startsSection && (
          <SectionLabel style={styles.sectionLabel}>
            {sectionTitle}
          </SectionLabel>
        )}
        <NotificationCard notification={item} onPress={openNotification} />
      </>
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title="Notifications"
        trailing={
          hasUnread && (
            <TextLink
              label="Mark all read"
              size="compact"
              isDisabled={markReadMutation.isPending}
              onPress={markAllNotificationsRead}
            />
          )
        }
      />
      <PagedList
        query={query}
        renderItem={renderNotification}
        getItemKey={getNotificationKey}
        skeleton={<NotificationCardSkeleton />}
        skeletonHeader={
          <Skeleton width={64} height={16} style={styles.labelSkeleton} />
        }
        emptyState={
          <EmptyState
            icon="bell-outline"
            title="No notifications yet"
            message="Updates on your reports, and on the ones you follow, will appear here."
            action={{
              label: 'Choose alerts',
              onPress: () => navigation.navigate('AlertSettings'),
            }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: spacing.sm, marginBottom: spacing.md },
  labelSkeleton: { marginTop: spacing.sm },
});
