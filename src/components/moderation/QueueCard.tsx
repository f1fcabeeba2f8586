import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { QueueItem } from '../../api/generated';
import { sizes, spacing } from '../../config/theme';
import { useOpenReport } from '../../hooks/reports/useOpenReport';
import ReportCard from '../reports/ReportCard';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Text from '../ui/Text';
import Touchable from '../ui/Touchable';
import CommentQuote from './CommentQuote';
import DecisionButtons from './DecisionButtons';
import QueueCardHeader from './QueueCardHeader';
import QueueCardPreview from './QueueCardPreview';

type Props = { item: QueueItem };

export default function QueueCard({ item }: Props) {
  const openReport = useOpenReport();
  const [isExpanded, setIsExpanded] = useState(false);
  const byline = `By ${item.preview.authorName ?? 'a moderator'}`;

  return (
    <Card>
      <QueueCardHeader item={item} />
      {item.targetType === 'report' ? (
        <ReportCard variant="plain" report={item.report} onPress={openReport} />
      ) : (
        <CommentQuote item={item} onPress={openReport} />
      )}
      <Touchable
        aria-label={`Preview, ${byline}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.disclosure}
      >
        <Text variant="caption" color="textMuted" style={styles.byline}>
          {byline}
        </Text>
        <View style={styles.disclosureLabel}>
          <Text variant="label">Preview</Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </View>
      </Touchable>
      {isExpanded && <QueueCardPreview item={item} />}
      <DecisionButtons item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  disclosure: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  byline: { flex: 1 },
  disclosureLabel: { flexDirection: 'row', alignItems: 'center' },
});
