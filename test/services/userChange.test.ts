import { act } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import {
  addRecentPlace,
  useRecentPlacesStore,
} from '../../src/stores/recentPlacesStore';
import { endSession, startSession } from '../../src/stores/sessionStore';
import { buildSession, buildUser } from '../support/factories';
import { renderApp } from '../support/renderApp';

const user = buildUser();

it.each([
  ['keeps an open form for the same user', user.id, 'AddUpdate'],
  ['closes an open form for a different user', 'user-2', 'Explore'],
])('%s', async (_, id, expectedRouteName) => {
  await renderApp({
    user,
    route: 'AddUpdate',
    params: { reportId: 'report-1' },
  });

  await act(async () => endSession());
  await act(async () =>
    startSession(buildSession({ user: buildUser({ id }) })),
  );

  expect(navigationRef.getCurrentRoute()?.name).toBe(expectedRouteName);
});

it('closes account screens when the session ends', async () => {
  await renderApp({ user, route: 'Notifications' });

  await act(async () => endSession());

  expect(navigationRef.getCurrentRoute()?.name).toBe('Explore');
});

it('forgets recent places when the session ends', async () => {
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
