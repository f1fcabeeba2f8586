import Config from 'react-native-config';
import {
  getApiBaseUrl,
  isMapAvailable,
} from '../../../src/services/native/buildConfiguration';
import { setPlatform } from './support/platform';

jest.mock('react-native-config', () => ({}));

afterEach(() => {
  global.__DEV__ = true;
});

it('accepts an HTTP address in a debug build', () => {
  Config.API_BASE_URL = 'http://localhost:8000';

  expect(getApiBaseUrl()).toBe('http://localhost:8000');
});

it.each([
  'https://example.org',
  'https://example.org/',
  'https://example.org ',
])('normalises "%s" in a release build', url => {
  global.__DEV__ = false;
  Config.API_BASE_URL = url;

  expect(getApiBaseUrl()).toBe('https://example.org');
});

it.each(['http://example.org', 'example.org', undefined])(
  'refuses %s in a release build',
  url => {
    global.__DEV__ = false;
    Config.API_BASE_URL = url;

    expect(getApiBaseUrl).toThrow(
      'API_BASE_URL in .env must start with https://,',
    );
  },
);

it.each([
  ['android', 'key', true],
  ['android', '', false],
  ['android', undefined, false],
  ['ios', undefined, true],
])(
  'on %s with Maps key %p, map availability is %s',
  (platform, key, expected) => {
    setPlatform(platform);
    Config.GOOGLE_MAPS_API_KEY = key;

    expect(isMapAvailable()).toBe(expected);
  },
);
