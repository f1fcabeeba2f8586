import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { removeReportFromLists } from '../../../src/hooks/activity/reportCache';
import { addRecentPlace } from '../../../src/stores/recentPlacesStore';
import { API_BASE_URL, mockRoute } from '../../support/apiServer';
import { buildReportSummary, buildUser } from '../../support/factories';
import { renderApp } from '../../support/renderApp';
import { panMap, renderExplore } from '../explore/renderExplore';
import {
  fillField,
  pressButton,
  pressElement,
} from '../../support/userActions';

const KUMASI = { areaName: 'Kumasi', region: 'Ashanti', lat: 6.69, lng: -1.62 };
const STATISTICS = {
  reportCount: 128,
  resolvedCount: 47,
  medianResolutionS: 9 * 24 * 60 * 60,
  bucketDays: 7,
  buckets: [
    { startsAt: '2027-01-02T00:00:00Z', reportCount: 128, resolvedCount: 47 },
  ],
  endsAt: '2027-01-09T00:00:00Z',
  categories: [
    { category: 'drainage', reportCount: 97 },
    { category: 'flooding', reportCount: 31 },
  ],
  mostConfirmed: [
    buildReportSummary({ title: 'Deep pothole', confirmCount: 23 }),
  ],
  exportRowLimit: 50_000,
};

async function renderHomeArea(overrides = {}) {
  const requests = mockRoute('GET /statistics', {
    ...STATISTICS,
    ...overrides,
  });
  const user = buildUser({
    homeArea: 'Kaneshie, Accra',
    homePoint: { lat: 5.57, lng: -0.24 },
  });
  const { sharing } = await renderApp({ user, route: 'MyArea' });
  await screen.findByText('Week by week');
  return { requests, sharing };
}

it('requests the chosen period and radius around the home area', async () => {
  const { requests } = await renderHomeArea();

  await pressElement(screen.getByLabelText('7 days'));
  await pressElement(screen.getByLabelText('Within 5 km'));
  await pressElement(await screen.findByText('1 km'));

  await waitFor(() =>
    expect(String(requests.at(-1).query)).toBe(
      'lat=5.57&lng=-0.24&radiusKm=1&days=7',
    ),
  );
});

it('opens on the place that Explore shows', async () => {
  await renderExplore({ place: KUMASI });

  await pressElement(screen.getByLabelText('Area figures'));

  expect(
    await screen.findByRole('heading', { name: 'Kumasi' }),
  ).toBeOnTheScreen();
});

it.each([
  ['no place', undefined],
  [
    'another place',
    { areaName: 'Tumu', region: 'Upper West', lat: 10.9, lng: -2 },
  ],
])(
  'opens on the centre of a panned map, with %s chosen',
  async (_case, place) => {
    const requests = mockRoute('GET /statistics', STATISTICS);
    await renderExplore({ place });
    panMap(KUMASI);

    await pressButton('Area figures');

    await waitFor(() =>
      expect(String(requests[0].query)).toMatch('lat=6.69&lng=-1.62'),
    );
  },
);

it('prefers the area around the device to a recent search', async () => {
  mockRoute('GET /places/reverse', {
    areaName: 'Mataheko, Accra',
    region: 'Greater Accra',
  });
  await renderExplore({ view: 'list' });
  addRecentPlace(KUMASI);

  await pressButton('Area figures');

  expect(
    await screen.findByRole('heading', { name: 'Mataheko, Accra' }),
  ).toBeOnTheScreen();
});

it('refuses a place outside Ghana', async () => {
  mockRoute('GET /places/search', {
    items: [{ areaName: '51.5, 0', region: '', lat: 51.5, lng: 0 }],
  });
  const { requests } = await renderHomeArea();
  await pressButton('Change place');
  await fillField('Search a town or neighbourhood', '51.5, 0');

  await pressButton(/^51.5, 0/);

  expect(screen.getByText('Choose an area in Ghana.')).toBeOnTheScreen();
  expect(requests).toHaveLength(1);
});

it('removes a report that is deleted while it is open', async () => {
  await renderHomeArea();
  mockRoute('GET /statistics', { ...STATISTICS, mostConfirmed: [] });

  removeReportFromLists(STATISTICS.mostConfirmed[0].id);

  await waitFor(() =>
    expect(screen.queryByText('Deep pothole')).not.toBeOnTheScreen(),
  );
});

it('omits the time to resolve when nothing is resolved', async () => {
  await renderHomeArea({ resolvedCount: 0, medianResolutionS: null });

  expect(screen.queryByText('to resolve')).toBeNull();
});

it('describes the chart to screen readers', async () => {
  await renderHomeArea();

  expect(
    screen.getByLabelText('From 2 Jan: 128 reported, 47 resolved.'),
  ).toBeOnTheScreen();
});

it('shares the figures as text', async () => {
  const { sharing } = await renderHomeArea();

  await pressElement(screen.getByLabelText('Share'));

  expect(sharing.shareText.mock.calls[0][0].split('\n')).toEqual([
    'Kaneshie, Accra (within 5 km), last 90 days:',
    '128 issues reported, 47 resolved.',
    'Median time to resolve: 9 days.',
    'Most reported: Drainage (97), Flooding (31).',
    'Not fixed yet: “Deep pothole” (Report 4821, 23 confirmations).',
    'Reported by residents on Dawuro, an independent app. These are not official figures.',
  ]);
});

it.each([
  ['CSV', 'csv'],
  ['GeoJSON', 'geojson'],
])(
  'links to the %s export of the same area and period',
  async (label, extension) => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderHomeArea();

    await pressElement(screen.getByText(`Download ${label}`));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      `${API_BASE_URL}/reports/export.${extension}?lat=5.57&lng=-0.24&radiusKm=5&days=90`,
    );
  },
);

it('states the row limit in place of a download that would be refused', async () => {
  await renderHomeArea({ reportCount: 50_001 });

  expect(screen.getByText(/up to 50,000 reports/)).toBeOnTheScreen();
  expect(screen.queryByText('Download CSV')).toBeNull();
});

describe('with one category chosen', () => {
  async function chooseFlooding() {
    await pressButton(/^All categories/);
    await pressElement(await screen.findByRole('radio', { name: /^Flooding/ }));
  }

  it('links to the export of that category', async () => {
    jest.mocked(Linking.openURL).mockResolvedValue(undefined);
    await renderHomeArea();
    await chooseFlooding();

    await pressElement(screen.getByText('Download CSV'));

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      expect.stringMatching(/&category=flooding$/),
    );
  });

  it('keeps the category in another period', async () => {
    const { requests } = await renderHomeArea();
    await chooseFlooding();

    await pressElement(screen.getByLabelText('7 days'));

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(
      await screen.findByRole('button', { name: 'Flooding, 31 reports' }),
    ).toBeOnTheScreen();
  });

  it('applies the row limit to that category', async () => {
    await renderHomeArea({ reportCount: 50_001 });

    await chooseFlooding();

    expect(screen.getByText('Download CSV')).toBeOnTheScreen();
  });
});
