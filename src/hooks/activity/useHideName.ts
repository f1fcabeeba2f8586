import { requestConfirmation } from '../../stores/dialogStore';
import { showToast } from '../../stores/toastStore';
import { useEditReport } from './useReportMutations';

type Options = { onSuccess?(): void; onError?(error: Error): void };

export function useHideName(reportId: string, { onSuccess, onError }: Options) {
  const { mutate, isPending, error } = useEditReport(reportId);

  async function confirmHidingName() {
    const isConfirmed = await requestConfirmation({
      title: 'Hide your name?',
      message:
        'This report and your updates on it will show “Community member” from now on. The location, or your voice, can still identify you.',
      confirmLabel: 'Hide my name',
    });
    if (isConfirmed) {
      mutate(
        { anonymous: true },
        {
          onSuccess: () => {
            onSuccess?.();
            showToast('Your name is hidden on this report.');
          },
          onError,
        },
      );
    }
  }

  return { confirmHidingName, isPending, error };
}
