jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
global.WebSocket = require('../fakes/webSocket').FakeWebSocket;
// The test renderer has no node handles, which the sheet's scroll view warns about.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
// The persister's 1 s throttle timer would outlive the test file.
jest.mock('@tanstack/query-async-storage-persister', () => ({
  createAsyncStoragePersister: options =>
    jest
      .requireActual('@tanstack/query-async-storage-persister')
      .createAsyncStoragePersister({ ...options, throttleTime: 0 }),
}));

// Jest cannot resolve images that exist only as @3x, so each source is its name.
jest.mock('../../src/assets/pins/generated/sources', () => ({
  PIN_SOURCES: new Proxy({}, { get: (_target, name) => ({ uri: name }) }),
}));
