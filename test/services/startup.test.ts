import { screen } from '@testing-library/react-native';
import { getCurrentUser } from '../../src/stores/sessionStore';
import { createFakeServices } from '../fakes/services';
import { FakeWebSocket } from '../fakes/webSocket';
import { EDITABLE_FIELDS } from '../support/activity';
import { mockRoute } from '../support/apiServer';
import { setAppState } from '../support/appState';
import { buildReportDetail, buildUser } from '../support/factories';
import { stubPickedPhotos } from '../support/mediaFiles';
import { mockSubmitRoutes } from '../support/outbox';
import { launchApp, renderApp, restartApp } from '../support/renderApp';
import { pressButton } from '../support/userActions';
import { createServicesWithWork } from './storedWork';

const user = buildUser();

it('opens a version 1 draft', async () => {
  await renderApp({
    user,
    route: 'NewReport',
    services: createServicesWithWork(),
  });

  expect(screen.getByDisplayValue('Ɛkwan no')).toBeOnTheScreen();
});

it.each([
  ['AddUpdate', 'Still flooded'],
  ['ResolveReport', 'Drained'],
  ['EditReport', 'Two potholes'],
])('opens a version 1 draft of %s', async (route, expectedText) => {
  const report = buildReportDetail({ ...EDITABLE_FIELDS, id: 'report-3' });
  mockRoute('GET /reports/report-3', report);
  const services = createServicesWithWork();
  services.connectivity.setOnline(true);

  await renderApp({ user, route, params: { reportId: report.id }, services });

  expect(await screen.findByDisplayValue(expectedText)).toBeOnTheScreen();
});

it('posts a version 1 report that was uploading when the process ended', async () => {
  const { reportRequests } = mockSubmitRoutes();
  const services = await renderApp({
    user,
    services: createServicesWithWork(),
  });

  services.connectivity.setOnline(true);

  await screen.findByText('Your report is posted.');
  expect(reportRequests).toMatchObject([
    { body: { title: 'Burst pipe', mediaIds: ['media-2'] } },
  ]);
});

it('restores the media step when the process ends while the camera is open', async () => {
  const services = await renderApp({ user, route: 'NewReport' });
  stubPickedPhotos(services);
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  services.mediaPicker.pickPhotos.mockReturnValue(new Promise(() => {}));
  await pressButton('Take a photo');

  await restartApp(services);
  await pressButton('New Report');

  expect(
    await screen.findByRole('button', { name: 'Remove photo 1' }),
  ).toBeOnTheScreen();
});

it('changes nothing while storage is unreadable', async () => {
  const services = createServicesWithWork();
  services.storage.getItem.mockRejectedValue(new Error('I/O error'));

  await launchApp(services);

  expect(screen.getByText('Dawuro could not start')).toBeOnTheScreen();
  expect(services.storage.setItem).not.toHaveBeenCalled();
  expect(await services.files.listFileNames()).toHaveLength(2);
});

it.each(['dawuro.drafts', 'dawuro.updateDrafts', 'dawuro.outbox'])(
  'does not start while %s is unreadable',
  async unreadableKey => {
    const services = createFakeServices();
    services.storage.getItem.mockImplementation(key =>
      key === unreadableKey
        ? Promise.reject(new Error('I/O error'))
        : Promise.resolve(null),
    );

    await launchApp(services);

    expect(screen.getByText('Dawuro could not start')).toBeOnTheScreen();
  },
);

it('keeps the user signed in at an offline launch', async () => {
  await renderApp({ user, services: createServicesWithWork() });

  expect(getCurrentUser()).toEqual(user);
});

it('opens a WebSocket when Android recreates the activity', async () => {
  const services = await renderApp();
  const firstSocket = FakeWebSocket.latest;
  await setAppState('background');
  screen.unmount();

  await launchApp(services);

  expect(FakeWebSocket.latest).not.toBe(firstSocket);
});
