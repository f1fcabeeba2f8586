import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockRoute } from '../../support/apiServer';
import { pressButton } from '../../support/userActions';
import {
  getLastQuery,
  GUTTER,
  mockReports,
  renderExplore,
} from './renderExplore';

function typeSearch(...texts: string[]) {
  const field = screen.getByLabelText('Search reports or places');
  texts.forEach(text => fireEvent.changeText(field, text));
}

it('sends one trimmed search for a run of keystrokes', async () => {
  const requests = mockReports(GUTTER);
  await renderExplore();

  typeSearch('g', 'gu', 'gut', 'gutter ');

  await screen.findByText(GUTTER.title);
  expect(requests.flatMap(({ query }) => query.getAll('q'))).toEqual([
    'gutter',
  ]);
});

it('combines the search with the filters', async () => {
  const requests = mockReports(GUTTER);
  await renderExplore({ filters: { category: ['drainage'], status: [] } });

  typeSearch('gutter');

  await screen.findByText(GUTTER.title);
  expect(getLastQuery(requests)).toMatchObject({
    q: 'gutter',
    category: 'drainage',
  });
});

it('has its own state for no results', async () => {
  mockReports();
  await renderExplore();

  typeSearch('xylophone');

  expect(await screen.findByText('No reports match')).toBeOnTheScreen();
});

it('does not show the previous results for an offline search', async () => {
  mockReports(GUTTER);
  const { connectivity } = await renderExplore();
  typeSearch('gutter');
  await screen.findByText(GUTTER.title);

  act(() => connectivity.setOnline(false));
  typeSearch('pothole');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
});

it('drops the previous places when a new search is typed offline', async () => {
  mockRoute('GET /places/search', { items: [{ areaName: 'Adum, Kumasi' }] });
  const { connectivity } = await renderExplore();
  typeSearch('kumasi');
  await screen.findByText('Adum, Kumasi');
  connectivity.setOnline(false);

  typeSearch('tamale');

  await waitFor(() =>
    expect(screen.queryByText('Adum, Kumasi')).not.toBeOnTheScreen(),
  );
});

it('refuses a place outside Ghana', async () => {
  mockReports();
  mockRoute('GET /places/search', {
    items: [{ areaName: '51.5, 0', region: '', lat: 51.5, lng: 0 }],
  });
  await renderExplore();
  typeSearch('51.5, 0');

  await pressButton(/^51.5, 0/);

  expect(screen.getByText('Choose an area in Ghana.')).toBeOnTheScreen();
});
