import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { selectPlace } from '../../../src/stores/exploreStore';
import { formatBbox } from '../../../src/utils/bbox';
import { ACCRA } from '../../../src/utils/geo';
import { createViewport } from '../../fakes/map';
import { createFakeServices } from '../../fakes/services';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import {
  buildPage,
  buildReportDetail,
  buildReportSummary,
} from '../../support/factories';
import { pressButton } from '../../support/userActions';
import {
  announceNewReports,
  getLastQuery,
  mockReports,
  POTHOLE,
  renderExplore,
} from './renderExplore';

const KUMASI = { lat: 6.6885, lng: -1.6244 };
const LONDON_FIX = { lat: 51.5, lng: 0, accuracyM: 10 };

function mockMarkers(markers = {}) {
  return mockRoute('GET /reports/map', { pins: [], clusters: [], ...markers });
}

/** Lists those of `reports` that are inside the request's `bbox`. */
function mockReportsByBbox(reports, pageSize = 20) {
  mockRoute('GET /reports', ({ query }) => {
    const [west, south, east, north] =
      query.get('bbox')?.split(',').map(Number) ?? [];
    const page = Number(query.get('page') ?? 1);
    const matches = reports.filter(
      ({ lat, lng }) =>
        lng >= west && lat >= south && lng <= east && lat <= north,
    );
    return {
      ...buildPage(matches.slice((page - 1) * pageSize, page * pageSize)),
      nextPage: matches.length > page * pageSize ? page + 1 : null,
    };
  });
}

function buildReportsAt(point, count: number, title = 'Burst pipe') {
  return Array.from({ length: count }, () =>
    buildReportSummary({ lat: point.lat, lng: point.lng, title }),
  );
}

async function renderEmptyMap(initialFix, permission = 'granted') {
  const services = createFakeServices();
  services.location.initialFix = initialFix;
  services.permissions.statuses.location = permission;
  const requests = mockMarkers();
  await renderExplore({}, services);
  await screen.findByText('No reports here yet');
  return { ...services, requests };
}

function panTo(center) {
  fireEvent(
    screen.getByTestId('map'),
    'viewportChange',
    createViewport({ center, zoom: 13 }),
  );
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

  panTo(KUMASI);
  act(() => location.emitFix({ lat: 5.5, lng: -0.3, accuracyM: 10 }));

  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('returns to the device when the locate button is pressed', async () => {
  const { mapHandle, location } = await renderEmptyMap(LONDON_FIX);
  panTo({ lat: 9.4, lng: -0.85 });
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

it('says so when the report of a pin has been deleted', async () => {
  mockMarkers({ pins: [POTHOLE] });
  mockReports(POTHOLE);
  await renderExplore();

  await pressButton('Road, Open');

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

describe('a pressed cluster', () => {
  // Its bbox is a whole tile, 2 km wide.
  const cluster = { ...ACCRA, reportCount: 2, bbox: [-0.22, 5.57, -0.2, 5.59] };

  beforeEach(() => {
    mockMarkers({ clusters: [cluster], pins: [{ ...POTHOLE, lat: 5.62 }] });
  });

  it('lists reports that are at one point', async () => {
    mockReportsByBbox(buildReportsAt(ACCRA, 2));
    await renderExplore();

    await pressButton('2 reports');

    expect(await screen.findAllByText('Burst pipe')).toHaveLength(2);
  });

  it('zooms far enough to separate reports that are 100 m apart', async () => {
    mockReportsByBbox([
      buildReportSummary({ ...ACCRA, lat: 5.5795 }),
      buildReportSummary({ ...ACCRA, lat: 5.5805 }),
    ]);
    const { mapHandle } = await renderExplore();

    await pressButton('2 reports');

    await waitFor(() =>
      expect(mapHandle.moveCamera).toHaveBeenLastCalledWith({
        center: { lat: expect.closeTo(5.58), lng: expect.closeTo(-0.21) },
        zoom: 18,
      }),
    );
  });

  it('shows that its reports are loading', async () => {
    mockRoute('GET /reports', () => new Promise(() => {}));
    await renderExplore();

    await pressButton('2 reports');

    expect(await screen.findByText('Loading reports')).toBeOnTheScreen();
  });

  it('does not replace a pin that was pressed while it loaded', async () => {
    const response = createDeferred();
    mockRoute('GET /reports', () => response.promise);
    mockRoute(`GET /reports/${POTHOLE.id}`, buildReportDetail(POTHOLE));
    await renderExplore();
    await pressButton('2 reports');
    await pressButton('Road, Open');

    response.resolve(buildPage(buildReportsAt(ACCRA, 2)));
    await waitFor(() => expect(queryClient.isMutating()).toBe(0));

    expect(await screen.findByText(POTHOLE.title)).toBeOnTheScreen();
  });

  it('offers Retry when its reports fail to load', async () => {
    mockRoute('GET /reports', buildErrorResponse(400, 'internal_error'));
    await renderExplore();

    await pressButton('2 reports');

    expect(await screen.findByText('Could not load this')).toBeOnTheScreen();
  });

  it('says that it needs a connection, on a second press too', async () => {
    mockRoute('GET /reports', Response.error());
    const { connectivity } = await renderExplore();
    await screen.findByLabelText('2 reports');
    act(() => connectivity.setOnline(false));
    await pressButton('2 reports');
    await screen.findByText('2 reports around here');

    await pressButton('2 reports');

    expect(
      await screen.findByText('This will load when you are back online.'),
    ).toBeOnTheScreen();
  });
});

describe('a merged cluster', () => {
  // Two tiles that touch at a corner.
  const clusters = [
    {
      lat: 5.57999,
      lng: -0.21001,
      reportCount: 3,
      bbox: [-0.2102, 5.5798, -0.21, 5.58],
    },
    {
      lat: 5.58001,
      lng: -0.20999,
      reportCount: 2,
      bbox: [-0.21, 5.58, -0.2098, 5.5802],
    },
  ];
  const reports = clusters.flatMap(cluster =>
    buildReportsAt(cluster, cluster.reportCount),
  );

  beforeEach(() => {
    mockMarkers({ clusters });
  });

  it('lists no report of a neighbouring tile', async () => {
    mockReportsByBbox([
      ...reports,
      ...buildReportsAt({ lat: 5.5801, lng: -0.2101 }, 1),
    ]);
    await renderExplore();

    await pressButton('5 reports');

    expect(await screen.findAllByText('Burst pipe')).toHaveLength(5);
  });

  it('lists a report on the edge of two tiles once', async () => {
    mockReportsByBbox([
      ...reports.slice(1),
      ...buildReportsAt({ lat: 5.58, lng: -0.21 }, 1),
    ]);
    await renderExplore();

    await pressButton('5 reports');

    expect(await screen.findAllByText('Burst pipe')).toHaveLength(5);
  });

  it('loads the next page of the tile that has one', async () => {
    mockReportsByBbox(reports, 2);
    await renderExplore();
    await pressButton('5 reports');

    await pressButton('Show more');

    await waitFor(() =>
      expect(screen.getAllByText('Burst pipe')).toHaveLength(5),
    );
  });
});

it('draws the saved page as pins after an offline pan', async () => {
  mockReports(POTHOLE);
  const { connectivity } = await renderEmptyMap(null);

  act(() => connectivity.setOnline(false));
  panTo(POTHOLE);
  await pressButton('Road, Open');

  expect(await screen.findByText(POTHOLE.title)).toBeOnTheScreen();
});
