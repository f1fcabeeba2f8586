import { checkMultiple, requestMultiple } from 'react-native-permissions';
import { permissions } from '../../../src/services/native/permissions';
import { setPlatform } from './support/platform';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

beforeEach(() => {
  jest.clearAllMocks();
  checkMultiple.mockResolvedValue({});
});

it.each([
  ['android', 'location', [FINE, COARSE]],
  ['android', 'microphone', ['android.permission.RECORD_AUDIO']],
  ['ios', 'camera', ['ios.permission.CAMERA']],
  ['ios', 'location', ['ios.permission.LOCATION_WHEN_IN_USE']],
  ['ios', 'microphone', ['ios.permission.MICROPHONE']],
])('on %s requests %s as %j', async (platform, name, expected) => {
  setPlatform(platform);

  await permissions.requestPermission(name);

  expect(requestMultiple).toHaveBeenCalledWith(expected);
});

it('grants the camera on Android without a request', async () => {
  setPlatform('android');

  expect(await permissions.requestPermission('camera')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});

it.each([
  ['blocked', 'granted', 'granted'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
  ['unavailable', 'unavailable', 'blocked'],
])('maps fine %s and coarse %s to %s', async (fine, coarse, expected) => {
  setPlatform('android');
  requestMultiple.mockResolvedValueOnce({ [FINE]: fine, [COARSE]: coarse });

  expect(await permissions.requestPermission('location')).toBe(expected);
});

it('does not ask for precise location once approximate is granted', async () => {
  setPlatform('android');
  checkMultiple.mockResolvedValue({ [FINE]: 'denied', [COARSE]: 'granted' });

  expect(await permissions.requestPermission('location')).toBe('granted');
  expect(requestMultiple).not.toHaveBeenCalled();
});
