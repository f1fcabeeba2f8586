import { setServices } from '../../src/services/registry';
import {
  addRecentPlace,
  useRecentPlacesStore,
} from '../../src/stores/recentPlacesStore';
import { createFakeServices } from '../fakes/services';

it('keeps only places inside Ghana', () => {
  setServices(createFakeServices());
  const tumu = { areaName: 'Tumu', region: 'Upper West', lat: 10.9, lng: -2 };

  addRecentPlace(tumu);
  addRecentPlace({ areaName: '51.5, 0', region: '', lat: 51.5, lng: 0 });

  expect(useRecentPlacesStore.getState().places).toEqual([tumu]);
});
