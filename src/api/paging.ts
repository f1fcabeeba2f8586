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
