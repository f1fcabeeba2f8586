import { StyleSheet, View } from 'react-native';
import type { ReportCategory, StatisticsResponse } from '../../api/generated';
import { spacing } from '../../config/theme';
import { openReport } from '../../navigation/openReport';
import type { AreaParams } from '../../hooks/statistics/useStatistics';
import { openNewReport } from '../../navigation/signInFlow';
import { formatNumber, formatTimeSpan } from '../../utils/formatQuantity';
import ReportCard from '../reports/ReportCard';
import EmptyState from '../ui/EmptyState';
import SectionLabel from '../ui/SectionLabel';
import Text from '../ui/Text';
import CategoryRanking from './CategoryRanking';
import FigureCard from './FigureCard';
import OpenDataLinks from './OpenDataLinks';
import TrendChart from './TrendChart';

type Props = {
  statistics: StatisticsResponse;
  params: AreaParams;
  exportCategory: ReportCategory | undefined;
  onChangeExportCategory(category: ReportCategory | undefined): void;
};

export default function AreaFigures({
  statistics,
  params,
  exportCategory,
  onChangeExportCategory,
}: Props) {
  const { reportCount, resolvedCount, medianResolutionS, mostConfirmed } =
    statistics;

  if (reportCount === 0) {
    return (
      <EmptyState
        icon="chart-box-outline"
        title="Nothing reported here"
        message={`There are no reports within ${params.radiusKm}\u00a0km from the last ${params.days} days.`}
        action={{
          label: 'Report an issue',
          icon: 'plus',
          onPress: openNewReport,
        }}
      />
    );
  }
  return (
    <>
      <View style={styles.figures}>
        <FigureCard value={formatNumber(reportCount)} label="reported" />
        <FigureCard value={formatNumber(resolvedCount)} label="resolved" />
        {medianResolutionS !== null && (
          <FigureCard
            value={formatTimeSpan(medianResolutionS)}
            label="to resolve"
          />
        )}
      </View>
      <SectionLabel style={styles.label}>
        {statistics.bucketDays === 1 ? 'Day by day' : 'Week by week'}
      </SectionLabel>
      <TrendChart buckets={statistics.buckets} endsAt={statistics.endsAt} />
      <SectionLabel style={styles.label}>Most reported</SectionLabel>
      <CategoryRanking categories={statistics.categories} />
      {mostConfirmed.length > 0 && (
        <SectionLabel style={styles.label}>
          Most confirmed, not fixed yet
        </SectionLabel>
      )}
      {mostConfirmed.map(report => (
        <ReportCard key={report.id} report={report} onPress={openReport} />
      ))}
      <SectionLabel style={styles.label}>Open data</SectionLabel>
      <OpenDataLinks
        statistics={statistics}
        params={params}
        category={exportCategory}
        onChangeCategory={onChangeExportCategory}
      />
      <Text variant="caption" color="textMuted">
        These figures cover the reports that residents posted in this period,
        and are not official. The time to resolve is the median. Downloads hold
        no reporters’ names.
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  label: { marginTop: spacing.sm },
});
