import { Platform } from 'react-native';
import {
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type Permission,
} from 'react-native-permissions';
import type {
  PermissionName,
  PermissionService,
  PermissionStatus,
} from '../types';

const ANDROID_PERMISSIONS: Record<PermissionName, Permission[]> = {
  // The picker opens the system's camera app, which needs no permission.
  camera: [],
  microphone: [PERMISSIONS.ANDROID.RECORD_AUDIO],
  // Android 12 ignores a request for FINE alone; "Approximate" grants only COARSE.
  location: [
    PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
    PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
  ],
};

/** Each of these is also listed in `setup_permissions` in ios/Podfile. */
const IOS_PERMISSIONS: Record<PermissionName, Permission[]> = {
  camera: [PERMISSIONS.IOS.CAMERA],
  microphone: [PERMISSIONS.IOS.MICROPHONE],
  location: [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE],
};

/** After "Approximate", another request would ask for precise location again. */
async function hasAnyPermission(required: Permission[]): Promise<boolean> {
  return Object.values(await checkMultiple(required)).includes('granted');
}

async function requestPermission(
  name: PermissionName,
): Promise<PermissionStatus> {
  const required =
    Platform.OS === 'ios' ? IOS_PERMISSIONS[name] : ANDROID_PERMISSIONS[name];
  if (required.length === 0 || (await hasAnyPermission(required))) {
    return 'granted';
  }
  const statuses = Object.values(await requestMultiple(required));
  if (statuses.includes('granted')) {
    return 'granted';
  }
  // 'unavailable' counts as blocked: no further request can change it.
  return statuses.includes('denied') ? 'denied' : 'blocked';
}

export const permissions: PermissionService = {
  requestPermission,
  openSettings: () => openSettings('application'),
};
