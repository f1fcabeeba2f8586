import { StorageError } from '../api/errors';
import type { KeyValueStorage, Services } from './types';

let currentServices: Services | undefined;

export function setServices(services: Services): void {
  currentServices = services;
}

export function getServices(): Services {
  if (!currentServices) {
    throw new Error('getServices was called before setServices');
  }
  return currentServices;
}

export type StorageName = 'storage' | 'secureStorage';

/** Returns a storage that modules can hold before the services are set. */
export function selectStorage(name: StorageName): KeyValueStorage {
  return {
    getItem: key => getServices()[name].getItem(key),
    setItem(key, value) {
      const storage = getServices()[name];
      const write = storage.setItem(key, value).catch(error => {
        throw new StorageError(`cannot write key ${key}: ${error}`);
      });
      // Prevents an unhandled rejection when no caller awaits `write`.
      write.catch(() => {});
      return write;
    },
    removeItem: key => getServices()[name].removeItem(key),
  };
}
