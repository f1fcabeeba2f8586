import type { PlaceResult } from '../../api/generated';
import { useSuggestedPlaces } from '../../hooks/places/useSuggestedPlaces';
import { useCurrentUser } from '../../stores/sessionStore';
import Notice from '../ui/Notice';
import PlaceRow from './PlaceRow';

type Props = { onSelect(place: PlaceResult): void };

export default function PlaceSuggestions({ onSelect }: Props) {
  const homeArea = useCurrentUser()?.homeArea;
  const places = useSuggestedPlaces();

  if (places.length === 0) {
    return (
      <Notice message="Type a name such as Kaneshie, or coordinates such as 5.56, -0.23." />
    );
  }
  return places.map(place => (
    <PlaceRow
      key={place.areaName}
      place={place}
      icon={place.areaName === homeArea ? 'home-outline' : 'history'}
      onSelect={onSelect}
    />
  ));
}
