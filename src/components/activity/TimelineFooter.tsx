import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import Card from '../ui/Card';
import Notice from '../ui/Notice';
import RetryNotice from '../ui/RetryNotice';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

type Props = { query: UseInfiniteQueryResult<unknown> };

/** The offline, error and loading states of the timeline's newest page. */
export default function TimelineFooter({ query }: Props) {
  const isOffline = useIsOffline();

  if (isOffline && !query.data) {
    return (
      <Notice
        icon="cloud-off-outline"
        message="More activity will load when you are back online."
      />
    );
  }
  if (query.isLoadingError || query.isRefetchError) {
    return (
      <Card variant="muted">
        <RetryNotice
          title="Could not load the latest activity"
          error={query.error}
          isRetrying={query.isFetching}
          onRetry={query.refetch}
        />
      </Card>
    );
  }
  if (query.data) {
    return null;
  }
  return (
    <SkeletonGroup label="Loading activity" style={styles.skeleton}>
      <Skeleton width={36} height={36} radius={radii.pill} />
      <View style={styles.skeletonLines}>
        <Skeleton width="40%" />
        <Skeleton width="80%" />
      </View>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
