import {
  queryOptions,
  useMutationState,
  useQuery,
} from '@tanstack/react-query';
import {
  getAlertPreferences,
  type AlertPreferencesResponse,
} from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { useCurrentUser } from '../../stores/sessionStore';
import { alertKeys } from './alertKeys';

export const alertPreferencesQuery = queryOptions({
  queryKey: alertKeys.preferences,
  queryFn: async ({ signal }) => (await getAlertPreferences({ signal })).data,
  ...SAVED_QUERY_OPTIONS,
});

/** `preferences` includes the changes that are still being saved. */
export function useAlertPreferences() {
  const isSignedIn = useCurrentUser() !== undefined;
  const query = useQuery({
    ...alertPreferencesQuery,
    enabled: isSignedIn,
    // An email's unsubscribe link changes them outside the app.
    staleTime: 0,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: alertKeys.preferences, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  const preferences: AlertPreferencesResponse | undefined =
    query.data && Object.assign({}, query.data, ...pendingChanges);

  return { query, preferences };
}
