import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { selectStorage, type StorageName } from '../services/registry';

type Options<State> = {
  key: string;
  /** The stored format. Raising it needs a `migrate` step and a test of it. */
  version: number;
  initialState: State;
  storageName?: StorageName;
};

/**
 * Creates a store that `restoreDeviceState` loads at launch. Its `setState`
 * returns the promise of the storage write.
 */
export function createPersistedStore<State extends object>({
  key,
  version,
  initialState,
  storageName = 'storage',
}: Options<State>) {
  return create<State>()(
    persist(() => initialState, {
      name: key,
      version,
      storage: createJSONStorage(() => selectStorage(storageName)),
      skipHydration: true,
      merge: storedState => ({
        ...initialState,
        ...(storedState as Partial<State> | undefined),
      }),
    }),
  );
}

/** Writes the store's state again, which repeats any write that was rejected. */
export async function persistState(store: {
  setState(changes: object): unknown;
}): Promise<void> {
  await store.setState({});
}
