import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import EmptyState from './EmptyState';
import ErrorState from './ErrorState';
import SkeletonGroup from './SkeletonGroup';

type Props = {
  query: Pick<UseQueryResult<unknown>, 'error' | 'refetch'>;
  skeleton: ReactNode;
};

/** The offline, error or loading state of a query that has no data. */
export default function QueryFallback({ query, skeleton }: Props) {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="You are offline"
        message="This will load when you are back online."
      />
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} onRetry={query.refetch} />;
  }
  return <SkeletonGroup style={styles.skeletons}>{skeleton}</SkeletonGroup>;
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md },
});
