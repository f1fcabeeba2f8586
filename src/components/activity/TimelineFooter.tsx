import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { getErrorMessage } from '../../api/errorMessages';
import { radii, spacing } from '../../config/theme';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import Button from '../ui/Button';
import Notice from '../ui/Notice';
import PagedListFooter from '../ui/PagedListFooter';
import Skeleton from '../ui/Skeleton';
import SkeletonGroup from '../ui/SkeletonGroup';

type Props = { query: UseInfiniteQueryResult<unknown> };

export default function TimelineFooter({ query }: Props) {
  const isOffline = useIsOffline();
  const skeleton = (
    <View style={styles.skeleton}>
      <Skeleton width={36} height={36} radius={radii.pill} />
      <View style={styles.skeletonLines}>
        <Skeleton width="40%" />
        <Skeleton width="80%" />
      </View>
    </View>
  );

  if (isOffline && (!query.data || query.hasNextPage)) {
    return (
      <Notice
        icon="cloud-off-outline"
        message="More activity will load when you are back online."
      />
    );
  }
  if (query.isLoadingError || query.isRefetchError) {
    return (
      <Notice
        title="Could not load the latest activity"
        message={getErrorMessage(query.error)}
      >
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="compact"
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </Notice>
    );
  }
  if (!query.data) {
    return <SkeletonGroup label="Loading activity">{skeleton}</SkeletonGroup>;
  }
  return <PagedListFooter query={query} skeleton={skeleton} />;
}

const styles = StyleSheet.create({
  skeleton: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  skeletonLines: { flex: 1, gap: spacing.sm },
});
