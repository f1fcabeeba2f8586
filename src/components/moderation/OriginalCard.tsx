import { StyleSheet } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useMarkDuplicate } from '../../hooks/moderation/useMarkDuplicate';
import { openReport } from '../../navigation/openReport';
import ReportCard from '../reports/ReportCard';
import Button from '../ui/Button';
import Card from '../ui/Card';

type Props = { duplicate: ReportSummary; candidate: ReportSummary };

export default function OriginalCard({ duplicate, candidate }: Props) {
  const markDuplicate = useMarkDuplicate(duplicate, candidate);

  return (
    <Card style={styles.card}>
      <ReportCard
        variant="plain"
        report={candidate}
        origin={duplicate}
        onPress={openReport}
      />
      <Button
        label={`Choose report ${candidate.reportNumber}`}
        variant="secondary"
        size="compact"
        {...markDuplicate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
