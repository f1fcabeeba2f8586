import type { PlaceResult } from '../../api/generated';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useSuggestedPlaces } from '../../hooks/places/useSuggestedPlaces';
import { useCurrentUser } from '../../stores/sessionStore';
import Notice from '../ui/Notice';
import PlaceRow from './PlaceRow';

type Props = { onSelect(place: PlaceResult): void };

export default function PlaceSuggestions({ onSelect }: Props) {
  const homeArea = useCurrentUser()?.homeArea;
  const places = useSuggestedPlaces();
  const isOffline = useIsOffline();

  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          message={
            places.length > 0
              ? 'Search needs a connection. You can choose one of these places.'
              : 'Search needs a connection. For a report, go back and use your location instead.'
          }
        />
      )}
      {!isOffline && places.length === 0 && (
        <Notice message="Type a name such as Kaneshie, or coordinates such as 5.56, -0.23." />
      )}
      {places.map(place => (
        <PlaceRow
          key={place.areaName}
          place={place}
          icon={place.areaName === homeArea ? 'home-outline' : 'history'}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}
