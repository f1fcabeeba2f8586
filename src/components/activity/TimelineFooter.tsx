import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import Card from '../ui/Card';
import ListRowSkeleton from '../ui/ListRowSkeleton';
import Notice from '../ui/Notice';
import RetryNotice from '../ui/RetryNotice';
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
    <SkeletonGroup label="Loading activity">
      <ListRowSkeleton shape="circle" />
    </SkeletonGroup>
  );
}
