import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { buildNotification } from '../../support/alerts';
import { mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import {
  buildPage,
  buildReportDetail,
  buildUser,
} from '../../support/factories';
import { openRoute, renderApp } from '../../support/renderApp';
import { pressButton, pressElement } from '../../support/userActions';

function openNotifications(notifications) {
  mockRoute('GET /me/notifications', buildPage(notifications));
  return renderApp({ user: buildUser(), route: 'Notifications' });
}

function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

it('groups notifications under Today and Earlier', async () => {
  // A time ahead of the clock counts as today, also across midnight.
  const createdAt = '2999-01-01T00:00:00Z';
  await openNotifications([
    buildNotification({ id: '1', createdAt }),
    buildNotification({ id: '2', createdAt }),
    buildNotification({ id: '3', createdAt: '2020-01-01T00:00:00Z' }),
  ]);

  const headings = await screen.findAllByRole('heading', {
    name: /Today|Earlier/,
  });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Today',
    'Earlier',
  ]);
});

it('opens the report of a row', async () => {
  await openNotifications([buildNotification()]);

  await pressButton(/Kofi A. commented/);

  expect(rootNavigation.getCurrentRoute()).toMatchObject({
    name: 'ReportDetail',
    params: { reportId: 'report-1' },
  });
});

it('marks the opened report as read', async () => {
  const requests = mockRoute('POST /me/notifications/read');
  await openNotifications([buildNotification()]);

  await pressButton(/^Unread/);

  await waitFor(() =>
    expect(requests[0].body).toEqual({ reportId: 'report-1' }),
  );
});

it('clears the unread state on Mark all read', async () => {
  mockRoute('POST /me/notifications/read');
  await openNotifications([buildNotification()]);

  await pressButton('Mark all read');

  expect(await findButton(/^Kofi A. commented/)).toBeOnTheScreen();
});

it('ignores a list that was requested before Mark all read', async () => {
  const staleResponse = createDeferred();
  mockRoute('POST /me/notifications/read');
  await openNotifications([buildNotification()]);
  await findButton(/^Unread/);
  const requests = mockRoute(
    'GET /me/notifications',
    () => staleResponse.promise,
  );
  queryClient.invalidateQueries();
  await waitFor(() => expect(requests).toHaveLength(1));
  mockRoute(
    'GET /me/notifications',
    buildPage([buildNotification({ isRead: true })]),
  );
  await pressButton('Mark all read');
  await findButton(/^Kofi A. commented/);

  staleResponse.resolve(buildPage([buildNotification()]));

  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(await findButton(/^Kofi A. commented/)).toBeOnTheScreen();
});

it('loads the list after Mark all read interrupts its first request', async () => {
  mockRoute('POST /me/notifications/read');
  mockRoute('GET /me/notifications/unread-count', { unreadCount: 1 });
  mockRoute('GET /me/notifications', () => createDeferred().promise);
  await renderApp({ user: buildUser(), route: 'Notifications' });
  await findButton('Mark all read');
  mockRoute(
    'GET /me/notifications',
    buildPage([buildNotification({ isRead: true })]),
  );

  await pressButton('Mark all read');

  expect(await findButton(/^Kofi A. commented/)).toBeOnTheScreen();
});

it('says when Mark all read fails', async () => {
  mockRoute('POST /me/notifications/read', Response.error());
  await openNotifications([buildNotification()]);

  await pressButton('Mark all read');

  expect(await screen.findByText(/connection/)).toBeOnTheScreen();
});

it('leads from the empty state to Alert settings', async () => {
  await openNotifications([]);

  await pressButton('Choose alerts');

  expect(rootNavigation.getCurrentRoute().name).toBe('AlertSettings');
});

describe('the bell', () => {
  it('names the unread count', async () => {
    mockRoute('GET /me/notifications/unread-count', { unreadCount: 3 });

    await renderApp({ user: buildUser() });

    expect(await findButton('Notifications, 3 unread')).toBeOnTheScreen();
  });

  it('sends a guest to sign-in', async () => {
    await renderApp();

    await pressButton('Notifications');

    expect(rootNavigation.getCurrentRoute().name).toBe('SignIn');
  });
});

it('refreshes the unread count when the list loads', async () => {
  const count = { unreadCount: 1 };
  mockRoute('GET /me/notifications/unread-count', count);
  mockRoute('GET /me/notifications', buildPage([]));
  await renderApp({ user: buildUser() });
  const bell = await findButton(/1 unread/);
  count.unreadCount = 0;

  await pressElement(bell);

  await screen.findByText('No notifications yet');
  await waitFor(() => expect(screen.queryByText('Mark all read')).toBeNull());
});

it('lists a notification that was opened from its banner', async () => {
  mockRoute('POST /me/notifications/read');
  mockRoute('GET /reports/report-1', buildReportDetail());
  const { push } = await openNotifications([]);
  await screen.findByText('No notifications yet');
  await act(async () => rootNavigation.goBack());
  mockRoute('GET /me/notifications', buildPage([buildNotification()]));
  await act(async () => push.emitMessage(buildNotification()));
  await pressButton(/^New alert/);
  await waitFor(() => expect(queryClient.isMutating()).toBe(0));

  await openRoute('Notifications');

  expect(await screen.findByText('Kofi A. commented')).toBeOnTheScreen();
});

it('refetches a stale unread count when Explore regains focus', async () => {
  mockRoute('GET /me/notifications/unread-count', { unreadCount: 0 });
  await renderApp({ user: buildUser(), route: 'About' });
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  mockRoute('GET /me/notifications/unread-count', { unreadCount: 1 });
  queryClient.invalidateQueries({ refetchType: 'none' });

  await act(async () => rootNavigation.goBack());

  expect(await findButton(/1 unread/)).toBeOnTheScreen();
});
