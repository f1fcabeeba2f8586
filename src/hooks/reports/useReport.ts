import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import { getReport, type ReportDetail } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { reconcileLists } from '../activity/reportCache';
import { reportKeys } from './reportKeys';

async function fetchReport(
  reportId: string,
  signal: AbortSignal,
): Promise<ReportDetail> {
  try {
    const { data } = await getReport({ path: { id: reportId }, signal });
    reconcileLists(reportId, data);
    return data;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      reconcileLists(reportId, null);
    }
    throw error;
  }
}

export function useReport(reportId: string) {
  return useQuery({
    ...SAVED_QUERY_OPTIONS,
    queryKey: reportKeys.detail(reportId),
    queryFn: ({ signal }) => fetchReport(reportId, signal),
  });
}

/** True if the report is deleted or hidden, or a deep link's id is malformed. */
export function isReportUnavailable(error: unknown): boolean {
  return (
    hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed')
  );
}
