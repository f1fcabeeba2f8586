import type { InfiniteData } from '@tanstack/react-query';
import type {
  ReportPage,
  ReportSummary,
  StatisticsResponse,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { statisticsKeys } from '../statistics/statisticsKeys';
import { reportKeys } from './reportKeys';

type Collection = InfiniteData<ReportPage> | StatisticsResponse;

/** Returns the loaded lists and statistics, newest response first. */
function findCollections() {
  const cache = queryClient.getQueryCache();
  const listQueries = cache.findAll({
    queryKey: reportKeys.collections,
    predicate: query => query.queryType === 'infinite',
  });
  return [...listQueries, ...cache.findAll({ queryKey: statisticsKeys.all })]
    .filter(({ state }) => state.data !== undefined)
    .map(({ queryKey, state }) => ({
      queryKey,
      data: state.data as Collection,
      updatedAt: state.dataUpdatedAt,
    }))
    .sort((a, b) => b.updatedAt - a.updatedAt);
}

/** Returns the report's rows in the cached lists and statistics, newest first. */
export function findCachedRows(reportId: string): ReportSummary[] {
  return findCollections()
    .flatMap(({ data }) =>
      'pages' in data
        ? data.pages.flatMap(page => page.items)
        : data.mostConfirmed,
    )
    .filter(row => row.id === reportId);
}

export function patchCachedRows(
  patchRows: (rows: ReportSummary[]) => ReportSummary[],
): void {
  const patchPage = (page: ReportPage): ReportPage => ({
    ...page,
    items: patchRows(page.items),
  });
  for (const { queryKey, data, updatedAt } of findCollections()) {
    queryClient.setQueryData<Collection>(
      queryKey,
      'pages' in data
        ? { ...data, pages: data.pages.map(patchPage) }
        : { ...data, mostConfirmed: patchRows(data.mostConfirmed) },
      // The other rows are no newer than they were.
      { updatedAt },
    );
  }
}
