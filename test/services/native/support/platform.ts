import { Platform } from 'react-native';

const defaultPlatform = Platform.OS;

export function setPlatform(platform) {
  Platform.OS = platform;
}

afterEach(() => setPlatform(defaultPlatform));
