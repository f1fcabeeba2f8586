import type { ReactNode } from 'react';
import { useArea } from '../../hooks/places/useArea';
import type { ReportLocation } from '../../types/draft';
import { formatDistance } from '../../utils/formatQuantity';
import ListRow from '../ui/ListRow';

type Props = { location: ReportLocation; trailing?: ReactNode };

export default function LocationRow({ location, trailing }: Props) {
  const { areaName, region } = useArea(location);
  const source =
    location.accuracyM === null
      ? 'Set by hand'
      : `GPS, within ${formatDistance(location.accuracyM)}`;

  return (
    <ListRow
      icon="map-marker"
      title={areaName}
      subtitle={region ? `${region} · ${source}` : source}
      trailing={trailing}
    />
  );
}
