import { StyleSheet, View } from 'react-native';
import type { ReportSummary } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useClusterReports } from '../../hooks/explore/useClusterReports';
import { useExploreParams } from '../../hooks/explore/useExploreParams';
import type { ClusterMarker } from '../../hooks/explore/useMapMarkers';
import { openReport } from '../../navigation/openReport';
import { formatCount } from '../../utils/formatQuantity';
import { isInsideBounds } from '../../utils/geo';
import ReportCard from '../reports/ReportCard';
import ReportCardSkeleton from '../reports/ReportCardSkeleton';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import PagedListFooter from '../ui/PagedListFooter';
import SectionLabel from '../ui/SectionLabel';
import PreviewFallback from './PreviewFallback';

type Props = {
  cluster: ClusterMarker;
  /** The saved page of the list, for when the cluster's own list does not load. */
  savedReports?: ReportSummary[];
};

export default function ClusterPreview({ cluster, savedReports = [] }: Props) {
  const query = useClusterReports(cluster);
  const { origin } = useExploreParams();
  const savedMembers = savedReports.filter(report =>
    cluster.memberBounds.some(bounds => isInsideBounds(report, bounds)),
  );
  const reports = query.data ?? savedMembers;
  // The cluster's own count dates from the tap, and ignores the user's blocks.
  const reportCount =
    query.data && !query.hasNextPage ? reports.length : cluster.reportCount;

  if (reportCount === 0) {
    return <Notice message="These reports are no longer available" />;
  }
  return (
    <View style={styles.preview}>
      <SectionLabel>{`${formatCount(
        reportCount,
        'report',
      )} around here`}</SectionLabel>
      {reports.map(report => (
        <ReportCard
          key={report.id}
          report={report}
          origin={origin}
          onPress={openReport}
        />
      ))}
      {!query.data && reports.length < reportCount && (
        <PreviewFallback query={query} />
      )}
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
