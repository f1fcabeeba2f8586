import type { PlaceResult } from '../../api/generated';
import type { IconName } from '../ui/Icon';
import ListRow from '../ui/ListRow';

type Props = {
  place: PlaceResult;
  icon?: IconName;
  onSelect(place: PlaceResult): void;
};

export default function PlaceRow({
  place,
  icon = 'map-marker',
  onSelect,
}: Props) {
  return (
    <ListRow
      icon={icon}
      title={place.areaName}
      subtitle={place.region}
      onPress={() => onSelect(place)}
    />
  );
}
