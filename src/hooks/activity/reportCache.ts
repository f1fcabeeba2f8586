import type { ReportDetail } from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { reportKeys } from '../reports/reportKeys';

/** Stores the result of a write, and refetches what the write also changed. */
export async function cacheChangedReport(report: ReportDetail): Promise<void> {
  await queryClient.cancelQueries({ queryKey: reportKeys.detail(report.id) });
  queryClient.setQueryData(reportKeys.detail(report.id), report);
  queryClient.invalidateQueries({ queryKey: reportKeys.updates(report.id) });
  queryClient.invalidateQueries({ queryKey: reportKeys.collections });
}

/** Refetches the report's detail and its timeline. */
export function refetchReport(reportId: string): Promise<void> {
  return queryClient.invalidateQueries({
    queryKey: reportKeys.report(reportId),
  });
}
