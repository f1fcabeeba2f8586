import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { FLAG_REASONS, MODERATION_ACTIONS } from '../../config/moderation';
import { spacing } from '../../config/theme';
import { formatRelativeTime } from '../../utils/ghanaTime';
import { describeAction } from '../../utils/moderation';
import Badge from '../ui/Badge';
import Divider from '../ui/Divider';
import Icon from '../ui/Icon';
import Text from '../ui/Text';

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
      {lastAction && (
        <View style={styles.row}>
          <Icon
            name={MODERATION_ACTIONS[lastAction.kind].icon}
            color={MODERATION_ACTIONS[lastAction.kind].tone}
            size={18}
          />
          <Text variant="captionStrong" style={styles.action}>
            {describeAction(lastAction)}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatRelativeTime(lastAction.createdAt)}
          </Text>
        </View>
      )}
      {lastAction && <Divider />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, marginBottom: 10 },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.sm },
  reasons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  targetName: { marginTop: 2 },
  action: { flex: 1 },
});
