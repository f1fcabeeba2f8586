import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import {
  NO_FILTERS,
  selectPlace,
  setFilters,
} from '../../../src/stores/exploreStore';
import { formatBbox } from '../../../src/utils/bbox';
import { ACCRA } from '../../../src/utils/geo';
import { createViewport } from '../../fakes/map';
import { createFakeServices } from '../../fakes/services';
import { FakeWebSocket } from '../../fakes/webSocket';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { buildReportDetail } from '../../support/factories';
import { pressButton } from '../../support/userActions';
import {
  announceNewReports,
  getLastQuery,
  GUTTER,
  mockMarkers,
  mockReports,
  panMap,
  POTHOLE,
  renderExplore,
} from './renderExplore';

const KUMASI = { lat: 6.6885, lng: -1.6244 };
const LONDON_FIX = { lat: 51.5, lng: 0, accuracyM: 10 };

async function renderEmptyMap(initialFix, permission = 'granted') {
  const services = createFakeServices();
  services.location.initialFix = initialFix;
  services.permissions.statuses.location = permission;
  const requests = mockMarkers();
  await renderExplore({}, services);
  await screen.findByText('No reports here yet');
  return { ...services, requests };
}

it('centres on the device', async () => {
  const { mapHandle } = await renderEmptyMap({ ...KUMASI, accuracyM: 10 });

  expect(mapHandle.moveCamera).toHaveBeenCalledWith({
    center: KUMASI,
    zoom: 13,
  });
});

