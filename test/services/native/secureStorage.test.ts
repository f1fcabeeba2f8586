import AsyncStorage from '@react-native-async-storage/async-storage';
import { getGenericPassword } from 'react-native-keychain';
import { secureStorage } from '../../../src/services/native/secureStorage';

const mockKeychain = new Map();

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: async (_username, password, { service, accessible }) =>
    mockKeychain.set(service, { password, accessible }),
  resetGenericPassword: async ({ service }) => mockKeychain.delete(service),
}));

beforeEach(() => secureStorage.setItem('session', 'token'));

it('returns a stored value', async () => {
  expect(await secureStorage.getItem('session')).toBe('token');
});

it('restricts a value to this device', () => {
  expect(mockKeychain.get('session').accessible).toBe('thisDeviceOnly');
});

it('returns null for a removed value', async () => {
  await secureStorage.removeItem('session');

  expect(await secureStorage.getItem('session')).toBeNull();
});

it('erases a value that survived a reinstall', async () => {
  await AsyncStorage.clear();

  expect(await secureStorage.getItem('session')).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

it('returns null when the keystore cannot decrypt the value', async () => {
  getGenericPassword.mockRejectedValueOnce(new Error('E_CRYPTO_FAILED'));

  expect(await secureStorage.getItem('session')).toBeNull();
});
