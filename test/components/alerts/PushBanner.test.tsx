import { act, fireEvent, screen } from '@testing-library/react-native';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { signOut } from '../../../src/services/signOut';
import { usePushBannerStore } from '../../../src/stores/pushBannerStore';
import { showToast } from '../../../src/stores/toastStore';
import { buildNotification } from '../../support/alerts';
import { buildUser } from '../../support/factories';
import { installFakeClock } from '../../support/clock';
import { renderApp } from '../../support/renderApp';

function queryBanner() {
  return screen.queryByRole('button', {
    name: /^New alert, Kofi A. commented/,
  });
}

beforeEach(async () => {
  const { push } = await renderApp({ user: buildUser() });
  installFakeClock();
  act(() => push.emitMessage(buildNotification()));
});

it('opens its report', () => {
  fireEvent.press(queryBanner());

  expect(rootNavigation.getCurrentRoute().params).toEqual({
    reportId: 'report-1',
  });
});

it('can be dismissed', () => {
  fireEvent.press(screen.getByRole('button', { name: 'Dismiss alert' }));

  expect(queryBanner()).toBeNull();
});

it('disappears after 8 seconds', () => {
  act(() => jest.advanceTimersByTime(8000));

  expect(queryBanner()).toBeNull();
});

it('waits while a toast shows', () => {
  act(() => showToast('Saved.'));
  expect(queryBanner()).toBeNull();

  act(() => jest.advanceTimersByTime(3000));
  expect(queryBanner()).toBeOnTheScreen();
});

it('disappears at sign-out', async () => {
  await act(signOut);

  expect(queryBanner()).toBeNull();
});

it('is cleared when the app unmounts', () => {
  screen.unmount();

  expect(usePushBannerStore.getState().notification).toBeNull();
});
