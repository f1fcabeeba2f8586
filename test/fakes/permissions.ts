import type {
  PermissionName,
  PermissionStatus,
} from '../../src/services/types';

/** Answers from `statuses`, which a test may change. */
export function createFakePermissions() {
  const statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    location: 'granted',
  };
  return {
    statuses,
    requestPermission: jest.fn(async (name: PermissionName) => statuses[name]),
    openSettings: jest.fn(async () => {}),
  };
}
