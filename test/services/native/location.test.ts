import Geolocation from '@react-native-community/geolocation';
import { createLocation } from '../../../src/services/native/location';
import { setPlatform } from './support/platform';

const mockWatches = new Map();

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  // On iOS, a request stops the running watch.
  getCurrentPosition: jest.fn(() => mockWatches.clear()),
  watchPosition(onPosition, onError, options) {
    // The library derives an id from the watch count, so ids can collide.
    const id = mockWatches.size + 1000;
    mockWatches.set(id, { onPosition, onError, options });
    return id;
  },
  clearWatch: id => mockWatches.delete(id),
}));

const DENIED = { code: 1 };
const UNAVAILABLE = { code: 2 };
const TIMEOUT = { code: 3 };

function createPosition(accuracy, timestamp = Date.now()) {
  return { coords: { latitude: 5.57, longitude: -0.24, accuracy }, timestamp };
}

function watchPosition(location = createLocation()) {
  const onFix = jest.fn();
  const onError = jest.fn();
  return {
    onFix,
    onError,
    unsubscribe: location.watchPosition(onFix, onError),
  };
}

function getGpsWatch() {
  return [...mockWatches.values()][0];
}

function getNetworkRequest() {
  const [onPosition, onError] = Geolocation.getCurrentPosition.mock.lastCall;
  return { onPosition, onError };
}

beforeEach(() => mockWatches.clear());

it.each([
  ['leaves permission requests to the app', { skipPermissionRequests: true }],
  ['avoids Play services', { locationProvider: 'android' }],
])('%s', (_case, expected) => {
  createLocation();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject(
    expected,
  );
});

it('watches GPS without a distance filter', () => {
  watchPosition();

  expect(getGpsWatch().options).toEqual({
    enableHighAccuracy: true,
    distanceFilter: 0,
  });
});

it('reports the network fix and then the GPS fix', () => {
  const { onFix } = watchPosition();

  getNetworkRequest().onPosition(createPosition(900));
  getGpsWatch().onPosition(createPosition(15));

  expect(onFix.mock.calls).toEqual([
    [{ lat: 5.57, lng: -0.24, accuracyM: 900 }],
    [{ lat: 5.57, lng: -0.24, accuracyM: 15 }],
  ]);
});

it('reports no error when only GPS fails, as with approximate location', () => {
  setPlatform('android');
  const { onError } = watchPosition();

  getGpsWatch().onError(UNAVAILABLE);

  expect(onError).not.toHaveBeenCalled();
});

describe("the age of Android's network fix", () => {
  const getMaximumAge = () =>
    Geolocation.getCurrentPosition.mock.lastCall[2].maximumAge;

  beforeEach(() => {
    setPlatform('android');
    watchPosition();
  });

  it('is at most 30 s while GPS works', () => {
    expect(getMaximumAge()).toBe(30_000);
  });

  it('is at most 10 minutes with approximate location', () => {
    getGpsWatch().onError(UNAVAILABLE);

    expect(getMaximumAge()).toBe(600_000);
  });
});

it('ignores a transient error on iOS', () => {
  setPlatform('ios');
  const { onError } = watchPosition();

  getGpsWatch().onError(UNAVAILABLE);
  getNetworkRequest().onError(UNAVAILABLE);

  expect(onError).not.toHaveBeenCalled();
});

it('keeps the watch after a transient error on iOS', () => {
  setPlatform('ios');
  watchPosition();

  getGpsWatch().onError(UNAVAILABLE);

  expect(mockWatches.size).toBe(1);
});

it('reports unavailable when both providers fail on Android', () => {
  setPlatform('android');
  const { onError } = watchPosition();

  getGpsWatch().onError(UNAVAILABLE);
  getNetworkRequest().onError(TIMEOUT);

  expect(onError.mock.calls).toEqual([['unavailable']]);
});

it('reports a denied permission at once', () => {
  const { onError } = watchPosition();

  getGpsWatch().onError(DENIED);

  expect(onError).toHaveBeenCalledWith('denied');
});

it.each([
  ['ios', 0],
  ['android', 1],
])('on %s reports %i fixes for an old timestamp', (platform, expectedCount) => {
  setPlatform(platform);
  const { onFix } = watchPosition();

  getGpsWatch().onPosition(createPosition(5, Date.now() - 3_600_000));

  expect(onFix).toHaveBeenCalledTimes(expectedCount);
});

it('ignores a network fix that arrives after unsubscribing', () => {
  const { onFix, unsubscribe } = watchPosition();
  unsubscribe();

  getNetworkRequest().onPosition(createPosition(900));

  expect(onFix).not.toHaveBeenCalled();
});

it('stops GPS after the last subscriber leaves', () => {
  watchPosition().unsubscribe();

  expect(mockWatches.size).toBe(0);
});

it('keeps a subscriber whose library watch id would collide', () => {
  const location = createLocation();
  const first = watchPosition(location);
  const second = watchPosition(location);
  first.unsubscribe();
  const third = watchPosition(location);
  second.unsubscribe();

  getGpsWatch().onPosition(createPosition(15));

  expect(third.onFix).toHaveBeenCalledTimes(1);
});
