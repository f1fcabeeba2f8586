import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { KeyValueStorage } from '../types';

/**
 * iOS keeps keychain items after an uninstall, but not AsyncStorage. An item
 * without its marker therefore belongs to an earlier installation.
 */
function getMarkerKey(key: string): string {
  return `keychainMarker.${key}`;
}

export const secureStorage: KeyValueStorage = {
  async getItem(key) {
    if ((await AsyncStorage.getItem(getMarkerKey(key))) === null) {
      await resetGenericPassword({ service: key });
      return null;
    }
    // Android rejects when its keystore has lost the key; signing in replaces it.
    const credentials = await getGenericPassword({ service: key }).catch(
      () => null,
    );
    return credentials ? credentials.password : null;
  },

  async setItem(key, value) {
    await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    await AsyncStorage.setItem(getMarkerKey(key), 'true');
  },

  async removeItem(key) {
    await resetGenericPassword({ service: key });
  },
};
