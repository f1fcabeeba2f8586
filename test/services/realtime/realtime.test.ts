import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { addRealtimeListener } from '../../../src/services/realtime/realtime';
import { endSession, startSession } from '../../../src/stores/sessionStore';
import { FakeWebSocket } from '../../fakes/webSocket';
import { mockRoute } from '../../support/apiServer';
import { buildSession } from '../../support/factories';
import { setUpRealtime } from '../../support/setUpRealtime';

function connectSignedInSocket() {
  startSession(buildSession({ accessToken: 'first-token' }));
  FakeWebSocket.latest.acceptConnection();
  return FakeWebSocket.latest;
}

function getSentTokens(socket: FakeWebSocket) {
  return socket.sentMessages.flatMap(message =>
    message.type === 'authenticate' ? message.accessToken : [],
  );
}

setUpRealtime();

it.each([
  ['in the background', () => focusManager.setFocused(false)],
  ['offline', () => onlineManager.setOnline(false)],
])('disconnects while %s', (_state, enterState) => {
  enterState();

  expect(FakeWebSocket.latest.readyState).toBe(FakeWebSocket.CLOSED);
});

it('subscribes again on returning to the foreground', () => {
  const removeListener = addRealtimeListener(jest.fn(), { reportId: 'r1' });
  focusManager.setFocused(false);

  focusManager.setFocused(true);
  FakeWebSocket.latest.acceptConnection();
  removeListener();

  expect(FakeWebSocket.latest.sentMessages[0]).toEqual({
    type: 'subscribe',
    reportIds: ['r1'],
    newReports: false,
  });
});

it('sends the token in a message, not in the URL', () => {
  const socket = connectSignedInSocket();

  expect(getSentTokens(socket)).toEqual(['first-token']);
  expect(socket.url).toBe('ws://127.0.0.1:1/realtime');
});

it('refreshes a refused token and authenticates again', async () => {
  mockRoute('POST /auth/refresh', buildSession({ accessToken: 'new-token' }));
  const socket = connectSignedInSocket();

  socket.emitEvent({ type: 'unauthenticated' });

  await waitFor(() =>
    expect(getSentTokens(socket)).toEqual(['first-token', 'new-token']),
  );
});

it('sends a token that was refreshed meanwhile without another refresh', () => {
  const socket = connectSignedInSocket();
  startSession(buildSession({ accessToken: 'new-token' }));

  socket.emitEvent({ type: 'unauthenticated' });

  expect(getSentTokens(socket)).toEqual(['first-token', 'new-token']);
});

it('drops the connection when the refresh fails with a network error', async () => {
  mockRoute('POST /auth/refresh', () => Response.error());
  const socket = connectSignedInSocket();

  socket.emitEvent({ type: 'unauthenticated' });

  await waitFor(() => expect(socket.readyState).toBe(FakeWebSocket.CLOSED));
});

it('reconnects as a guest after sign-out', () => {
  connectSignedInSocket();

  endSession();
  FakeWebSocket.latest.acceptConnection();

  expect(getSentTokens(FakeWebSocket.latest)).toEqual([]);
});
