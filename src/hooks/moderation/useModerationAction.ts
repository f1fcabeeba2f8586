import { useMutation } from '@tanstack/react-query';
import { refreshQueries } from '../../api/queryClient';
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

function refetchAffectedQueries(): Promise<void> {
  refreshQueries(reportKeys.all);
  return refreshQueries(moderationKeys.all);
}

/** Confirms, sends `request`, shows the result and refetches what it changes. */
export function useModerationAction({
  request,
  successMessage,
  confirmation,
  onSuccess,
}: Options) {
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
