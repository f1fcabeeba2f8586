import { screen } from '@testing-library/react-native';
import { getCurrentUser } from '../../../src/stores/sessionStore';
import { mockRoute } from '../../support/apiServer';
import { buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';
import { createServicesWithUnsentReport } from './support';

const user = buildUser();

async function confirmDeletion() {
  const services = createServicesWithUnsentReport();
  await renderApp({ route: 'DeleteData', user, services });
  await pressButton('Delete my account and data');
  await pressButton('Delete everything');
  return services;
}

it('removes unsent files from the phone', async () => {
  mockRoute('DELETE /me');

  const services = await confirmDeletion();

  await screen.findByText('Your account has been deleted.');
  expect(await services.files.listFileNames()).toEqual([]);
});

it('keeps the session when the server is not reached', async () => {
  mockRoute('DELETE /me', () => Response.error());

  await confirmDeletion();

  await screen.findByText(/This needs a connection/);
  expect(getCurrentUser()).toEqual(user);
});