it.each([
  ['the permission is denied', null, 'denied'],
  ['the device is outside Ghana', LONDON_FIX, 'granted'],
])('stays on Accra when %s', async (_case, fix, permission) => {
  const { mapHandle, requests } = await renderEmptyMap(fix, permission);

  const { bounds } = createViewport({ center: ACCRA, zoom: 12 });
  expect(getLastQuery(requests).bbox).toBe(formatBbox(bounds));
  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('ignores a fix that arrives after the user has panned', async () => {
  const { mapHandle, location } = await renderEmptyMap(null);

  panMap(KUMASI);
  act(() => location.emitFix({ lat: 5.5, lng: -0.3, accuracyM: 10 }));

  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('returns to the device when the locate button is pressed', async () => {
  const { mapHandle, location } = await renderEmptyMap(LONDON_FIX);
  panMap({ lat: 9.4, lng: -0.85 });
  location.initialFix = { ...KUMASI, accuracyM: 10 };

  await pressButton('Show my location');

  await waitFor(() =>
    expect(mapHandle.moveCamera).toHaveBeenCalledWith({
      center: KUMASI,
      zoom: 13,
    }),
  );
});

it('clears a searched place when the locate button is pressed', async () => {
  await renderEmptyMap({ ...KUMASI, accuracyM: 10 });
  selectPlace({ areaName: 'Tumu', region: 'Upper West', lat: 10.9, lng: -2 });
  await screen.findByText('Tumu');

  await pressButton('Show my location');

  await waitFor(() => expect(screen.queryByText('Tumu')).not.toBeOnTheScreen());
});

it('offers Settings when the location permission is blocked', async () => {
  const { permissions } = await renderEmptyMap(null, 'blocked');

  await pressButton('Show my location');
  await pressButton('Open Settings');

  await waitFor(() => expect(permissions.openSettings).toHaveBeenCalled());
});

it('previews the report of a pressed pin', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockRoute(`GET /reports/${POTHOLE.id}`, buildReportDetail(POTHOLE));
  await renderExplore();

  await pressButton('Road, Open');

  expect(await screen.findByText(POTHOLE.title)).toBeOnTheScreen();
});

it.each([
  [
    'moves the map if the preview would cover the pin',
    { lat: 5.53, lng: -0.21 },
    1,
  ],
  [
    'leaves the map if the pin is above the preview',
    { lat: 5.59, lng: -0.21 },
    0,
  ],
])('%s', async (_case, point, expectedMoveCount) => {
  const services = createFakeServices();
  services.location.initialFix = null;
  mockMarkers({ pins: [{ ...POTHOLE, ...point }] });
  await renderExplore({}, services);

  await pressButton('Road, Open');

  expect(services.mapHandle.moveCamera).toHaveBeenCalledTimes(
    expectedMoveCount,
  );
});

it('says so when the report of a pin has been deleted', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockReports(POTHOLE);
  await renderExplore();

  await pressButton('Road, Open');

  expect(
    await screen.findByText('This report is no longer available'),
  ).toBeOnTheScreen();
});

it('updates a preview when its report is deleted', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockRoute(`GET /reports/${POTHOLE.id}`, buildReportDetail(POTHOLE));
  await renderExplore();
  await pressButton('Road, Open');
  await screen.findByText(POTHOLE.title);
  mockRoute(`GET /reports/${POTHOLE.id}`, buildErrorResponse(404, 'not_found'));

  act(() =>
    FakeWebSocket.latest.emitEvent({
      type: 'report_changed',
      reportId: POTHOLE.id,
    }),
  );

  expect(
    await screen.findByText('This report is no longer available'),
  ).toBeOnTheScreen();
});

it('adds the pin of an announced report', async () => {
  await renderEmptyMap(null);
  mockMarkers({ pins: [POTHOLE] });

  announceNewReports();

  expect(await screen.findByLabelText('Road, Open')).toBeOnTheScreen();
});

it('draws the saved page as pins after an offline zoom in', async () => {
  mockReports(POTHOLE);
  const { connectivity } = await renderEmptyMap(null);

  act(() => connectivity.setOnline(false));
  panMap(POTHOLE, 16);
  await pressButton('Road, Open');

  expect(await screen.findByText(POTHOLE.title)).toBeOnTheScreen();
});

it.each([
  ['its loaded cluster', 11, '2 reports'],
  ['a pin', 16, 'Road, Open'],
])(
  'draws a saved report only as %s after an offline zoom to %d',
  async (_case, zoom, expectedLabel) => {
    const { lat, lng } = POTHOLE;
    mockReports(POTHOLE);
    mockMarkers({
      clusters: [{ lat, lng, reportCount: 2, bbox: [-1, 5, 0, 6] }],
    });
    const { connectivity } = await renderExplore();
    await screen.findByLabelText('2 reports');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    act(() => connectivity.setOnline(false));
    panMap(POTHOLE, zoom);

    expect(
      screen.getByLabelText(/^(2 reports|Road, Open)$/),
    ).toHaveAccessibleName(expectedLabel);
  },
);

describe('after a pan whose request fails', () => {
  beforeEach(async () => {
    mockMarkers({ pins: [GUTTER] });
    await renderExplore();
    await screen.findByLabelText('Drainage, Open');
    mockRoute('GET /reports/map', () => Response.error());
    panMap(GUTTER);
    await screen.findByText('Offline, showing saved results');
  });

  it('keeps a loaded pin', () => {
    expect(screen.getByLabelText('Drainage, Open')).toBeOnTheScreen();
  });

  it('removes the pin of a report that is not found', async () => {
    await pressButton('Drainage, Open');

    await waitFor(() =>
      expect(screen.queryByLabelText('Drainage, Open')).not.toBeOnTheScreen(),
    );
  });

  it('shows Retry as busy during its request', async () => {
    mockRoute('GET /reports/map', () => new Promise(() => {}));

    await pressButton('Retry');

    await waitFor(() => expect(screen.getByLabelText('Retry')).toBeBusy());
  });

  it('loads the markers on Retry', async () => {
    mockMarkers({ pins: [POTHOLE] });

    await pressButton('Retry');

    expect(await screen.findByLabelText('Road, Open')).toBeOnTheScreen();
  });
});

it('keeps a saved pin through a pan that follows a failed request', async () => {
  mockReports({ ...POTHOLE, ...KUMASI });
  await renderEmptyMap(null);
  mockRoute('GET /reports/map', () => Response.error());
  panMap(KUMASI);
  await screen.findByLabelText('Road, Open');

  panMap({ ...KUMASI, lat: 6.69 });

  expect(screen.getByLabelText('Road, Open')).toBeOnTheScreen();
});

describe('a loaded pin, offline', () => {
  const loadedPin = { ...GUTTER, ...KUMASI };

  async function renderOfflineMap(savedReports) {
    const services = createFakeServices();
    mockReports(...savedReports);
    mockMarkers({ pins: [loadedPin] });
    await renderExplore({}, services);
    panMap(ACCRA);
    await screen.findByLabelText('Drainage, Open');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    act(() => services.connectivity.setOnline(false));
  }

  it.each([
    ['is not on the saved page', []],
    ['is also on the saved page', [loadedPin]],
  ])('is drawn once after a pan if it %s', async (_case, savedReports) => {
    await renderOfflineMap(savedReports);

    panMap(KUMASI);

    expect(screen.getAllByLabelText('Drainage, Open')).toHaveLength(1);
  });

  it.each([11, 16])('is still drawn at zoom %d', async zoom => {
    await renderOfflineMap([]);

    panMap(KUMASI, zoom);

    expect(screen.getByLabelText('Drainage, Open')).toBeOnTheScreen();
  });

  it('is joined by a saved report from outside the loaded area', async () => {
    await renderOfflineMap([{ ...POTHOLE, lat: 9.4 }]);

    panMap(KUMASI);

    expect(screen.getByLabelText('Road, Open')).toBeOnTheScreen();
  });

  it('is removed when the filters change', async () => {
    await renderOfflineMap([]);

    act(() => setFilters({ ...NO_FILTERS, category: ['road'] }));

    expect(screen.queryByLabelText('Drainage, Open')).toBeNull();
  });
});
