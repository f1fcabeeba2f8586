import { focusManager } from '@tanstack/react-query';
import { parseApiError, type ApiFailure } from '../../api/errors';
import type { ReportDetail } from '../../api/generated';
import { uploadLocalMedia } from '../../api/upload';
import {
  cacheChangedReport,
  cacheReaction,
  refetchLists,
  refetchReport,
} from '../../hooks/activity/reportCache';
import {
  addUploadedMediaId,
  isMediaUploaded,
  removeOutboxItem,
  removeUploadedMediaIds,
  updateOutboxItem,
  useUploadProgressStore,
} from '../../stores/outboxStore';
import { enqueueToast } from '../../stores/toastStore';
import { getTotalBytes } from '../../utils/mediaSize';
import { describeFailure, getActionMedia, hasContent } from './actions';
import { removeItemAndFiles } from './removeItem';
import { postAction } from './requests';
import {
  isPermanentFailure,
  planNextAttempt,
  planUncountedRetry,
} from './retryPolicy';
import type { OutboxAction, OutboxItem } from './types';

async function uploadMissingMedia(
  { localId, action }: OutboxItem,
  signal: AbortSignal,
): Promise<void> {
  const allMedia = getActionMedia(action);
  for (const [order, media] of allMedia.entries()) {
    const precedingBytes = getTotalBytes(allMedia.slice(0, order));
    const onProgress = (fraction: number) =>
      useUploadProgressStore.setState({
        [localId]:
          (precedingBytes + fraction * media.bytes) / getTotalBytes(allMedia),
      });
    if (!isMediaUploaded(media.id)) {
      onProgress(0);
      await uploadLocalMedia(media, {
        reportId: action.reportId,
        order,
        onProgress,
        signal,
      });
      await addUploadedMediaId(media.id);
    }
    onProgress(1);
  }
}

function updateQueryCache(
  action: OutboxAction,
  report: ReportDetail | undefined,
): Promise<void> {
  if (!report) {
    if (action.kind === 'report') {
      refetchLists();
    }
    return refetchReport(action.reportId);
  }
  return action.kind === 'report'
    ? cacheChangedReport(report)
    : cacheReaction(report);
}

export async function completeItem(
  item: OutboxItem,
  report?: ReportDetail,
): Promise<void> {
  const { action } = item;
  // Screens overlay pending items on cached data, so the cache changes first.
  await updateQueryCache(action, report);
  // The action has succeeded even if its removal cannot be stored.
  await Promise.allSettled([removeItemAndFiles(item)]);
  if (hasContent(action)) {
    enqueueToast(`Your ${action.kind} is posted.`, 'success');
  }
}

async function recordFailure(
  item: OutboxItem,
  failure: ApiFailure,
): Promise<void> {
  if (
    isPermanentFailure(failure) &&
    failure.code !== 'storage_error' &&
    !hasContent(item.action)
  ) {
    await removeOutboxItem(item.localId);
    const reason = describeFailure(item.action, failure.code);
    enqueueToast(reason, 'error', item.action.reportTitle);
    return;
  }
  if (failure.code === 'media_not_found') {
    await removeUploadedMediaIds(
      getActionMedia(item.action).map(({ id }) => id),
    );
  }
  const isLocalFailure =
    failure.code === 'storage_error' || failure.code === 'unexpected_error';
  await updateOutboxItem(item.localId, {
    ...planNextAttempt(item, failure),
    // The server answered this attempt with a 4xx, so it applied nothing.
    ...(!failure.isTransient && !isLocalFailure && { wasSent: item.wasSent }),
  });
}

/**
 * Makes one attempt, which is not counted if `signal` interrupts it or its request
 * is lost in the background. The final request is never aborted, so that its
 * outcome is known if possible.
 */
export async function sendItem(
  item: OutboxItem,
  signal: AbortSignal,
): Promise<void> {
  const { localId, action } = item;
  let wasBackgrounded = !focusManager.isFocused();
  const unsubscribe = focusManager.subscribe(() => {
    wasBackgrounded = true;
  });
  try {
    await updateOutboxItem(localId, {
      state: 'uploading',
      isRateLimited: false,
    });
    await uploadMissingMedia(item, signal);
    await updateOutboxItem(localId, { wasSent: true });
    if (signal.aborted) {
      await updateOutboxItem(localId, { state: 'queued' });
      return;
    }
    await completeItem(item, await postAction(action));
  } catch (error) {
    const failure = parseApiError(error);
    if (failure.code === 'already_confirmed') {
      await completeItem(item);
    } else if (signal.aborted) {
      await updateOutboxItem(localId, { state: 'queued' });
    } else if (wasBackgrounded && failure.code === 'network_error') {
      await updateOutboxItem(localId, planUncountedRetry(item));
    } else {
      await recordFailure(item, failure);
    }
  } finally {
    unsubscribe();
  }
}
