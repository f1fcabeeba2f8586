import type { PlaceResult } from '../../api/generated';
import { useIsOffline } from '../../hooks/device/useIsOffline';
import { useSuggestedPlaces } from '../../hooks/places/useSuggestedPlaces';
import { useCurrentUser } from '../../stores/sessionStore';
import Notice from '../ui/Notice';
import PlaceRow from './PlaceRow';

type Props = {
  /** The default suits a report's location. */
  offlineMessage?: string;
  onSelect(place: PlaceResult): void;
};

export default function PlaceSuggestions({ offlineMessage, onSelect }: Props) {
  const homeArea = useCurrentUser()?.homeArea;
  const places = useSuggestedPlaces();
  const isOffline = useIsOffline();
  const alternative =
    places.length > 0
      ? 'You can choose one of these places.'
      : 'Go back and set the location another way.';

  return (
    <>
      {isOffline && (
        <Notice
          icon="cloud-off-outline"
          message={
            offlineMessage ?? `Search needs a connection. ${alternative}`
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
