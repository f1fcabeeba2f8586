import { useQuery } from '@tanstack/react-query';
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
