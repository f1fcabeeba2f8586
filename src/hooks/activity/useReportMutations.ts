import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import {
  deleteReport,
  deleteUpdate,
  editReport,
  reopenReport,
  resolveReport,
  type EditReportRequest,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { uploadLocalMedia } from '../../api/upload';
import { deleteLocalMedia } from '../../services/media/localMedia';
import { getActionMedia } from '../../services/outbox/actions';
import { runWithReportLock } from '../../services/outbox/scheduler';
import { getOutboxItems, removeOutboxItem } from '../../stores/outboxStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import type { LocalMedia } from '../../types/media';
import { reportKeys } from '../reports/reportKeys';
import {
  cacheChangedReport,
  refetchReport,
  removeFromLists,
} from './reportCache';
import { useStatusChange } from './useStatusChange';

type Resolution = {
  text: string;
  photo: LocalMedia | null;
  signal: AbortSignal;
};

/** A deletion that is repeated after a lost response finds nothing to delete. */
function ignoreNotFound(error: unknown): void {
  if (!hasErrorCode(error, 'not_found')) {
    throw error;
  }
}

/** A report still queued after a lost response would otherwise be posted again. */
function deleteReportAndUnsentItems(id: string): Promise<void> {
  return runWithReportLock(id, async () => {
    await deleteReport({ path: { id } }).catch(ignoreNotFound);
    const items = getOutboxItems().filter(item => item.action.reportId === id);
    for (const { localId, action } of items) {
      await removeOutboxItem(localId);
      await deleteLocalMedia(getActionMedia(action));
    }
  });
}

export function useEditReport(id: string) {
  return useMutation({
    mutationFn: (body: EditReportRequest) => editReport({ path: { id }, body }),
    onSuccess: ({ data }) => cacheChangedReport(data),
  });
}

export function useResolveReport(id: string) {
  const sendStatusChange = useStatusChange(id, 'resolved');
  return useMutation({
    mutationFn: async ({ text, photo, signal }: Resolution) => {
      if (photo) {
        await uploadLocalMedia(photo, { reportId: id, order: 0, signal });
      }
      return sendStatusChange(() =>
        resolveReport({ path: { id }, body: { text, mediaId: photo?.id } }),
      );
    },
    onSuccess: async ({ data }) => {
      await cacheChangedReport(data);
      showToast('Marked resolved. Thank you!');
    },
  });
}

export function useReopenReport(id: string) {
  const sendStatusChange = useStatusChange(id, 'open');
  return useMutation({
    mutationFn: () => sendStatusChange(() => reopenReport({ path: { id } })),
    onSuccess: async ({ data }) => {
      await cacheChangedReport(data);
      showToast('Your report is open again.');
    },
    onError: showErrorToast,
  });
}

/** Closes the screen once the report is deleted. */
export function useDeleteReport(id: string) {
  const navigation = useNavigation();

  return useMutation({
    mutationFn: () => deleteReportAndUnsentItems(id),
    onSuccess: () => {
      if (navigation.isFocused()) {
        navigation.goBack();
      }
      queryClient.removeQueries({ queryKey: reportKeys.report(id) });
      removeFromLists(id);
      showToast('Your report is deleted.');
    },
    onError: showErrorToast,
  });
}

export function useDeleteUpdate(reportId: string, updateId: string) {
  return useMutation({
    mutationFn: () =>
      deleteUpdate({ path: { id: updateId } }).catch(ignoreNotFound),
    onSuccess: async () => {
      await refetchReport(reportId);
      showToast('Your update is deleted.');
    },
    onError: showErrorToast,
  });
}
