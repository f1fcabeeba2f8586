import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/services';
import { mockRoute } from '../../support/apiServer';
import { setAppState } from '../../support/appState';
import { waitForRequests } from '../../support/clock';
import { pressButton } from '../../support/userActions';
import {
  getLastQuery,
  mockReports,
  POTHOLE,
  renderExplore,
  renderList,
  selectOption,
} from './renderExplore';

it.each([
  ['Most confirmed', { sort: 'most_confirmed' }],
  ['Nearest', { sort: 'nearest', lat: '5.566', lng: '-0.235' }],
])('requests the %s order', async (label, expected) => {
  const requests = mockReports(POTHOLE);
  await renderList();

  await pressButton('Sort: Newest');
  await selectOption(label);

  await waitFor(() => expect(getLastQuery(requests)).toEqual(expected));
});

it('explains that Nearest needs the location permission', async () => {
  mockReports(POTHOLE);
  const services = createFakeServices();
  services.permissions.statuses.location = 'denied';
  await renderList(services);

  await pressButton('Sort: Newest');
  await selectOption('Nearest');

  expect(await screen.findByText(/needs your location/)).toBeOnTheScreen();
});

it('resumes locating for Nearest after the app was in the background', async () => {
  const requests = mockReports(POTHOLE);
  const services = createFakeServices();
  services.location.initialFix = null;
  await renderList(services);
  await pressButton('Sort: Newest');
  await selectOption('Nearest');
  await setAppState('background');
  await setAppState('active');

  act(() => services.location.emitFix({ lat: 5.6, lng: -0.2, accuracyM: 10 }));

  await waitFor(() => expect(getLastQuery(requests).sort).toBe('nearest'));
});

it('keeps an order that was chosen while Nearest waited for a fix', async () => {
  mockReports(POTHOLE);
  const services = createFakeServices();
  services.location.initialFix = null;
  await renderList(services);
  await pressButton('Sort: Newest');
  await selectOption('Nearest');
  await pressButton('Sort: Finding you…');
  await selectOption('Most confirmed');

  await act(async () =>
    services.location.emitFix({ lat: 5.5, lng: -0.3, accuracyM: 10 }),
  );

  expect(screen.getByLabelText('Sort: Most confirmed')).toBeOnTheScreen();
});

it.each([
  [
    'restarts the first request for a fix that is far away',
    5.6,
    ['5.58', '5.6'],
  ],
  ['keeps the first request for a fix that is nearby', 5.5801, ['5.58']],
])('%s', async (_case, lat, expectedLats) => {
  const requests = mockRoute('GET /reports', () => new Promise(() => {}));
  const services = createFakeServices();
  services.location.initialFix = { lat: 5.58, lng: -0.2, accuracyM: 2000 };
  await renderExplore({ view: 'list', sort: 'nearest' }, services);
  await waitFor(() => expect(requests).toHaveLength(1));

  await act(async () =>
    services.location.emitFix({ lat, lng: -0.2, accuracyM: 10 }),
  );
  await waitForRequests();

  expect(requests.map(({ query }) => query.get('lat'))).toEqual(expectedLats);
});

it('replaces a stored Nearest once the permission is withdrawn', async () => {
  mockReports(POTHOLE);
  const services = createFakeServices();
  services.permissions.statuses.location = 'blocked';

  await renderExplore({ view: 'list', sort: 'nearest' }, services);

  expect(await screen.findByLabelText('Sort: Newest')).toBeOnTheScreen();
});

it('reloads Nearest for a fix that arrived under another order', async () => {
  const requests = mockReports(POTHOLE);
  const services = createFakeServices();
  services.location.initialFix = { lat: 5.58, lng: -0.2, accuracyM: 2000 };
  await renderExplore({ view: 'list', sort: 'nearest' }, services);
  await screen.findByText(POTHOLE.title);
  await pressButton('Sort: Nearest');
  await selectOption('Newest');
  await act(async () =>
    services.location.emitFix({ lat: 5.6, lng: -0.2, accuracyM: 10 }),
  );

  await pressButton('Sort: Newest');
  await selectOption('Nearest');

  await waitFor(() => expect(getLastQuery(requests).lat).toBe('5.6'));
});

it('ignores a pull to refresh while Nearest waits for a fix', async () => {
  const requests = mockReports(POTHOLE);
  const services = createFakeServices();
  services.location.initialFix = null;
  await renderExplore({ view: 'list', sort: 'nearest' }, services);

  fireEvent(screen.getByLabelText('Loading'), 'refresh');
  await waitForRequests();

  expect(requests).toEqual([]);
});
