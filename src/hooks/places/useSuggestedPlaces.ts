import type { PlaceResult } from '../../api/generated';
import { useRecentPlacesStore } from '../../stores/recentPlacesStore';
import { useCurrentUser } from '../../stores/sessionStore';

export function useHomePlace(): PlaceResult | undefined {
  const user = useCurrentUser();
  return user?.homeArea && user.homePoint
    ? { areaName: user.homeArea, region: '', ...user.homePoint }
    : undefined;
}

/** The home area and recent choices, which need no connection. */
export function useSuggestedPlaces(): PlaceResult[] {
  const homePlace = useHomePlace();
  const recentPlaces = useRecentPlacesStore(state => state.places);
  if (!homePlace) {
    return recentPlaces;
  }
  return [
    homePlace,
    ...recentPlaces.filter(place => place.areaName !== homePlace.areaName),
  ];
}
