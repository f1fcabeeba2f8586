import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { FLAG_REASONS } from '../../config/moderation';
import { spacing } from '../../config/theme';
import Badge from '../ui/Badge';
import Divider from '../ui/Divider';
import Text from '../ui/Text';
import LastActionRow from './LastActionRow';

type Props = { item: QueueItem };

export default function QueueCardHeader({ item }: Props) {
  const { lastAction, reasons } = item;

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        <View style={styles.reasons}>
          {reasons.map(({ reason, flagCount }) => (
            <Badge
              key={reason}
              icon="flag"
              tone={item.state === 'pending' ? 'danger' : 'neutral'}
              label={`${FLAG_REASONS[reason].label} · ${flagCount}`}
            />
          ))}
          {reasons.length === 0 && <Badge label="Not flagged" />}
        </View>
        <Text variant="caption" color="textMuted" style={styles.targetName}>
          {item.targetType === 'report'
            ? `Report ${item.report.reportNumber}`
            : 'Comment'}
        </Text>
      </View>
      {lastAction && <LastActionRow action={lastAction} />}
      {lastAction && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  reasons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  targetName: { marginTop: 2 },
});
