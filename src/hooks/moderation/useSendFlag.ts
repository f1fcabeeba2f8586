import { useMutation } from '@tanstack/react-query';
import type { FlagReason } from '../../api/generated';
import { enqueueOutboxItem } from '../../services/outbox/outbox';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { useIsOffline } from '../device/useIsOffline';
import { useReport } from '../reports/useReport';

/** Queues a flag on a report, or on its comment if `updateId` is set. */
export function useSendFlag(reportId: string, updateId: string | null) {
  const reportTitle = useReport(reportId).data?.title ?? 'A report';
  const isOffline = useIsOffline();

  return useMutation({
    mutationFn: (reason: FlagReason) =>
      enqueueOutboxItem({
        kind: 'flag',
        reportId,
        reportTitle,
        updateId,
        reason,
      }),
    onSuccess: () =>
      showToast(
        isOffline
          ? 'Your flag will be sent when you are back online.'
          : 'Thank you for flagging this.',
      ),
    onError: showErrorToast,
  });
}
