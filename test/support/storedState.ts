export function writeStoredState(storage, key: string, state: object) {
  storage.valuesByKey.set(key, JSON.stringify({ state, version: 1 }));
}

/** Simulates a disk that the app's own files have filled. */
export function rejectWritesWhileFilesExist(services) {
  for (const storage of [services.storage, services.secureStorage]) {
    storage.setItem.mockImplementation(async (key, value) => {
      if (services.files.bytesByUri.size > 0) {
        throw new Error('disk full');
      }
      storage.valuesByKey.set(key, value);
    });
  }
}

export function rejectOutboxWrites(services) {
  services.storage.setItem.mockImplementation(async key => {
    if (key === 'dawuro.outbox') {
      throw new Error('disk full');
    }
  });
}
