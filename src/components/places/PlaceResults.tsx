import { StyleSheet } from 'react-native';
import type { PlaceResult } from '../../api/generated';
import { spacing } from '../../config/theme';
import { usePlaceSearch } from '../../hooks/places/usePlaceSearch';
import EmptyState from '../ui/EmptyState';
import ErrorState from '../ui/ErrorState';
import ListRowSkeleton from '../ui/ListRowSkeleton';
import SkeletonGroup from '../ui/SkeletonGroup';
import PlaceRow from './PlaceRow';

type Props = { text: string; onSelect(place: PlaceResult): void };

export default function PlaceResults({ text, onSelect }: Props) {
  const { data: places, error, refetch } = usePlaceSearch(text);

  if (error) {
    return (
      <ErrorState title="Could not search" error={error} onRetry={refetch} />
    );
  }
  if (!places) {
    return (
      <SkeletonGroup style={styles.skeletons}>
        <ListRowSkeleton />
        <ListRowSkeleton />
      </SkeletonGroup>
    );
  }
  if (places.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No place found"
        message="Check the spelling, or try the nearest town."
      />
    );
  }
  return places.map(place => (
    <PlaceRow
      key={`${place.areaName},${place.lat},${place.lng}`}
      place={place}
      onSelect={onSelect}
    />
  ));
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, paddingTop: spacing.sm },
});
