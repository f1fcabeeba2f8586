import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUnreadCount } from '../../hooks/notifications/useUnreadCount';
import { requireSignIn } from '../../navigation/signInFlow';
import IconButton from '../ui/IconButton';
import UnreadDot from './UnreadDot';

const MAX_SPOKEN_COUNT = 99;

export default function NotificationBell() {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  const spokenCount =
    unreadCount > MAX_SPOKEN_COUNT ? `over ${MAX_SPOKEN_COUNT}` : unreadCount;

  return (
    <View>
      <IconButton
        icon="bell-outline"
        variant="muted"
        label={
          unreadCount > 0
            ? `Notifications, ${spokenCount} unread`
            : 'Notifications'
        }
        onPress={() =>
          requireSignIn(() => navigation.navigate('Notifications'))
        }
      />
      {unreadCount > 0 && <UnreadDot style={styles.dot} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { top: 10, right: 11 },
});
