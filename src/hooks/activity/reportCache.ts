import type { InfiniteData } from '@tanstack/react-query';
import type { ReportDetail, ReportPage } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { reportKeys } from '../reports/reportKeys';

async function cacheDetail(report: ReportDetail): Promise<void> {
  await queryClient.cancelQueries({ queryKey: reportKeys.detail(report.id) });
  queryClient.setQueryData(reportKeys.detail(report.id), report);
}

function patchListRows({ id, status, confirmCount }: ReportDetail): void {
  const patchPage = (page: ReportPage): ReportPage => ({
    ...page,
    items: page.items.map(item =>
      item.id === id ? { ...item, status, confirmCount } : item,
    ),
  });
  const listQueries = queryClient.getQueryCache().findAll({
    queryKey: reportKeys.collections,
    predicate: query => query.queryType === 'infinite',
  });
  for (const { queryKey, state } of listQueries) {
    queryClient.setQueryData<InfiniteData<ReportPage>>(
      queryKey,
      data => data && { ...data, pages: data.pages.map(patchPage) },
      // The other rows are no newer than they were.
      { updatedAt: state.dataUpdatedAt },
    );
  }
}

/** Stores the result of a write, and refetches what the write also changed. */
export async function cacheChangedReport(report: ReportDetail): Promise<void> {
  await cacheDetail(report);
  queryClient.invalidateQueries({ queryKey: reportKeys.updates(report.id) });
  queryClient.invalidateQueries({ queryKey: reportKeys.collections });
}

/**
 * Stores the result of a confirm, follow or unfollow. Unless the status changed,
 * it does not download the map and every loaded page again.
 */
export async function cacheReaction(report: ReportDetail): Promise<void> {
  const cachedReport = queryClient.getQueryData<ReportDetail>(
    reportKeys.detail(report.id),
  );
  if (cachedReport?.status !== report.status) {
    return cacheChangedReport(report);
  }
  await cacheDetail(report);
  patchListRows(report);
  // Patching clears a list's stale mark, which its next mount needs.
  queryClient.invalidateQueries({
    queryKey: reportKeys.collections,
    refetchType: 'none',
  });
  queryClient.invalidateQueries({ queryKey: reportKeys.following() });
}

/** Refetches the report's detail and its timeline. */
export function refetchReport(reportId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: reportKeys.report(reportId),
  });
}
