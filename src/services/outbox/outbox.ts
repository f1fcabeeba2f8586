import { v4 as createUuid } from 'uuid';
import { getFailureMessage } from '../../api/errorMessages';
import {
  addOutboxItem,
  findOutboxItem,
  getOutboxItems,
  removeOutboxItem,
  updateOutboxItem,
  useOutboxStore,
} from '../../stores/outboxStore';
import { getCurrentUser } from '../../stores/sessionStore';
import { showToast } from '../../stores/toastStore';
import type { LocalMedia } from '../../types/media';
import { deleteLocalMedia } from '../media/localMedia';
import { getActionMedia, getTargetKey, hasContent } from './actions';
import { removeItemAndFiles } from './removeItem';
import { fetchIsActionPosted } from './requests';
import { runTaskWithReportLock, sendDueItems } from './scheduler';
import { completeItem } from './sendItem';
import type { OutboxAction, OutboxItem } from './types';

const FIRST_ATTEMPT = {
  state: 'queued',
  attempts: 0,
  lastError: null,
  nextAttemptAt: 0,
  isRateLimited: false,
} as const;

/** Deletes the files of `media`, except those that an outbox item uses. */
export function deleteUnqueuedMedia(media: LocalMedia[]): Promise<void> {
  // A form can outlive its session, so this reads the items of every account.
  const { items } = useOutboxStore.getState();
  const queuedIds = items
    .flatMap(item => getActionMedia(item.action))
    .map(({ id }) => id);
  return deleteLocalMedia(media.filter(({ id }) => !queuedIds.includes(id)));
}

/**
 * Resolves once the action is stored on the phone, and rejects if it cannot be.
 * It replaces any failed item with the same target.
 */
export async function enqueueOutboxItem(action: OutboxAction): Promise<void> {
  const userId = getCurrentUser()?.id;
  if (!userId) {
    throw new Error(`cannot enqueue action ${action.kind} without a session`);
  }
  const replacedItem = getOutboxItems().find(
    item =>
      item.state === 'failed' &&
      getTargetKey(item.action) === getTargetKey(action),
  );
  const localId = createUuid();
  try {
    await addOutboxItem({
      localId,
      userId,
      action,
      wasSent: false,
      ...FIRST_ATTEMPT,
    });
  } catch (error) {
    await removeOutboxItem(localId);
    throw error;
  }
  if (replacedItem) {
    await removeOutboxItem(replacedItem.localId);
    await deleteUnqueuedMedia(getActionMedia(replacedItem.action));
  }
  sendDueItems();
}

export async function retryOutboxItem({ localId }: OutboxItem): Promise<void> {
  // If this write fails, so does the attempt's own, which records the reason.
  await Promise.allSettled([updateOutboxItem(localId, FIRST_ATTEMPT)]);
  sendDueItems();
}

/**
 * Stops the item's upload and runs `runTask`, unless the item turns out to have
 * posted. Rejects if the server has to be asked and cannot be reached.
 */
export function runTaskIfUnposted(
  { localId, action }: OutboxItem,
  runTask: () => Promise<void> | void,
): Promise<void> {
  return runTaskWithReportLock(action.reportId, async () => {
    const item = findOutboxItem(localId);
    if (!item) {
      return;
    }
    if (
      item.wasSent &&
      hasContent(action) &&
      (await fetchIsActionPosted(action))
    ) {
      await completeItem(item);
    } else if (findOutboxItem(localId)) {
      // Checked again, because signing out during the request removes the item.
      await runTask();
    }
  });
}

export function discardOutboxItem(item: OutboxItem): Promise<void> {
  return runTaskIfUnposted(item, async () => {
    try {
      await removeItemAndFiles(item);
    } catch {
      // The item is still in storage, so it stays listed for another Discard.
      await Promise.allSettled([
        addOutboxItem({ ...item, state: 'failed', lastError: 'discard_error' }),
      ]);
      showToast(getFailureMessage('discard_error'), 'error');
    }
  });
}
