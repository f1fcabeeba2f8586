import { persistState } from '../../stores/createPersistedStore';
import { removeOutboxItem, useOutboxStore } from '../../stores/outboxStore';
import { deleteLocalMedia } from '../media/localMedia';
import { getActionMedia } from './actions';
import type { OutboxItem } from './types';

/** Rejects if the item stays in storage. It leaves memory either way. */
export async function removeItemAndFiles({
  localId,
  action,
}: OutboxItem): Promise<void> {
  await Promise.allSettled([removeOutboxItem(localId)]);
  await deleteLocalMedia(getActionMedia(action));
  // Deleting the files may have freed the space that a write lacked.
  await persistState(useOutboxStore);
}
