import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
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

export function keepFirstPage<Page>({
  pages,
  pageParams,
}: InfiniteData<Page>): InfiniteData<Page> {
  return { pages: pages.slice(0, 1), pageParams: pageParams.slice(0, 1) };
}

/** Completes a running or failed refetch first, so that no page is added to stale ones. */
export async function loadNextPage(
  query: UseInfiniteQueryResult<unknown>,
): Promise<void> {
  if (!query.isEnabled || !query.hasNextPage || query.isFetchingNextPage) {
    return;
  }
  if (query.fetchStatus !== 'idle' || query.isRefetchError) {
    const { isError } = await query.refetch({ cancelRefetch: false });
    if (isError) {
      return;
    }
  }
  await query.fetchNextPage({ cancelRefetch: false });
}
