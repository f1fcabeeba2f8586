import type { ReportDetail, ReportMapResponse } from '../../api/generated';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { notificationKeys } from '../notifications/notificationKeys';
import { findCachedRows, patchCachedRows } from '../reports/cachedRows';
import { reportKeys } from '../reports/reportKeys';
import { statisticsKeys } from '../statistics/statisticsKeys';

const LISTED_FIELDS = ['status', 'category', 'title', 'lat', 'lng'] as const;

async function cacheDetail(report: ReportDetail): Promise<void> {
  await queryClient.cancelQueries({ queryKey: reportKeys.detail(report.id) });
  queryClient.setQueryData(reportKeys.detail(report.id), report);
}

function findCachedDetail(reportId: string): ReportDetail | undefined {
  return queryClient.getQueryData(reportKeys.detail(reportId));
}

/** Refetches the lists, the map and the statistics. */
export function refetchLists(): void {
  refreshQueries(reportKeys.collections);
}

/** Marks the lists, the map and the statistics stale, without refetching them. */
export function markListsStale(): void {
  queryClient.invalidateQueries({
    queryKey: reportKeys.collections,
    refetchType: 'none',
  });
}

/** Stores the result of a write, and refetches what the write also changed. */
export async function cacheChangedReport(report: ReportDetail): Promise<void> {
  await cacheDetail(report);
  refreshQueries(reportKeys.updates(report.id));
  refetchLists();
}

/**
 * Stores the result of a confirm, follow or unfollow. Unless the status changed,
 * it does not download the map and every loaded page again.
 */
export async function cacheReaction(report: ReportDetail): Promise<void> {
  if (findCachedDetail(report.id)?.status !== report.status) {
    return cacheChangedReport(report);
  }
  await cacheDetail(report);
  const { id, status, confirmCount } = report;
  patchCachedRows(items =>
    items.map(item =>
      item.id === id ? { ...item, status, confirmCount } : item,
    ),
  );
  // Patching clears a list's stale mark, which its next mount needs.
  markListsStale();
  refreshQueries(reportKeys.following());
  refreshQueries(statisticsKeys.all);
}

/** Refetches the report's detail and its timeline. */
export function refetchReport(reportId: string): Promise<void> {
  return refreshQueries(reportKeys.report(reportId));
}

/** Also edits the cached lists and maps that are not shown, so the report cannot return offline. */
export function removeReportFromLists(reportId: string): void {
  patchCachedRows(items => items.filter(item => item.id !== reportId));
  queryClient.setQueriesData<ReportMapResponse>(
    { queryKey: reportKeys.map({}) },
    map => map && { ...map, pins: map.pins.filter(pin => pin.id !== reportId) },
  );
  refetchLists();
}

/** Refetches the lists and the map if they contradict `report`; null means `not_found`. */
export function reconcileLists(
  reportId: string,
  report: ReportDetail | null,
): void {
  if (!report) {
    removeReportFromLists(reportId);
    refreshQueries(notificationKeys.all);
    return;
  }
  const detail = findCachedDetail(reportId);
  const isOutdated = [detail, ...findCachedRows(reportId)].some(
    copy => copy && LISTED_FIELDS.some(field => copy[field] !== report[field]),
  );
  if (isOutdated) {
    refetchLists();
  }
  if (report.anonymous && !detail?.anonymous) {
    // A cached notification may show the name that is now hidden.
    refreshQueries(notificationKeys.list);
  }
}
