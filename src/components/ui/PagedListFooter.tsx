import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { loadNextPage } from '../../api/paging';
import RetryNotice from './RetryNotice';
import SkeletonGroup from './SkeletonGroup';

type Props = { query: UseInfiniteQueryResult<unknown>; skeleton: ReactNode };

export default function PagedListFooter({ query, skeleton }: Props) {
  if (query.isFetchingNextPage) {
    return <SkeletonGroup label="Loading more">{skeleton}</SkeletonGroup>;
  }
  if (query.isError && query.hasNextPage) {
    return (
      <RetryNotice
        title="Could not load more"
        error={query.error}
        isRetrying={query.isFetching}
        onRetry={() => loadNextPage(query)}
      />
    );
  }
  return null;
}
