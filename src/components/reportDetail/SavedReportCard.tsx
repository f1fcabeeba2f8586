import { StyleSheet } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useRelativeTime } from '../../hooks/useRelativeTime';
import ReportCardContent from '../reports/ReportCardContent';
import Card from '../ui/Card';

type Props = { report: ReportSummary };

/** A list's card that cannot be pressed, because its report is already open. */
export default function SavedReportCard({ report }: Props) {
  const relativeTime = useRelativeTime(report.createdAt);

  return (
    <Card style={styles.card}>
      <ReportCardContent report={report} relativeTime={relativeTime} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { margin: spacing.lg } });
