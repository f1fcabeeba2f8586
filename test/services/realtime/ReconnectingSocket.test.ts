import {
  HEARTBEAT_INTERVAL_MS,
  ReconnectingSocket,
  RESPONSE_TIMEOUT_MS,
} from '../../../src/services/realtime/ReconnectingSocket';
import { FakeWebSocket } from '../../fakes/webSocket';

function createSocket() {
  const handlers = { onOpen: jest.fn(), onEvent: jest.fn() };
  return {
    socket: new ReconnectingSocket('ws://127.0.0.1:1', handlers),
    ...handlers,
  };
}

function completeHandshake() {
  FakeWebSocket.latest.acceptConnection();
  FakeWebSocket.latest.emitEvent({ type: 'pong' });
}

function measureReconnectDelayMs() {
  const closedAt = Date.now();
  FakeWebSocket.latest.close();
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(0);
});
afterEach(() => jest.mocked(Math.random).mockRestore());

it('doubles the reconnect delay up to a minute', () => {
  createSocket();

  const delaysMs = Array.from({ length: 7 }, measureReconnectDelayMs);

  expect(delaysMs).toEqual([2000, 4000, 8000, 16_000, 32_000, 60_000, 60_000]);
});

it('resets the reconnect delay after a successful connection', () => {
  createSocket();
  measureReconnectDelayMs();

  completeHandshake();

  expect(measureReconnectDelayMs()).toBe(2000);
});

it('emits one resync for each connection', () => {
  const { onEvent } = createSocket();
  completeHandshake();
  measureReconnectDelayMs();

  completeHandshake();
  FakeWebSocket.latest.emitEvent({ type: 'pong' });

  expect(onEvent.mock.calls).toEqual([
    [{ type: 'resync' }],
    [{ type: 'resync' }],
  ]);
});

it('keeps a connection that answers the heartbeat', () => {
  createSocket();
  completeHandshake();
  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS);

  FakeWebSocket.latest.emitEvent({ type: 'pong' });
  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(FakeWebSocket.latest.readyState).toBe(FakeWebSocket.OPEN);
});

it('closes a connection that misses the heartbeat', () => {
  createSocket();
  completeHandshake();

  jest.advanceTimersByTime(HEARTBEAT_INTERVAL_MS + RESPONSE_TIMEOUT_MS);

  expect(FakeWebSocket.latest.readyState).toBe(FakeWebSocket.CLOSED);
});

it('times out a connection that never opens', () => {
  createSocket();

  jest.advanceTimersByTime(RESPONSE_TIMEOUT_MS);

  expect(FakeWebSocket.latest.readyState).toBe(FakeWebSocket.CLOSED);
});

it('does not reconnect after close', () => {
  const { socket } = createSocket();
  completeHandshake();

  socket.close();

  expect(jest.getTimerCount()).toBe(0);
});

it('closes a connection that Android opens after close', () => {
  createSocket().socket.close();

  FakeWebSocket.latest.acceptConnection();

  expect(FakeWebSocket.latest.readyState).toBe(FakeWebSocket.CLOSED);
});
