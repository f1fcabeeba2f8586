import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import type { ReportSummary } from '../../api/generated';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { isReportUnavailable } from '../../hooks/reports/useReport';
import EmptyState from '../ui/EmptyState';
import FullHeightScrollView from '../ui/FullHeightScrollView';
import QueryFallback from '../ui/QueryFallback';
import SavedReportCard from './SavedReportCard';

type Props = {
  query: UseQueryResult<unknown>;
  skeleton: ReactNode;
  /** The report's row from a saved list, shown if the report cannot load. */
  savedReport?: ReportSummary;
};

/** The loading, offline, error or unavailable state of a report. */
export default function ReportFallback({
  query,
  skeleton,
  savedReport,
}: Props) {
  const navigation = useNavigation();
  const isOffline = useIsOffline();

  function openExplore() {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Explore' }));
  }

  return (
    <FullHeightScrollView scrollEnabled={!query.isLoading}>
      {isReportUnavailable(query.error) ? (
        <EmptyState
          icon="map-marker-off-outline"
          title="This report is no longer available"
          message="It may have been deleted or hidden, or you may have blocked it or its author."
          action={{ label: 'See other reports', onPress: openExplore }}
        />
      ) : (
        <>
          {(isOffline || query.isError) && savedReport && (
            <SavedReportCard report={savedReport} />
          )}
          <QueryFallback query={query} skeleton={skeleton} />
        </>
      )}
    </FullHeightScrollView>
  );
}
