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

/** Where the server can send a code. Both are true until the configuration has loaded. */
export function useCodeChannels() {
  const { sms = true, email = true } = useServerConfig().data?.channels ?? {};
  return { canSendSms: sms, canSendEmail: email };
}
