import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, type Tone } from '../../config/theme';
import { useTheme } from '../../hooks/theme/useTheme';
import {
  clearToasts,
  hideToast,
  useActiveToastStore,
  type ToastKind,
} from '../../stores/toastStore';
import Card from './Card';
import type { IconName } from './Icon';
import IconTile from './IconTile';
import Text from './Text';

const TOAST_KINDS: Record<
  ToastKind,
  { icon: IconName; tone: Tone; durationMs: number }
> = {
  success: { icon: 'check-bold', tone: 'success', durationMs: 3000 },
  info: { icon: 'information-outline', tone: 'info', durationMs: 5000 },
  error: { icon: 'alert-circle-outline', tone: 'danger', durationMs: 6000 },
};

export default function ToastHost() {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useActiveToastStore(state => state.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(
      toast.caption ? `${toast.message} ${toast.caption}` : toast.message,
    );
    const timeout = setTimeout(hideToast, TOAST_KINDS[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);
  // On Android, the store outlives the activity.
  useEffect(() => clearToasts, []);

  if (!toast) {
    return null;
  }
  const { icon, tone } = TOAST_KINDS[toast.kind];

  return (
    <Animated.View
      entering={FadeInUp}
      exiting={FadeOutUp}
      // The toast covers the header, whose buttons must stay usable.
      pointerEvents="none"
      style={[styles.container, { top: insets.top + spacing.sm }]}
    >
      <Card
        variant="floating"
        style={[styles.toast, { borderColor: colors[tone] }]}
      >
        <IconTile icon={icon} tone={tone} shape="circle" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{toast.message}</Text>
          {toast.caption ? (
            <Text variant="caption" color="textSecondary" numberOfLines={1}>
              {toast.caption}
            </Text>
          ) : null}
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  toast: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
