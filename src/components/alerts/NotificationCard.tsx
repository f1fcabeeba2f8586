import { StyleSheet, View } from 'react-native';
import type { NotificationResponse } from '../../api/generated';
import { resolveApiUrl } from '../../api/urls';
import { spacing } from '../../config/theme';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import Thumbnail from '../reports/Thumbnail';
import Card from '../ui/Card';
import Text from '../ui/Text';
import NotificationIcon from './NotificationIcon';
import UnreadDot from './UnreadDot';

type Props = {
  notification: NotificationResponse;
  onPress(notification: NotificationResponse): void;
};

export default function NotificationCard({ notification, onPress }: Props) {
  const { headline, reportTitle, thumbUrl, isRead } = notification;
  const time = useRelativeTime(notification.createdAt);
  const label = `${headline}, ${reportTitle}, ${time}`;

  return (
    <Card
      variant={isRead ? 'outlined' : 'highlighted'}
      aria-label={isRead ? label : `Unread, ${label}`}
      onPress={() => onPress(notification)}
      style={styles.card}
    >
      <View>
        <NotificationIcon kind={notification.kind} />
        {!isRead && <UnreadDot style={styles.dot} />}
      </View>
      <View style={styles.text}>
        <Text variant="bodyStrong">{headline}</Text>
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {reportTitle}
        </Text>
        <Text variant="caption" color="textMuted">
          {time}
        </Text>
      </View>
      <Thumbnail
        kind={notification.mediaKind}
        uri={thumbUrl && resolveApiUrl(thumbUrl)}
        style={styles.thumbnail}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  dot: { top: -2, right: -2 },
  text: { flex: 1, gap: 2 },
  thumbnail: { width: 52, height: 52 },
});
