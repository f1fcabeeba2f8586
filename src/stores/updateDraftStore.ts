import { createPersistedStore } from './createPersistedStore';
import { showErrorToast } from './toastStore';

type UpdateDraftState = { textByKey: Record<string, string | undefined> };

/** Unsent text of updates and edits. Android may end the process in the background. */
export const useUpdateDraftStore = createPersistedStore<UpdateDraftState>({
  key: 'dawuro.updateDrafts',
  version: 1,
  initialState: { textByKey: {} },
});

export function getUpdateDraft(key: string): string | undefined {
  return useUpdateDraftStore.getState().textByKey[key];
}

/** An undefined `text` deletes the draft. A failed write is shown in a toast. */
export function setUpdateDraft(key: string, text: string | undefined): void {
  if (text === getUpdateDraft(key)) {
    return;
  }
  const write = useUpdateDraftStore.setState(({ textByKey }) => ({
    textByKey: { ...textByKey, [key]: text },
  }));
  Promise.resolve(write).catch(showErrorToast);
}

/** `ownerId` is the id of a user, a report or an unsent update. */
export function listUpdateDraftKeys(ownerId: string): string[] {
  return Object.keys(useUpdateDraftStore.getState().textByKey).filter(
    key =>
      key.split('/').includes(ownerId) && getUpdateDraft(key) !== undefined,
  );
}

export function deleteUpdateDrafts(ownerId: string): void {
  for (const key of listUpdateDraftKeys(ownerId)) {
    setUpdateDraft(key, undefined);
  }
}
