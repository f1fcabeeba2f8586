import type { KeyValueStorage } from '../types';

/** Android's storage modules run writes in parallel, so an older state could be stored last. */
export function serializeWrites(storage: KeyValueStorage): KeyValueStorage {
  let lastWrite: Promise<void> = Promise.resolve();

  function enqueueWrite(runWrite: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite.then(runWrite, runWrite);
    return lastWrite;
  }

  return {
    getItem: key => storage.getItem(key),
    setItem: (key, value) => enqueueWrite(() => storage.setItem(key, value)),
    removeItem: key => enqueueWrite(() => storage.removeItem(key)),
  };
}
