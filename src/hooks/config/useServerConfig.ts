import { queryOptions, useQuery } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';
import { getServerConfig } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';

export const serverConfigQuery = queryOptions({
  queryKey: ['serverConfig'],
  queryFn: async ({ signal }) => (await getServerConfig({ signal })).data,
  staleTime: millisecondsInHour,
  ...SAVED_QUERY_OPTIONS,
});

export function useServerConfig() {
  return useQuery(serverConfigQuery);
}
