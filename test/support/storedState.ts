export function writeStoredState(storage, key: string, state: object) {
  storage.valuesByKey.set(key, JSON.stringify({ state, version: 1 }));
}
