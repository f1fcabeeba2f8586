import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type {
  ActionLogEntry,
  ModerationActionKind,
  SuspensionResponse,
} from '../../api/generated';
import { MODERATION_ACTIONS, TARGET_NOUNS } from '../../config/moderation';
import { spacing } from '../../config/theme';
import { openReport } from '../../navigation/openReport';
import { formatTimestamp } from '../../utils/ghanaTime';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import IconTile from '../ui/IconTile';
import Text from '../ui/Text';

type Props = {
  record: ActionLogEntry | SuspensionResponse;
  kind: ModerationActionKind;
  title: string;
  /** Actions, shown under the text. */
  children?: ReactNode;
};

/** A log entry or a suspension. It opens its target, unless that is deleted. */
export default function RecordCard({ record, kind, title, children }: Props) {
  const { reportId, reportNumber, targetType, text, createdAt } = record;
  const { icon, tone } = MODERATION_ACTIONS[kind];
  const targetName = targetType === 'report' ? 'Report' : 'Comment on report';

  return (
    <Card style={styles.card}>
      <Card
        variant="plain"
        onPress={reportId ? () => openReport(reportId) : undefined}
        style={styles.row}
      >
        <IconTile icon={icon} tone={tone} shape="circle" />
        <View style={styles.text}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="captionStrong" color="textSecondary">
            {`${targetName} ${reportNumber}`}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {reportId ? text : `This ${TARGET_NOUNS[targetType]} was deleted.`}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatTimestamp(createdAt)}
          </Text>
        </View>
        {reportId !== null && <Icon name="chevron-right" color="textMuted" />}
      </Card>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1, gap: 2 },
});
