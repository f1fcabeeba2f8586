import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../src/api/queryClient';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { finishSignIn } from '../../src/navigation/signInFlow';
import { getOutboxItems } from '../../src/stores/outboxStore';
import {
  addRecentPlace,
  useRecentPlacesStore,
} from '../../src/stores/recentPlacesStore';
import { endSession, startSession } from '../../src/stores/sessionStore';
import { enqueueToast, hideToast } from '../../src/stores/toastStore';
import { mockAlertSettings } from '../support/alerts';
import { mockRoute } from '../support/apiServer';
import { createDeferred } from '../support/deferred';
import {
  buildReportDetail,
  buildSession,
  buildUser,
} from '../support/factories';
import { renderApp } from '../support/renderApp';
import { fillField, pressButton } from '../support/userActions';

const user = buildUser();

/** Types a comment, loses the session, presses Post, and signs in as `nextUserId`. */
async function postCommentAfterSessionEnds(nextUserId: string) {
  const report = buildReportDetail();
  mockRoute(`GET /reports/${report.id}`, report);
  const services = await renderApp({
    user,
    route: 'AddUpdate',
    params: { reportId: report.id },
  });
  await fillField('Your comment', 'Still flooded');
  await act(async () => endSession());
  await screen.findByRole('button', { name: 'Post' });
  services.connectivity.setOnline(false);
  await pressButton('Post');
  await screen.findByText('Sign in to report');

  await act(async () =>
    startSession(buildSession({ user: buildUser({ id: nextUserId }) })),
  );
  await act(async () => finishSignIn());
}

it('posts the comment when the same user signs in', async () => {
  await postCommentAfterSessionEnds(user.id);

  expect(getOutboxItems()).toMatchObject([
    { action: { text: 'Still flooded' } },
  ]);
});

it('closes the form without posting when a different user signs in', async () => {
  await postCommentAfterSessionEnds('user-2');

  expect(getOutboxItems()).toEqual([]);
  expect(rootNavigation.getCurrentRoute()?.name).toBe('Explore');
});

it('closes account screens when the session ends', async () => {
  await renderApp({ user, route: 'Notifications' });

  await act(async () => endSession());

  expect(rootNavigation.getCurrentRoute()?.name).toBe('Explore');
});

it('clears recent places when the session ends', async () => {
  await renderApp({ user });
  addRecentPlace({
    areaName: 'Tumu',
    region: 'Upper West',
    lat: 10.9,
    lng: -2,
  });

  await act(async () => endSession());

  expect(useRecentPlacesStore.getState().places).toEqual([]);
});

it('does not send a queued change of settings as the next user', async () => {
  const response = createDeferred();
  mockAlertSettings();
  const requests = mockRoute('PATCH /me/alerts', () => response.promise);
  await renderApp({ user, route: 'AlertSettings' });
  fireEvent.press(await screen.findByRole('switch', { name: /^Push/ }));
  fireEvent.press(
    screen.getByRole('switch', { name: /^Updates on my reports/ }),
  );
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(async () => endSession());
  await act(async () =>
    startSession(buildSession({ user: buildUser({ id: 'user-2' }) })),
  );
  response.resolve(Response.error());

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(requests).toHaveLength(1);
});

it("drops the user's queued toasts when the session ends", async () => {
  await renderApp({ user: buildUser() });
  act(() => enqueueToast('Refused', 'error'));
  act(() => enqueueToast('Posted', 'success'));

  await act(async () => endSession());
  act(hideToast);

  expect(screen.queryByText('Posted')).toBeNull();
});
