import { screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { getCurrentUser } from '../../../src/stores/sessionStore';
import { setUpdateDraft } from '../../../src/stores/updateDraftStore';
import { mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { ACCOUNT_TAB, createServicesWithUnsentReport } from './support';

const user = buildUser();

it('needs no confirmation when nothing is unsent', async () => {
  await renderApp({ ...ACCOUNT_TAB, user });

  await pressButton('Sign out');

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
});

it('asks first when there are unsent items', async () => {
  const services = createServicesWithUnsentReport();
  await renderApp({ ...ACCOUNT_TAB, user, services });

  await pressButton('Sign out');

  expect(await screen.findByText(/deletes 1 unsent item/)).toBeOnTheScreen();
  expect(getCurrentUser()).toEqual(user);
});

it('does not share an export that arrives afterwards', async () => {
  const response = createDeferred();
  mockRoute('GET /me/export', () => response.promise);
  const { sharing } = await renderApp({ ...ACCOUNT_TAB, user });
  await pressButton('Download my data');
  await pressButton('Sign out');

  response.resolve({ account: user });

  await waitFor(() => expect(queryClient.isMutating()).toBe(0));
  expect(sharing.shareFile).not.toHaveBeenCalled();
});

it('asks first when a comment is unfinished', async () => {
  await renderApp({ ...ACCOUNT_TAB, user });
  setUpdateDraft(`${user.id}/AddUpdate/report-1`, 'Still flooded');

  await pressButton('Sign out');

  expect(await screen.findByText(/your unfinished update/)).toBeOnTheScreen();
});
