import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../api/errorMessages';
import Button from './Button';
import Notice from './Notice';
import SkeletonGroup from './SkeletonGroup';

type Props = { query: UseInfiniteQueryResult<unknown>; skeleton: ReactNode };

export default function PagedListFooter({ query, skeleton }: Props) {
  if (query.isFetchingNextPage) {
    return <SkeletonGroup label="Loading more">{skeleton}</SkeletonGroup>;
  }
  if (query.isFetchNextPageError) {
    return (
      <Notice
        title="Could not load more"
        message={getErrorMessage(query.error)}
      >
        <Button
          label="Retry"
          icon="refresh"
          variant="secondary"
          size="compact"
          onPress={query.fetchNextPage}
        />
      </Notice>
    );
  }
  return null;
}
