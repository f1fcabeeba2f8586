import { useQuery } from '@tanstack/react-query';
import { getStatistics, type GetStatisticsData } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { statisticsKeys } from './statisticsKeys';

export type AreaParams = Required<GetStatisticsData['query']>;

export function useStatistics(params: AreaParams) {
  return useQuery({
    queryKey: statisticsKeys.area(params),
    queryFn: async ({ signal }) =>
      (await getStatistics({ query: params, signal })).data,
    ...SAVED_QUERY_OPTIONS,
  });
}
