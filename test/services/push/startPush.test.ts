import { act, screen } from '@testing-library/react-native';
import { signOut } from '../../../src/services/signOut';
import { startSession } from '../../../src/stores/sessionStore';
import { FakeWebSocket } from '../../fakes/webSocket';
import { buildNotification } from '../../support/alerts';
import { mockRoute } from '../../support/apiServer';
import { buildSession, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';

it('registers at sign-in', async () => {
  const { push } = await renderApp();

  act(() => startSession(buildSession()));

  expect(push.getToken()).toEqual(expect.any(String));
});

it('unregisters at sign-out', async () => {
  const { push } = await renderApp({ user: buildUser() });

  await act(signOut);

  expect(push.getToken()).toBeNull();
});

it.each([
  ['a message', push => push.emitMessage(buildNotification())],
  ['reconnecting', () => FakeWebSocket.latest.emitEvent({ type: 'resync' })],
])('refreshes the unread count after %s', async (_cause, trigger) => {
  mockRoute('GET /me/notifications/unread-count', { unreadCount: 1 });
  const { push } = await renderApp({ user: buildUser() });
  await screen.findByLabelText('Notifications, 1 unread');
  mockRoute('GET /me/notifications/unread-count', { unreadCount: 2 });

  act(() => trigger(push));

  expect(
    await screen.findByLabelText('Notifications, 2 unread'),
  ).toBeOnTheScreen();
});
