import { screen } from '@testing-library/react-native';
import { mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { ACCOUNT_TAB } from './support';

const user = buildUser();

it('invites a guest to sign in', async () => {
  await renderApp(ACCOUNT_TAB);

  await pressButton('Sign in or sign up');

  expect(await screen.findByText('Sign in to report')).toBeOnTheScreen();
});

it('hides Moderation from a resident', async () => {
  await renderApp({ ...ACCOUNT_TAB, user });

  await screen.findByText('Alert settings');
  expect(screen.queryByText('Moderation')).toBeNull();
});

it('shows a moderator the size of the queue on the tab', async () => {
  mockRoute('GET /moderation/flags/count', { pendingCount: 3 });

  await renderApp({ user: buildUser({ isModerator: true }) });

  expect(
    await screen.findByLabelText('Account, 3 to moderate'),
  ).toBeOnTheScreen();
});

it('tells a user who was suspended after sign-in why they cannot post', async () => {
  mockRoute('GET /me', buildUser({ isSuspended: true }));

  await renderApp({ ...ACCOUNT_TAB, user });

  expect(await screen.findByText(/so you cannot post/)).toBeOnTheScreen();
});
