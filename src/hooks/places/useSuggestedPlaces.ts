import type { PlaceResult } from '../../api/generated';
import { useRecentPlacesStore } from '../../stores/recentPlacesStore';
import { useCurrentUser } from '../../stores/sessionStore';

/** The home area and recent choices, which need no connection. */
export function useSuggestedPlaces(): PlaceResult[] {
  const user = useCurrentUser();
  const recentPlaces = useRecentPlacesStore(state => state.places);
  if (!user?.homeArea || !user.homePoint) {
    return recentPlaces;
  }
  return [
    { areaName: user.homeArea, region: '', ...user.homePoint },
    ...recentPlaces.filter(place => place.areaName !== user.homeArea),
  ];
}
