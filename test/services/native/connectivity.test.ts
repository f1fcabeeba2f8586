import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createConnectivity } from '../../../src/services/native/connectivity';

const mockListeners = new Set();

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(() => mockListeners.clear()),
  refresh: jest.fn(),
  addEventListener(listener) {
    mockListeners.add(listener);
    return () => mockListeners.delete(listener);
  },
}));

function emitState(state) {
  mockListeners.forEach(listener => listener(state));
}

function subscribeListener() {
  const listener = jest.fn();
  return { listener, unsubscribe: createConnectivity().subscribe(listener) };
}

it('turns off the reachability polling', () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

it.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %s to isOnline %s', (isConnected, expected) => {
  const { listener } = subscribeListener();

  emitState({ isConnected, isInternetReachable: false });

  expect(listener).toHaveBeenCalledWith(expected);
});

it('ignores a change of network type', () => {
  const { listener } = subscribeListener();

  emitState({ isConnected: true, type: 'wifi' });
  emitState({ isConnected: true, type: 'cellular' });

  expect(listener).toHaveBeenCalledTimes(1);
});

it('refreshes the state on returning to the foreground', () => {
  subscribeListener();
  const [, emitAppState] = AppState.addEventListener.mock.lastCall;

  emitAppState('background');
  emitAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});

it('reports nothing after unsubscribing', () => {
  const { listener, unsubscribe } = subscribeListener();
  unsubscribe();

  emitState({ isConnected: false });

  expect(listener).not.toHaveBeenCalled();
});
