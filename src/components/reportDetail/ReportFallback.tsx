import { StackActions, useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { isReportUnavailable } from '../../hooks/reports/useReport';
import EmptyState from '../ui/EmptyState';
import FullHeightScrollView from '../ui/FullHeightScrollView';
import QueryFallback from '../ui/QueryFallback';

type Props = { query: UseQueryResult<unknown>; skeleton: ReactNode };

/** The loading, offline, error or unavailable state of a report. */
export default function ReportFallback({ query, skeleton }: Props) {
  const navigation = useNavigation();

  function openExplore() {
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Explore' }));
  }

  return (
    <FullHeightScrollView scrollEnabled={!query.isLoading}>
      {isReportUnavailable(query.error) ? (
        <EmptyState
          icon="map-marker-off-outline"
          title="This report is no longer available"
          message="It may have been deleted or hidden."
          action={{ label: 'See other reports', onPress: openExplore }}
        />
      ) : (
        <QueryFallback query={query} skeleton={skeleton} />
      )}
    </FullHeightScrollView>
  );
}
