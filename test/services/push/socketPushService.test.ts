import { act, screen, waitFor } from '@testing-library/react-native';
import { createSocketPushService } from '../../../src/services/push/socketPushService';
import { createFakeServices } from '../../fakes/services';
import { FakeWebSocket } from '../../fakes/webSocket';
import { buildNotification } from '../../support/alerts';
import { mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import { advanceTime, installFakeClock } from '../../support/clock';
import { renderApp } from '../../support/renderApp';

function renderWithSocketPush() {
  const services = { ...createFakeServices(), push: createSocketPushService() };
  return renderApp({ user: buildUser(), services });
}

it('stores its token on the server', async () => {
  const requests = mockRoute('POST /me/push-token');

  await renderWithSocketPush();

  await waitFor(() =>
    expect(requests[0].body).toEqual({
      token: expect.any(String),
      platform: 'ios',
    }),
  );
});

it.each([
  ['stores its token again after a failed request', Response.error(), 2],
  ['does not store an accepted token again', undefined, 1],
])('on reconnecting, %s', async (_, response, expectedRequestCount) => {
  const requests = mockRoute('POST /me/push-token', response);
  await renderWithSocketPush();
  installFakeClock();
  await advanceTime();

  FakeWebSocket.latest.emitEvent({ type: 'resync' });
  await advanceTime();

  expect(requests).toHaveLength(expectedRequestCount);
});

it('delivers the notification that the socket announces', async () => {
  mockRoute('GET /me/notifications/notification-1', buildNotification());
  await renderWithSocketPush();

  act(() =>
    FakeWebSocket.latest.emitEvent({
      type: 'notification',
      notificationId: 'notification-1',
    }),
  );

  expect(await screen.findByText('Kofi A. commented')).toBeOnTheScreen();
});
