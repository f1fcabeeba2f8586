import type { StoreApi } from 'zustand';
import type { rootNavigation } from '../../src/navigation/rootNavigation';
import type { LocationFix, PermissionStatus } from '../../src/services/types';

/** `undetermined` is not granted yet, and the next request grants it. */
type PermissionState = PermissionStatus | 'undetermined';

/** The simulated phone. Tests and the browser console read and change it. */
export type DeviceState = {
  /** Read once, at launch. */
  apiPort: number;
  /** Read once, at launch. False is an Android build without a Maps key. */
  hasMap: boolean;
  isOnline: boolean;
  /** `searching` reports neither a fix nor an error. */
  location: LocationFix | 'searching' | 'unavailable';
  locationPermission: PermissionState;
  cameraPermission: PermissionState;
  microphonePermission: PermissionState;
  sharedText: string | null;
};

export const KANESHIE_FIX = { lat: 5.5685, lng: -0.2372, accuracyM: 12 };

export const DEVICE_STORAGE_KEY = 'preview.device';

/** Separates the keychain's entries from the others in `localStorage`. */
export const SECURE_KEY_PREFIX = 'secure.';

declare global {
  interface Window {
    previewDevice: StoreApi<DeviceState>;
    previewNavigation: typeof rootNavigation;
  }
}
