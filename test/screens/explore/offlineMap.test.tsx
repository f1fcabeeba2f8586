import { act, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { NO_FILTERS, setFilters } from '../../../src/stores/exploreStore';
import { ACCRA } from '../../../src/utils/geo';
import { createFakeServices } from '../../fakes/services';
import { mockRoute } from '../../support/apiServer';
import { pressButton } from '../../support/userActions';
import {
  GUTTER,
  KUMASI,
  mockMarkers,
  mockReports,
  panMap,
  POTHOLE,
  renderEmptyMap,
  renderExplore,
} from './renderExplore';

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
    panMap(KUMASI);
    await screen.findByLabelText('Drainage, Open');
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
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

  it('keeps the banner while a cached viewport is requested again', async () => {
    const requests = mockRoute('GET /reports/map', () => new Promise(() => {}));

    panMap(KUMASI);

    await waitFor(() => expect(requests).toHaveLength(1));
    expect(
      screen.getByText('Offline, showing saved results'),
    ).toBeOnTheScreen();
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
