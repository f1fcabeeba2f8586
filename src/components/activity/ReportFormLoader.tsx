import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ReportDetail } from '../../api/generated';
import { sizes, spacing } from '../../config/theme';
import { useReport } from '../../hooks/reports/useReport';
import ReportFallback from '../reportDetail/ReportFallback';
import Skeleton from '../ui/Skeleton';

type Props = { reportId: string; renderForm(report: ReportDetail): ReactNode };

/**
 * Gives a form the report as it first loaded. A later live update, or the cache
 * reset at the end of a session, must not unmount the form with its text.
 */
export default function ReportFormLoader({ reportId, renderForm }: Props) {
  const query = useReport(reportId);
  const [report, setReport] = useState(query.data);

  if (!report && query.data) {
    setReport(query.data);
  }
  if (report) {
    return renderForm(report);
  }
  return (
    <ReportFallback
      query={query}
      skeleton={
        <View style={styles.skeleton}>
          <Skeleton width="70%" height={24} />
          <Skeleton height={sizes.input} />
          <Skeleton height={2 * sizes.input} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.lg, padding: spacing.lg },
});
