import type { UseQueryResult } from '@tanstack/react-query';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import ReportCardSkeleton from '../reports/ReportCardSkeleton';
import Notice from '../ui/Notice';
import RetryNotice from '../ui/RetryNotice';
import SkeletonGroup from '../ui/SkeletonGroup';

type Props = { query: Pick<UseQueryResult<unknown>, 'error' | 'refetch'> };

export default function PreviewFallback({ query }: Props) {
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <Notice
        icon="cloud-off-outline"
        message="This will load when you are back online."
      />
    );
  }
  if (query.error) {
    return (
      <RetryNotice
        title="Could not load this"
        error={query.error}
        onRetry={query.refetch}
      />
    );
  }
  return (
    <SkeletonGroup>
      <ReportCardSkeleton variant="plain" />
    </SkeletonGroup>
  );
}
