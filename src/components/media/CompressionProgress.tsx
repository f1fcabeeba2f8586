import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import Button from '../ui/Button';
import Card from '../ui/Card';
import IconTile from '../ui/IconTile';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

type Props = { fraction: number; onCancel(): void };

export default function CompressionProgress({ fraction, onCancel }: Props) {
  return (
    <Card variant="muted" style={styles.card}>
      <View style={styles.row}>
        <IconTile icon="video-outline" tone="warning" />
        <View style={styles.fill}>
          <Text variant="cardTitle">Preparing video</Text>
          <Text variant="caption" color="textSecondary">
            Making it smaller to save data.
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <ProgressBar
          progress={fraction}
          label="Preparing video"
          style={styles.fill}
        />
        <Text variant="label" align="right" style={styles.percent}>
          {`${Math.round(fraction * 100)}%`}
        </Text>
      </View>
      <Button
        label="Cancel"
        variant="secondary"
        size="compact"
        onPress={onCancel}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  fill: { flex: 1 },
  percent: { minWidth: 36, fontVariant: ['tabular-nums'] },
});
