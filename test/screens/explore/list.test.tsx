import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { queryClient } from '../../../src/api/queryClient';
import { createFakeServices } from '../../fakes/services';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { waitForRequests } from '../../support/clock';
import { buildPage } from '../../support/factories';
import { pressButton } from '../../support/userActions';
import {
  announceNewReports,
  getLastQuery,
  GUTTER,
  mockReports,
  POTHOLE,
  selectOption,
  renderExplore,
  renderList,
} from './renderExplore';

const NEW_REPORT = { ...GUTTER, createdAt: '2027-06-01T00:00:00Z' };

function mockSecondPage(secondPage) {
  return mockRoute('GET /reports', ({ query }) =>
    query.has('page') ? secondPage : buildPage([POTHOLE], 2),
  );
}

describe('filters', () => {
  it('sends the chosen filters in one request', async () => {
    mockReports(POTHOLE);
    await renderList();
    const requests = mockReports(GUTTER);

    await pressButton('Filters');
    await selectOption('Flooding');
    await selectOption('Drainage');
    await selectOption('Open');
    await selectOption('7 days');
    await pressButton('Show reports');

    await screen.findByText(GUTTER.title);
    expect(requests.map(({ query }) => String(query))).toEqual([
      'category=flooding&category=drainage&status=open&days=7&sort=newest',
    ]);
  });

  it('discards the choices when the sheet is dismissed', async () => {
    mockReports(POTHOLE);
    await renderList();

    await pressButton('Filters');
    await selectOption('Flooding');
    await pressButton('Close dialog');
    await pressButton('Filters');

    expect(
      await screen.findByRole('checkbox', { name: 'Flooding' }),
    ).not.toBeChecked();
  });

  it('removes one filter through its chip', async () => {
    const requests = mockReports(POTHOLE);
    await renderExplore({
      view: 'list',
      filters: { category: ['road'], status: [], days: 30 },
    });

    await pressButton('Remove filter: Last 30 days');

    await waitFor(() =>
      expect(getLastQuery(requests)).toEqual({
        category: 'road',
        sort: 'newest',
      }),
    );
  });
});

describe('paging', () => {
  it('keeps later pages after a pull to refresh while offline', async () => {
    mockSecondPage(buildPage([GUTTER]));
    const services = createFakeServices();
    fireEvent(await renderList(services), 'endReached');
    await screen.findByText(GUTTER.title);
    await act(async () => services.connectivity.setOnline(false));

    fireEvent(screen.getByText(POTHOLE.title), 'refresh');
    await act(waitForRequests);

    expect(screen.getByText(GUTTER.title)).toBeOnTheScreen();
  });

  it('requests the next page with the createdBefore of the first', async () => {
    const requests = mockSecondPage(buildPage([GUTTER]));

    fireEvent(await renderList(), 'endReached');

    await screen.findByText(GUTTER.title);
    expect(getLastQuery(requests)).toMatchObject({
      page: '2',
      createdBefore: buildPage([]).createdBefore,
    });
  });

  it('shows a report once when two pages hold it', async () => {
    mockSecondPage(buildPage([POTHOLE, GUTTER]));

    fireEvent(await renderList(), 'endReached');

    await screen.findByText(GUTTER.title);
    expect(screen.getAllByText(POTHOLE.title)).toHaveLength(1);
  });

  it('keeps its rows when the next page fails', async () => {
    mockSecondPage(buildErrorResponse(422, 'validation_failed'));

    fireEvent(await renderList(), 'endReached');

    await screen.findByText('Could not load more');
    expect(screen.getByText(POTHOLE.title)).toBeOnTheScreen();
  });
});

describe('new reports', () => {
  it('adds them only when the pill is pressed', async () => {
    mockReports(POTHOLE);
    await renderList();
    mockReports(NEW_REPORT, POTHOLE);

    announceNewReports();
    await screen.findByText('New reports');
    expect(screen.queryByText(NEW_REPORT.title)).toBeNull();
    await pressButton('New reports');

    expect(await screen.findByText(NEW_REPORT.title)).toBeOnTheScreen();
  });

  it('offers no pill when none of them matches the list', async () => {
    const requests = mockReports(POTHOLE);
    await renderList();

    announceNewReports();
    await waitFor(() => expect(requests).toHaveLength(2));
    await waitFor(() => expect(queryClient.isFetching()).toBe(0));

    expect(screen.queryByText('New reports')).toBeNull();
  });
});

it('loads the list on Retry', async () => {
  await renderExplore({ view: 'list' });
  await screen.findByText('Could not load this');
  mockReports(POTHOLE);

  await pressButton('Retry');

  expect(await screen.findByText(POTHOLE.title)).toBeOnTheScreen();
});

it('marks the rows as saved when a connected phone reaches no server', async () => {
  mockReports(POTHOLE);
  const row = await renderList();
  mockRoute('GET /reports', () => Response.error());

  fireEvent(row, 'refresh');

  expect(
    await screen.findByText('Offline, showing saved results'),
  ).toBeOnTheScreen();
});

it('is the only view in a build without a map', async () => {
  mockReports(POTHOLE);

  await renderExplore(
    { view: 'map' },
    { ...createFakeServices(), MapView: null },
  );

  await screen.findByText(POTHOLE.title);
  expect(screen.queryByRole('radio', { name: 'Map' })).toBeNull();
});
