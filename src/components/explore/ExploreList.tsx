import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../../config/theme';
import { useExploreParams } from '../../hooks/explore/useExploreParams';
import { useExploreReports } from '../../hooks/explore/useExploreReports';
import { useHasNewReports } from '../../hooks/explore/useHasNewReports';
import { openNewReport } from '../../navigation/signInFlow';
import { useIsFiltered } from '../../stores/exploreStore';
import ReportList from '../reports/ReportList';
import Button from '../ui/Button';
import EmptyState from '../ui/EmptyState';
import ClearFiltersLink from './ClearFiltersLink';

export default function ExploreList() {
  const { params, origin } = useExploreParams();
  const { query, refreshFirstPage } = useExploreReports();
  const hasNewReports = useHasNewReports(query.data?.pages[0].createdBefore);
  const isFiltered = useIsFiltered();
  const [resetCount, setResetCount] = useState(0);

  function showNewReports() {
    setResetCount(resetCount + 1);
    refreshFirstPage();
  }

  return (
    <View style={styles.container}>
      <ReportList
        // A new key starts the list from its top.
        key={JSON.stringify([params, resetCount])}
        query={query}
        origin={origin}
        onRefresh={refreshFirstPage}
        emptyState={
          <EmptyState
            icon="map-marker-plus-outline"
            title="No reports here yet"
            message={
              isFiltered
                ? 'Try another place or fewer filters.'
                : 'Seen a choked gutter or a dark street? Be the first to tell your neighbours.'
            }
            action={{
              label: 'Report an issue',
              icon: 'plus',
              onPress: openNewReport,
            }}
          >
            <ClearFiltersLink />
          </EmptyState>
        }
      />
      {hasNewReports && (
        <Button
          label="New reports"
          icon="arrow-up"
          size="compact"
          isBusy={query.isRefetching}
          onPress={showNewReports}
          style={styles.newReportsPill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newReportsPill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    boxShadow: shadows.floating,
  },
});
