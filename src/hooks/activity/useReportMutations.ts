import { useMutation } from '@tanstack/react-query';
import { hasErrorCode } from '../../api/errors';
import {
  deleteReport,
  deleteUpdate,
  editReport,
  type EditReportRequest,
} from '../../api/generated';
import { queryClient } from '../../api/queryClient';
import { uploadLocalMedia } from '../../api/upload';
import { removeItemAndFiles } from '../../services/outbox/removeItem';
import { runTaskWithReportLock } from '../../services/outbox/scheduler';
import type { OutboxAction } from '../../services/outbox/types';
import { persistState } from '../../stores/createPersistedStore';
import { getOutboxItems, useOutboxStore } from '../../stores/outboxStore';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { deleteUpdateDrafts } from '../../stores/updateDraftStore';
import type { LocalMedia } from '../../types/media';
import { reportKeys } from '../reports/reportKeys';
import { useCloseScreen } from '../useCloseScreen';
import {
  cacheChangedReport,
  refetchReport,
  removeReportFromLists,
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

async function removeUnsentItems(
  isMatch: (action: OutboxAction) => boolean,
): Promise<void> {
  // A posted item whose removal was not stored would be posted again at launch.
  await persistState(useOutboxStore);
  for (const item of getOutboxItems()) {
    if (isMatch(item.action)) {
      await removeItemAndFiles(item);
    }
  }
}

// Content that is still queued after a lost response would be posted again. Its item
// is removed before the request, because the deletion's response can be lost too.
function deletePostedReport(id: string): Promise<void> {
  return runTaskWithReportLock(id, async () => {
    await removeUnsentItems(
      action => action.kind === 'report' && action.reportId === id,
    );
    await deleteReport({ path: { id } }).catch(ignoreNotFound);
    await removeUnsentItems(action => action.reportId === id);
  });
}

function deletePostedUpdate(reportId: string, id: string): Promise<void> {
  return runTaskWithReportLock(reportId, async () => {
    await removeUnsentItems(
      action => action.kind === 'update' && action.updateId === id,
    );
    await deleteUpdate({ path: { id } }).catch(ignoreNotFound);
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
      return sendStatusChange({ text, mediaId: photo?.id });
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
    mutationFn: () => sendStatusChange({}),
    onSuccess: async ({ data }) => {
      await cacheChangedReport(data);
      showToast('Your report is open again.');
    },
    onError: showErrorToast,
  });
}

/** Closes the screen once the report is deleted. */
export function useDeleteReport(id: string) {
  const closeScreen = useCloseScreen();

  return useMutation({
    mutationFn: () => deletePostedReport(id),
    onSuccess: () => {
      closeScreen();
      queryClient.removeQueries({ queryKey: reportKeys.report(id) });
      removeReportFromLists(id);
      deleteUpdateDrafts(id);
      showToast('Your report is deleted.');
    },
    onError: showErrorToast,
  });
}

export function useDeleteUpdate(reportId: string, updateId: string) {
  return useMutation({
    mutationFn: () => deletePostedUpdate(reportId, updateId),
    onSuccess: async () => {
      await refetchReport(reportId);
      showToast('Your update is deleted.');
    },
    onError: showErrorToast,
  });
}
