import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReportPage } from './generated';

type PageQuery = { page?: number; createdBefore?: string };

/** Spread into `useInfiniteQuery`. Each `pageParam` is a request's query. */
export const PAGED_QUERY_OPTIONS = {
  initialPageParam: {} as PageQuery,
  getNextPageParam: <Page extends Omit<ReportPage, 'items'>>({
    nextPage,
    createdBefore,
  }: Page): PageQuery | undefined =>
    nextPage ? { page: nextPage, createdBefore } : undefined,
};

/** For `onEndReached`. A page that failed waits for the list's Retry button. */
export function loadNextPage(query: UseInfiniteQueryResult<unknown>): void {
  if (
    query.hasNextPage &&
    !query.isFetchingNextPage &&
    !query.isFetchNextPageError
  ) {
    query.fetchNextPage();
  }
}
