import { useQuery } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import { getReport } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { reportKeys } from './reportKeys';

export function useReport(reportId: string) {
  return useQuery({
    ...SAVED_QUERY_OPTIONS,
    queryKey: reportKeys.detail(reportId),
    queryFn: async ({ signal }) =>
      (await getReport({ path: { id: reportId }, signal })).data,
  });
}

/** True if the report is deleted or hidden, or a deep link's id is malformed. */
export function isReportUnavailable(error: unknown): boolean {
  return (
    hasErrorCode(error, 'not_found') || hasErrorCode(error, 'validation_failed')
  );
}
