export function writeStoredState(storage, key: string, state: object) {
  storage.valuesByKey.set(key, JSON.stringify({ state, version: 1 }));
}

export function readStoredState(storage, key: string) {
  return JSON.parse(storage.valuesByKey.get(key)).state;
}
