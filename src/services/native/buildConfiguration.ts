import { Platform } from 'react-native';
import Config from 'react-native-config';

export function getApiBaseUrl(): string {
  const url = Config.API_BASE_URL?.trim() ?? '';
  const allowedPrefixes = __DEV__ ? ['https://', 'http://'] : ['https://'];
  if (!allowedPrefixes.some(prefix => url.startsWith(prefix))) {
    const expected = allowedPrefixes.join(' or ');
    throw new Error(
      `API_BASE_URL in .env must start with ${expected}, got '${url}'`,
    );
  }
  return url.replace(/\/+$/, '');
}

/** Google Maps crashes on mount without a key. Apple Maps needs none. */
export function isMapAvailable(): boolean {
  return Platform.OS === 'ios' || Boolean(Config.GOOGLE_MAPS_API_KEY);
}
