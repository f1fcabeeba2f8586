import { StyleSheet, View } from 'react-native';
import { spacing, type Tone } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useOutboxItems } from '../../hooks/outbox/useOutboxItems';
import { describeFailure } from '../../services/outbox/actions';
import { isFirstInQueue } from '../../services/outbox/scheduler';
import type { OutboxItem } from '../../services/outbox/types';
import { formatTimestamp } from '../../utils/ghanaTime';
import Icon, { type IconName } from '../ui/Icon';
import Text from '../ui/Text';

type Props = { item: OutboxItem };

const STATES: Record<
  OutboxItem['state'],
  { label: string; icon: IconName; tone: Tone }
> = {
  queued: {
    label: 'Waiting to upload',
    icon: 'clock-outline',
    tone: 'warning',
  },
  uploading: { label: 'Uploading', icon: 'cloud-upload-outline', tone: 'info' },
  failed: {
    label: 'Could not upload',
    icon: 'alert-circle-outline',
    tone: 'danger',
  },
};

function explainState(
  item: OutboxItem,
  isOffline: boolean,
  isBlocked: boolean,
): string {
  const { action, state, lastError } = item;
  if (
    lastError === 'storage_error' ||
    lastError === 'discard_error' ||
    lastError === 'file_missing'
  ) {
    return describeFailure(action, lastError);
  }
  const reason =
    lastError && lastError !== 'network_error'
      ? `${describeFailure(action, lastError)}\n`
      : '';
  if (state === 'failed') {
    const subject = action.kind === 'update' ? 'Your update' : 'It';
    return `${reason}${subject} is still saved on this phone.`;
  }
  if (isOffline && !item.isRateLimited) {
    return 'Sends when you are back online.';
  }
  if (state === 'queued' && isBlocked) {
    return 'Sends after what is already waiting for this report.';
  }
  if (state === 'queued' && item.nextAttemptAt > 0) {
    return `${reason}Next try: ${formatTimestamp(
      new Date(item.nextAttemptAt).toISOString(),
    )}`;
  }
  return 'Keep Dawuro open.';
}

export default function OutboxItemStatus({ item }: Props) {
  const isOffline = useIsOffline();
  const isBlocked = !isFirstInQueue(item, useOutboxItems(item.action.reportId));
  const { label, icon, tone } = STATES[item.state];

  return (
    <View aria-live="polite" collapsable={false}>
      <View style={styles.state}>
        <Icon name={icon} size={16} color={tone} />
        <Text variant="label" color={tone} style={styles.label}>
          {item.lastError === 'discard_error' ? 'Not discarded' : label}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        {explainState(item, isOffline, isBlocked)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flex: 1 },
});
