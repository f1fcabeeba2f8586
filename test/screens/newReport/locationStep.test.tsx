import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeServices } from '../../fakes/services';
import { setAppState } from '../../support/appState';
import { createDeferred } from '../../support/deferred';
import { writeStoredState } from '../../support/storedState';
import { pressButton } from '../../support/userActions';
import { renderStep } from './support';

const POINT = { lat: 5.6, lng: -0.2 };

async function startLocationSearch(accuracyM: number) {
  const services = await renderStep('location', { location: null });
  services.location.initialFix = { ...POINT, accuracyM };
  await pressButton('Use my location');
  await screen.findByText(`GPS, within ${accuracyM} m`);
  return services;
}

it('warns about an accuracy worse than 100 m', async () => {
  await startLocationSearch(140);

  expect(screen.getByText(/GPS is weak here/)).toBeOnTheScreen();
});

it.each([
  [900, 15, 15],
  [40, 900, 40],
])(
  'given fixes of %i m then %i m, uses %i m',
  async (firstM, secondM, expectedM) => {
    const services = await startLocationSearch(firstM);

    act(() => services.location.emitFix({ ...POINT, accuracyM: secondM }));

    expect(screen.getByText(`GPS, within ${expectedM} m`)).toBeOnTheScreen();
  },
);

it('keeps the better fix after a second press during the search', async () => {
  const { location, permissions } = await startLocationSearch(40);
  const permission = createDeferred();
  jest
    .spyOn(permissions, 'requestPermission')
    .mockReturnValue(permission.promise);
  location.initialFix = { ...POINT, accuracyM: 900 };

  await pressButton('Use my location');
  await act(async () => permission.resolve('granted'));

  expect(screen.getByText('GPS, within 40 m')).toBeOnTheScreen();
});

it('ignores a fix that arrives in the background', async () => {
  const services = await startLocationSearch(40);
  await setAppState('background');

  act(() => services.location.emitFix({ ...POINT, accuracyM: 15 }));

  expect(screen.getByText('GPS, within 40 m')).toBeOnTheScreen();
});

it('says so when the phone finds no position', async () => {
  const services = await renderStep('location', { location: null });
  services.location.initialFix = null;
  await pressButton('Use my location');

  act(() => services.location.emitError('unavailable'));

  expect(screen.getByText(/could not find you/)).toBeOnTheScreen();
});

it('keeps a placed pin when a later fix arrives', async () => {
  const services = await startLocationSearch(900);

  fireEvent(screen.getByTestId('map'), 'mapPress', { lat: 6.7, lng: -1.6 });
  act(() => services.location.emitFix({ ...POINT, accuracyM: 15 }));

  expect(screen.getByText('6.70000, -1.60000')).toBeOnTheScreen();
});

it('moves to manual placement when the permission is denied', async () => {
  const services = await renderStep('location', { location: null });
  services.permissions.statuses.location = 'denied';

  await pressButton('Use my location');

  expect(await screen.findByText('Place the pin')).toBeOnTheScreen();
});

it("selects GPS when Android's second permission dialog grants it", async () => {
  const { permissions } = await renderStep('location', { location: null });
  permissions.statuses.location = 'denied';
  await pressButton('Use my location');
  const permission = createDeferred();
  jest
    .spyOn(permissions, 'requestPermission')
    .mockReturnValue(permission.promise);
  await pressButton('Use my location');

  await setAppState('background');
  await setAppState('active');
  permission.resolve('granted');

  await screen.findByText(/GPS, within/);
  expect(
    screen.getByRole('button', { name: 'Use my location' }),
  ).toBeSelected();
});

describe('with a weak fix and a blocked permission', () => {
  beforeEach(async () => {
    const location = { ...POINT, accuracyM: 2000, locationSource: 'gps' };
    const services = await renderStep('location', { location });
    services.permissions.statuses.location = 'blocked';
    await pressButton('Use my location');
  });

  it('names the permission as the cause', async () => {
    expect(await screen.findByText(/Location is off/)).toBeOnTheScreen();
  });

  it('removes that notice when the user leaves for Settings', async () => {
    await pressButton('Open Settings');

    await setAppState('background');

    expect(screen.queryByText(/Location is off/)).toBeNull();
  });
});

it('offers Settings when the permission is blocked', async () => {
  const services = await renderStep('location', { location: null });
  services.permissions.statuses.location = 'blocked';

  await pressButton('Use my location');
  await pressButton('Open Settings');

  expect(services.permissions.openSettings).toHaveBeenCalled();
});

it('offers recent places offline', async () => {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  writeStoredState(services.storage, 'dawuro.recentPlaces', {
    places: [
      { areaName: 'Tumu', region: 'Upper West', lat: 10.88, lng: -1.98 },
    ],
  });
  await renderStep('location', { location: null }, services);

  await pressButton('Search a town or neighbourhood');
  await pressButton('Tumu, Upper West');

  expect(await screen.findByText('10.88000, -1.98000')).toBeOnTheScreen();
});
