import type { KeyValueStorage } from '../../../src/services/types';

export function createStorage(keyPrefix: string): KeyValueStorage {
  return {
    getItem: async key => localStorage.getItem(keyPrefix + key),
    setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
    removeItem: async key => localStorage.removeItem(keyPrefix + key),
  };
}
