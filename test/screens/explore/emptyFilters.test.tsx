import { screen, waitFor } from '@testing-library/react-native';
import { pressElement } from '../../support/userActions';
import {
  getLastQuery,
  mockMarkers,
  mockReports,
  renderExplore,
} from './renderExplore';

const FILTERS = { category: ['water'], status: [] };

describe.each([
  ['map', mockMarkers],
  ['list', mockReports],
])('the %s with no matching reports', (view, mockEmptyResult) => {
  it('suggests fewer filters', async () => {
    mockEmptyResult();

    await renderExplore({ view, filters: FILTERS });

    expect(await screen.findByText(/fewer filters/)).toBeOnTheScreen();
  });

  it('requests every category after Clear filters', async () => {
    const requests = mockEmptyResult();
    await renderExplore({ view, filters: FILTERS });

    await pressElement(await screen.findByText('Clear filters'));

    await waitFor(() =>
      expect(getLastQuery(requests)).not.toHaveProperty('category'),
    );
  });
});
