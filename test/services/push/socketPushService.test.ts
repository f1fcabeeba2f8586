import { act, screen, waitFor } from '@testing-library/react-native';
import { createSocketPushService } from '../../../src/services/push/socketPushService';
import { createFakeServices } from '../../fakes/services';
import { FakeWebSocket } from '../../fakes/webSocket';
import { buildNotification } from '../../support/alerts';
import { mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import {
  advanceTime,
  installFakeClock,
  waitForRequests,
} from '../../support/clock';
import { createDeferred } from '../../support/deferred';
import { renderApp } from '../../support/renderApp';

function renderAppWithSocketPush() {
  const services = { ...createFakeServices(), push: createSocketPushService() };
  return renderApp({ user: buildUser(), services });
}

function announceNotification(notificationId: string) {
  act(() =>
    FakeWebSocket.latest.emitEvent({ type: 'notification', notificationId }),
  );
}

it('stores its token on the server', async () => {
  const requests = mockRoute('POST /me/push-token');

  await renderAppWithSocketPush();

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
  await renderAppWithSocketPush();
  installFakeClock();
  await advanceTime();

  FakeWebSocket.latest.emitEvent({ type: 'resync' });
  await advanceTime();

  expect(requests).toHaveLength(expectedRequestCount);
});

it('delivers the notification that the socket announces', async () => {
  mockRoute('GET /me/notifications/notification-1', buildNotification());
  await renderAppWithSocketPush();

  announceNotification('notification-1');

  expect(await screen.findByText('Kofi A. commented')).toBeOnTheScreen();
});

it.each([
  ['succeeds', buildNotification({ id: 'first' }), ['first', 'second']],
  ['fails', Response.error(), ['second']],
])(
  'keeps the order of messages when a slow request %s',
  async (_case, response, expectedIds) => {
    const slowResponse = createDeferred();
    mockRoute('GET /me/notifications/first', () => slowResponse.promise);
    mockRoute(
      'GET /me/notifications/second',
      buildNotification({ id: 'second' }),
    );
    const { push } = await renderAppWithSocketPush();
    const deliveredIds = [];
    push.onMessage(({ id }) => deliveredIds.push(id));
    announceNotification('first');
    announceNotification('second');
    await waitForRequests();

    slowResponse.resolve(response);

    await waitFor(() => expect(deliveredIds).toEqual(expectedIds));
  },
);
