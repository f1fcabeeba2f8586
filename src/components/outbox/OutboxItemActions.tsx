import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useOutboxItemActions } from '../../hooks/outbox/useOutboxItemActions';
import { retryOutboxItem } from '../../services/outbox/outbox';
import { MANUAL_RETRY_ERRORS } from '../../services/outbox/retryPolicy';
import type { OutboxItem } from '../../services/outbox/types';
import Button from '../ui/Button';

type Props = { item: OutboxItem };

export default function OutboxItemActions({ item }: Props) {
  const { edit, discard } = useOutboxItemActions(item);
  const isOffline = useIsOffline();
  const hasFailed = item.state === 'failed';
  const hasDiscardFailed = item.lastError === 'discard_error';
  const isBackingOff =
    item.state === 'queued' &&
    item.attempts > 0 &&
    !item.isRateLimited &&
    !isOffline;
  const canRetry =
    (hasFailed || isBackingOff) &&
    !hasDiscardFailed &&
    item.lastError !== 'file_missing';
  // An update stays in the outbox while it is edited, so it must not be due.
  const isEditable =
    item.action.kind === 'report' ||
    (item.action.kind === 'update' && hasFailed);

  return (
    <View style={styles.actions}>
      {canRetry && (
        <Button
          label="Retry"
          icon="refresh"
          variant={
            MANUAL_RETRY_ERRORS.includes(item.lastError)
              ? 'primary'
              : 'secondary'
          }
          size="compact"
          isDisabled={edit.isPending || discard.isPending}
          onPress={() => retryOutboxItem(item)}
          style={styles.button}
        />
      )}
      {isEditable && !hasDiscardFailed && (
        <Button
          label="Edit"
          variant="secondary"
          size="compact"
          isBusy={edit.isPending}
          isDisabled={discard.isPending}
          onPress={edit.mutate}
          style={styles.button}
        />
      )}
      <Button
        label="Discard"
        variant="secondary"
        size="compact"
        isBusy={discard.isPending}
        isDisabled={edit.isPending}
        onPress={discard.mutate}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
