import { createPersistedStore } from './createPersistedStore';

type UpdateDraftState = { textByKey: Record<string, string | undefined> };

/** Unposted update text. Android may end the process while the camera is open. */
export const useUpdateDraftStore = createPersistedStore<UpdateDraftState>({
  key: 'dawuro.updateDrafts',
  version: 1,
  initialState: { textByKey: {} },
});

export function getUpdateDraft(key: string): string | undefined {
  return useUpdateDraftStore.getState().textByKey[key];
}

/** An undefined `text` deletes the draft. */
export function setUpdateDraft(key: string, text: string | undefined): void {
  useUpdateDraftStore.setState(({ textByKey }) => ({
    textByKey: { ...textByKey, [key]: text },
  }));
}

export function clearUpdateDrafts(): void {
  useUpdateDraftStore.setState({ textByKey: {} });
}
