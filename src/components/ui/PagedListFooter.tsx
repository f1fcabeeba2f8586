import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import RetryNotice from './RetryNotice';
import SkeletonGroup from './SkeletonGroup';

type Props = { query: UseInfiniteQueryResult<unknown>; skeleton: ReactNode };

export default function PagedListFooter({ query, skeleton }: Props) {
  if (query.isFetchingNextPage) {
    return <SkeletonGroup label="Loading more">{skeleton}</SkeletonGroup>;
  }
  if (query.isFetchNextPageError) {
    return (
      <RetryNotice
        title="Could not load more"
        error={query.error}
        onRetry={query.fetchNextPage}
      />
    );
  }
  return null;
}
