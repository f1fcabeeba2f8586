import { create } from 'zustand';
import type { OutboxItem } from '../services/outbox/types';
import { createPersistedStore } from './createPersistedStore';
import { getCurrentUser } from './sessionStore';
import { deleteUpdateDrafts } from './updateDraftStore';

type OutboxState = {
  /** The items of every account on this phone, oldest first. */
  items: OutboxItem[];
  /** Kept beside the items, so that it outlives an item that is edited. */
  uploadedMediaIds: string[];
};

export const useOutboxStore = createPersistedStore<OutboxState>({
  key: 'dawuro.outbox',
  version: 1,
  initialState: { items: [], uploadedMediaIds: [] },
});

/** The uploaded fraction of each item, by `localId`. It is not persisted. */
export const useUploadProgressStore = create<Record<string, number>>(
  () => ({}),
);

/** Returns the signed-in user's items. */
export function getOutboxItems(): OutboxItem[] {
  const userId = getCurrentUser()?.id;
  return useOutboxStore.getState().items.filter(item => item.userId === userId);
}

export function findOutboxItem(localId: string): OutboxItem | undefined {
  return getOutboxItems().find(item => item.localId === localId);
}

export async function addOutboxItem(item: OutboxItem): Promise<void> {
  await useOutboxStore.setState(({ items }) => ({ items: [...items, item] }));
}

export async function updateOutboxItem(
  localId: string,
  changes: Partial<OutboxItem>,
): Promise<void> {
  await useOutboxStore.setState(({ items }) => ({
    items: items.map(item =>
      item.localId === localId ? { ...item, ...changes } : item,
    ),
  }));
}

function isUpdateInOutbox(updateId: string): boolean {
  return getOutboxItems().some(
    ({ action }) => action.kind === 'update' && action.updateId === updateId,
  );
}

/** Removing an update's last item also deletes the draft of its edit. */
export async function removeOutboxItem(localId: string): Promise<void> {
  const action = findOutboxItem(localId)?.action;
  const write = useOutboxStore.setState(({ items }) => ({
    items: items.filter(item => item.localId !== localId),
  }));
  if (action?.kind === 'update' && !isUpdateInOutbox(action.updateId)) {
    deleteUpdateDrafts(action.updateId);
  }
  await write;
}

export function isMediaUploaded(mediaId: string): boolean {
  return useOutboxStore.getState().uploadedMediaIds.includes(mediaId);
}

export async function addUploadedMediaId(mediaId: string): Promise<void> {
  await useOutboxStore.setState(({ uploadedMediaIds }) => ({
    uploadedMediaIds: [...uploadedMediaIds, mediaId],
  }));
}

export async function removeUploadedMediaIds(
  mediaIds: string[],
): Promise<void> {
  await useOutboxStore.setState(({ uploadedMediaIds }) => ({
    uploadedMediaIds: uploadedMediaIds.filter(id => !mediaIds.includes(id)),
  }));
}
