import { useMutation } from '@tanstack/react-query';
import {
  updateAlertPreferences,
  type AlertPreferencesResponse,
} from '../../api/generated';
import { queryClient, refreshQueries } from '../../api/queryClient';
import { showErrorToast } from '../../stores/toastStore';
import { alertKeys } from './alertKeys';

export function useUpdateAlertPreferences() {
  return useMutation({
    mutationKey: alertKeys.preferences,
    // Quick toggles are saved one at a time, so that the last one wins.
    scope: { id: 'alertPreferences' },
    mutationFn: async (body: Partial<AlertPreferencesResponse>) =>
      (await updateAlertPreferences({ body })).data,
    async onSuccess(preferences) {
      await queryClient.cancelQueries({ queryKey: alertKeys.preferences });
      queryClient.setQueryData(alertKeys.preferences, preferences);
    },
    onError(error) {
      showErrorToast(error);
      // The server may have saved a change whose response was lost.
      refreshQueries(alertKeys.preferences);
    },
  });
}
