import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { queryClient } from '../../../src/api/queryClient';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { getDraft } from '../../../src/stores/draftStore';
import { createFakeServices } from '../../fakes/services';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { setAppState } from '../../support/appState';
import { createDeferred } from '../../support/deferred';
import { buildReportSummary, buildUser } from '../../support/factories';
import { createReportAction, mockSubmitRoutes } from '../../support/outbox';
import { renderApp, restartApp } from '../../support/renderApp';
import { writeStoredState } from '../../support/storedState';
import { pressButton } from '../../support/userActions';

const user = buildUser();
const POINT = { lat: 5.6, lng: -0.2 };

function renderStep(step, fields = {}, services = createFakeServices()) {
  const { reportId, media, location, details } = createReportAction(services);
  const draft = { reportId, step, media, location, details, ...fields };
  writeStoredState(services.storage, 'dawuro.drafts', {
    draftsByUserId: { [user.id]: draft },
  });
  return renderApp({ user, route: 'NewReport', services });
}

async function startLocating(accuracyM: number) {
  const services = await renderStep('location', { location: null });
  services.location.initialFix = { ...POINT, accuracyM };
  await pressButton('Use my location');
  await screen.findByText(`GPS, within ${accuracyM} m`);
  return services;
}

describe('location step', () => {
  it('warns about an accuracy worse than 100 m', async () => {
    await startLocating(140);

    expect(screen.getByText(/GPS is weak here/)).toBeOnTheScreen();
  });

  it.each([
    [900, 15, 15],
    [40, 900, 40],
  ])(
    'given fixes of %i m then %i m, uses %i m',
    async (firstM, secondM, expectedM) => {
      const services = await startLocating(firstM);

      act(() => services.location.emitFix({ ...POINT, accuracyM: secondM }));

      expect(screen.getByText(`GPS, within ${expectedM} m`)).toBeOnTheScreen();
    },
  );

  it('keeps the better fix after a second press during the search', async () => {
    const { location, permissions } = await startLocating(40);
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
    const services = await startLocating(40);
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
    const services = await startLocating(900);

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
});

describe('details step', () => {
  it.each([
    ['  Road  ', 'Enter a title of at least 5 characters.'],
    ['🌊'.repeat(81), 'Keep your title to 80 characters.'],
    ['🌊'.repeat(80), 'Check and send'],
  ])(
    'measures title %# in trimmed code points',
    async (title, expectedText) => {
      await renderStep('details');

      fireEvent.changeText(screen.getByLabelText('Title'), title);
      await pressButton('Review');

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    },
  );

  it('requires a category', async () => {
    await renderStep('details', { details: { title: 'Road flood' } });

    await pressButton('Review');

    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });

  it('restores half-typed text after the process ends', async () => {
    const services = await renderStep('details');
    fireEvent.changeText(screen.getByLabelText('Title'), 'Ɛkw');
    await screen.findByDisplayValue('Ɛkw');

    await restartApp(services);
    await pressButton('New Report');

    expect(await screen.findByDisplayValue('Ɛkw')).toBeOnTheScreen();
  });

  it('says when the draft could not be saved', async () => {
    const services = await renderStep('details');
    services.storage.setItem.mockRejectedValue(new Error('disk full'));

    fireEvent.changeText(screen.getByLabelText('Title'), 'Road flood');

    expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  });
});

describe('review step', () => {
  it('shows the upload size', async () => {
    await renderStep('review');

    expect(screen.getByText('120 KB to upload')).toBeOnTheScreen();
  });

  it('dials 112', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderStep('review');

    await pressButton('Call 112');

    expect(Linking.openURL).toHaveBeenCalledWith('tel:112');
  });

  it('submits although the duplicate search fails', async () => {
    const { reportRequests } = mockSubmitRoutes();
    mockRoute(
      'GET /reports/duplicate-candidates',
      buildErrorResponse(503, 'service_unavailable'),
    );
    await renderStep('review');

    await pressButton('Submit');

    await waitFor(() => expect(reportRequests).toHaveLength(1));
  });

  it('submits past the duplicate hint', async () => {
    mockSubmitRoutes();
    mockRoute('GET /reports/duplicate-candidates', {
      items: [buildReportSummary()],
    });
    await renderStep('review');

    await pressButton('Submit');
    await pressButton('Mine is different, submit it');

    expect(await screen.findByText('Your report is posted.')).toBeOnTheScreen();
  });

  it('clears the draft of a submitted report', async () => {
    mockSubmitRoutes();
    await renderStep('review');

    await pressButton('Submit');

    await screen.findByText('Your report is posted.');
    expect(getDraft(user.id)).toBeUndefined();
  });

  it('keeps the draft if the report to follow has been deleted', async () => {
    mockRoute('GET /reports/duplicate-candidates', {
      items: [buildReportSummary()],
    });
    await renderStep('review');

    await pressButton('Submit');
    await pressButton('Follow this report');

    await screen.findByText('That report is no longer available.');
    expect(getDraft(user.id)).toBeDefined();
  });

  it('keeps the draft if the hint is closed while Follow is pending', async () => {
    const report = buildReportSummary();
    const response = createDeferred();
    mockRoute(`GET /reports/${report.id}`, () => response.promise);
    mockRoute('GET /reports/duplicate-candidates', { items: [report] });
    await renderStep('review');
    await pressButton('Submit');
    await pressButton('Follow this report');

    await pressButton('Close dialog');
    response.resolve(report);

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getDraft(user.id)).toBeDefined();
  });

  it('opens the existing report from the duplicate hint', async () => {
    const report = buildReportSummary();
    mockRoute('GET /reports/duplicate-candidates', { items: [report] });
    await renderStep('review');

    await pressButton('Submit');
    await pressButton(/Deep pothole/);

    expect(rootNavigation.getCurrentRoute()?.params).toEqual({
      reportId: report.id,
    });
  });
});

it('tells a suspended user why they cannot post', async () => {
  await renderApp({
    user: buildUser({ isSuspended: true }),
    route: 'NewReport',
  });

  expect(screen.getByText(/suspended your account/)).toBeOnTheScreen();
});
