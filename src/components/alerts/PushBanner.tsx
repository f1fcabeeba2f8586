import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { NotificationResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { createThemedStyles } from '../../hooks/theme/createThemedStyles';
import {
  hidePushBanner,
  usePushBannerStore,
} from '../../stores/pushBannerStore';
import { useActiveToastStore } from '../../stores/toastStore';
import Card from '../ui/Card';
import IconButton from '../ui/IconButton';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import NotificationIcon from './NotificationIcon';

const BANNER_DURATION_MS = 8000;

function formatLabel({ headline, reportTitle }: NotificationResponse): string {
  return `New alert, ${headline}, ${reportTitle}`;
}

export default function PushBanner() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The banner waits for a toast, which has the same position.
  const hasToast = useActiveToastStore(state => state.toast !== null);
  const notification = usePushBannerStore(state =>
    hasToast ? null : state.notification,
  );
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (!notification) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(formatLabel(notification));
    const timeout = setTimeout(hidePushBanner, BANNER_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notification]);
  // On Android, the store outlives the activity.
  useEffect(() => hidePushBanner, []);

  if (!notification) {
    return null;
  }
  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <Card variant="floating" style={styles.card}>
        <Touchable
          aria-label={formatLabel(notification)}
          onPress={() => {
            hidePushBanner();
            openNotification(notification);
          }}
          style={styles.content}
        >
          <NotificationIcon kind={notification.kind} />
          <View style={styles.text}>
            <Text variant="bodyStrong">{notification.headline}</Text>
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {notification.reportTitle}
            </Text>
          </View>
        </Touchable>
        <IconButton
          icon="close"
          label="Dismiss alert"
          onPress={hidePushBanner}
        />
      </Card>
    </Animated.View>
  );
}

const useStyles = createThemedStyles(colors =>
  StyleSheet.create({
    container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      padding: 0,
      borderColor: colors.primary,
      backgroundColor: colors.primarySoft,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingVertical: spacing.md,
      paddingLeft: spacing.md,
    },
    text: { flex: 1 },
  }),
);
