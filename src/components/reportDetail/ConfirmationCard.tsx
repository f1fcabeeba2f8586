import { StyleSheet, View } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { ACKNOWLEDGEMENT_CONFIRM_COUNT } from '../../config/activity';
import { spacing } from '../../config/theme';
import { formatCount, formatNumber } from '../../utils/formatQuantity';
import { isUnresolved } from '../../utils/reportRules';
import Card from '../ui/Card';
import ProgressBar from '../ui/ProgressBar';
import Text from '../ui/Text';

type Props = { report: ReportDetail };

function describeConfirmers({
  confirmCount,
  hasConfirmed,
}: ReportDetail): string {
  if (confirmCount === 0) {
    return 'No confirmations yet';
  }
  if (!hasConfirmed) {
    return `${formatCount(confirmCount, 'neighbour')} confirmed this`;
  }
  return confirmCount === 1
    ? 'You confirmed this'
    : `You and ${formatCount(confirmCount - 1, 'other')} confirmed this`;
}

function countMissingConfirmations({
  status,
  confirmCount,
}: ReportDetail): number {
  // A reopened report keeps its confirmations, and needs one new one.
  return status === 'open'
    ? Math.max(ACKNOWLEDGEMENT_CONFIRM_COUNT - confirmCount, 1)
    : 0;
}

function describeMissingConfirmations(missingCount: number): string {
  if (missingCount === 0) {
    return 'The community agrees that this is a problem.';
  }
  return missingCount === ACKNOWLEDGEMENT_CONFIRM_COUNT
    ? `With ${missingCount} confirmations, it will be acknowledged by the community.`
    : `${missingCount} more and it is acknowledged by the community.`;
}

export default function ConfirmationCard({ report }: Props) {
  const missingCount = countMissingConfirmations(report);

  if (report.confirmCount === 0 && !isUnresolved(report)) {
    return null;
  }
  return (
    <Card variant="muted" style={styles.card}>
      <View aria-live="polite" collapsable={false} style={styles.counts}>
        <Text variant="bodyStrong" style={styles.confirmers}>
          {describeConfirmers(report)}
        </Text>
        {report.followerCount > 0 && (
          <Text variant="caption" color="textMuted">
            {formatNumber(report.followerCount)} following
          </Text>
        )}
      </View>
      {isUnresolved(report) && (
        <>
          <ProgressBar
            label="Confirmations"
            progress={1 - missingCount / ACKNOWLEDGEMENT_CONFIRM_COUNT}
            segmentCount={ACKNOWLEDGEMENT_CONFIRM_COUNT}
          />
          <Text variant="caption" color="textMuted">
            {describeMissingConfirmations(missingCount)}
          </Text>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  confirmers: { flexShrink: 1 },
});
