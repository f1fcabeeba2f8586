import { useMutation, useQueryClient } from '@tanstack/react-query';
import { requestConfirmation } from '../../stores/dialogStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { reportKeys } from '../reports/reportKeys';
import { moderationKeys } from './moderationKeys';

type Options = {
  request(): Promise<unknown>;
  successMessage: string;
  confirmation?: Parameters<typeof requestConfirmation>[0];
  onSuccess?(): void;
};

/** Confirms, sends `request`, shows the result and refetches what it changes. */
export function useModerationAction({
  request,
  successMessage,
  confirmation,
  onSuccess,
}: Options) {
  const queryClient = useQueryClient();

  function refetchAffectedQueries() {
    queryClient.invalidateQueries({ queryKey: reportKeys.all });
    return queryClient.invalidateQueries({ queryKey: moderationKeys.all });
  }

  const mutation = useMutation({
    mutationFn: request,
    onSuccess: () => {
      showToast(successMessage);
      onSuccess?.();
      // The promise keeps the action busy until its list has changed.
      return refetchAffectedQueries();
    },
    onError: error => {
      showErrorToast(error);
      // A refusal usually means that another moderator acted first.
      refetchAffectedQueries();
    },
  });

  async function runAction() {
    if (!confirmation || (await requestConfirmation(confirmation))) {
      mutation.mutate();
    }
  }

  return { onPress: runAction, isBusy: mutation.isPending };
}
