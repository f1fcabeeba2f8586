import { screen } from '@testing-library/react-native';
import { rootNavigation } from '../../src/navigation/rootNavigation';
import { offerAlertChannels } from '../../src/services/alertOffer';
import { mockAlertSettings } from '../support/alerts';
import { mockRoute } from '../support/apiServer';
import { buildUser } from '../support/factories';
import { renderApp, restartApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';

const TITLE = 'Hear when something changes';

async function answerOffer(name: string) {
  const offer = offerAlertChannels();
  await pressButton(name);
  await offer;
}

it('opens Alert settings when accepted', async () => {
  mockAlertSettings();
  await renderApp({ user: buildUser() });

  await answerOffer('Choose alerts');

  expect(rootNavigation.getCurrentRoute().name).toBe('AlertSettings');
});

it('names only the channels that the server can send on', async () => {
  mockAlertSettings({}, { whatsapp: false });
  await renderApp({ user: buildUser() });

  offerAlertChannels();

  expect(await screen.findByText(/by SMS or email\.$/)).toBeOnTheScreen();
});

it('is not repeated after a restart', async () => {
  mockAlertSettings();
  const services = await renderApp({ user: buildUser() });
  await answerOffer('Not now');
  await restartApp(services);

  await offerAlertChannels();

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is not made to a user who has another channel on', async () => {
  mockAlertSettings({ email: true });
  await renderApp({ user: buildUser() });

  await offerAlertChannels();

  expect(screen.queryByText(TITLE)).toBeNull();
});

it('is kept for the next time when the server cannot be reached', async () => {
  mockAlertSettings();
  mockRoute('GET /me/alerts', Response.error());
  await renderApp({ user: buildUser() });
  await offerAlertChannels();
  mockAlertSettings();

  offerAlertChannels();

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});
