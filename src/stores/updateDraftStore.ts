import { createPersistedStore } from './createPersistedStore';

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

/** An undefined `text` deletes the draft. Resolves false if the write fails. */
export async function setUpdateDraft(
  key: string,
  text: string | undefined,
): Promise<boolean> {
  try {
    await useUpdateDraftStore.setState(({ textByKey }) => ({
      textByKey: { ...textByKey, [key]: text },
    }));
    return true;
  } catch {
    return false;
  }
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
