import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { ACCRA } from '../../../src/utils/geo';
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
  mockMarkers,
  mockReports,
  POTHOLE,
  renderExplore,
} from './renderExplore';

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

it('zooms into a large cluster without listing its reports', async () => {
  mockMarkers({
    clusters: [{ ...ACCRA, reportCount: 21, bbox: [-0.22, 5.57, -0.2, 5.59] }],
  });
  const requests = mockReports();
  const { mapHandle } = await renderExplore();

  await pressButton('21 reports');

  expect(mapHandle.moveCamera).toHaveBeenLastCalledWith({
    center: { lat: expect.closeTo(5.58), lng: expect.closeTo(-0.21) },
    zoom: 14,
  });
  expect(requests.filter(({ query }) => query.has('bbox'))).toEqual([]);
});

it("does not move an uncovered pin by the height of a cluster's list", async () => {
  mockMarkers({
    clusters: [{ ...ACCRA, reportCount: 2, bbox: [-0.22, 5.57, -0.2, 5.59] }],
    pins: [{ ...POTHOLE, lat: 5.62 }],
  });
  mockReportsByBbox(buildReportsAt(ACCRA, 2));
  const { mapHandle } = await renderExplore();
  await pressButton('2 reports');
  fireEvent(await screen.findByText(/around here/), 'layout', {
    nativeEvent: { layout: { height: 1000 } },
  });
  mapHandle.moveCamera.mockClear();

  await pressButton('Road, Open');

  expect(mapHandle.moveCamera).not.toHaveBeenCalled();
});

it('lists saved reports at one point while offline', async () => {
  mockReports(...buildReportsAt(ACCRA, 3));
  const { connectivity } = await renderExplore();
  await screen.findByLabelText('3 reports');
  mockRoute('GET /reports', Response.error());
  act(() => connectivity.setOnline(false));

  await pressButton('3 reports');

  expect(await screen.findAllByText('Burst pipe')).toHaveLength(3);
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

  it('gives the distance of each report', async () => {
    const services = createFakeServices();
    services.location.initialFix = {
      ...ACCRA,
      lat: ACCRA.lat + 0.018,
      accuracyM: 10,
    };
    mockReportsByBbox(buildReportsAt(ACCRA, 2));
    await renderExplore({}, services);

    await pressButton('2 reports');

    expect(await screen.findAllByText(/ · 2\skm$/)).toHaveLength(2);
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

  it('says so when its reports have been deleted', async () => {
    mockReportsByBbox([]);
    await renderExplore();

    await pressButton('5 reports');

    expect(
      await screen.findByText('These reports are no longer available'),
    ).toBeOnTheScreen();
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
