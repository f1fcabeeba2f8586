import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config/theme';
import { useClusterReports } from '../../hooks/explore/useClusterReports';
import type { ClusterMarker } from '../../hooks/explore/useMapMarkers';
import { openReport } from '../../navigation/openReport';
import { formatCount } from '../../utils/formatQuantity';
import ReportCard from '../reports/ReportCard';
import ReportCardSkeleton from '../reports/ReportCardSkeleton';
import Button from '../ui/Button';
import PagedListFooter from '../ui/PagedListFooter';
import SectionLabel from '../ui/SectionLabel';
import PreviewFallback from './PreviewFallback';

type Props = { cluster: ClusterMarker };

export default function ClusterPreview({ cluster }: Props) {
  const query = useClusterReports(cluster);
  const reports = query.data;
  // The cluster's own count dates from the tap, and ignores the user's blocks.
  const reportCount =
    reports && !query.hasNextPage ? reports.length : cluster.reportCount;

  return (
    <View style={styles.preview}>
      <SectionLabel>{`${formatCount(
        reportCount,
        'report',
      )} around here`}</SectionLabel>
      {!reports && <PreviewFallback query={query} />}
      {reports?.map(report => (
        <ReportCard key={report.id} report={report} onPress={openReport} />
      ))}
      {query.hasNextPage && !query.isFetching && !query.isError && (
        <Button
          label="Show more"
          variant="secondary"
          size="compact"
          onPress={query.fetchNextPage}
        />
      )}
      <PagedListFooter query={query} skeleton={<ReportCardSkeleton />} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: spacing.md },
});
