import type { PlaceResult } from '../api/generated';
import { isInsideGhana } from '../utils/geo';
import { createPersistedStore } from './createPersistedStore';

const MAX_RECENT_PLACE_COUNT = 5;

export const useRecentPlacesStore = createPersistedStore<{
  places: PlaceResult[];
}>({
  key: 'dawuro.recentPlaces',
  version: 1,
  initialState: { places: [] },
});

export function addRecentPlace(place: PlaceResult): void {
  if (!isInsideGhana(place)) {
    return;
  }
  useRecentPlacesStore.setState(({ places }) => ({
    places: [
      place,
      ...places.filter(({ areaName }) => areaName !== place.areaName),
    ].slice(0, MAX_RECENT_PLACE_COUNT),
  }));
}

export function clearRecentPlaces(): void {
  useRecentPlacesStore.setState({ places: [] });
}
