import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { getActionMedia } from '../../services/outbox/actions';
import type { OutboxItem } from '../../services/outbox/types';
import { useUploadProgressStore } from '../../stores/outboxStore';
import { formatBytes } from '../../utils/formatQuantity';
import { getTotalBytes } from '../../utils/mediaSize';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

type Props = { item: OutboxItem };

export default function UploadProgress({ item }: Props) {
  const progress = useUploadProgressStore(state => state[item.localId] ?? 0);
  const totalBytes = getTotalBytes(getActionMedia(item.action));

  if (totalBytes === 0) {
    return null;
  }
  return (
    <View style={styles.container}>
      <ProgressBar progress={progress} label="Upload progress" />
      <Text variant="caption" color="textMuted" align="center">
        {formatBytes(progress * totalBytes)} of {formatBytes(totalBytes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.xs },
});
