import { StyleSheet, View } from 'react-native';
import type { PlaceResult, ReportSummary } from '../../api/generated';
import { spacing } from '../../config/theme';
import { useExploreParams } from '../../hooks/explore/useExploreParams';
import PlaceRow from '../places/PlaceRow';
import ReportList from '../reports/ReportList';
import Card from '../ui/Card';
import EmptyState from '../ui/EmptyState';
import type { PagedQuery } from '../ui/PagedList';
import SectionLabel from '../ui/SectionLabel';
import ClearFiltersLink from './ClearFiltersLink';

type Props = {
  searchText: string;
  reportsQuery: PagedQuery<ReportSummary>;
  places?: PlaceResult[];
  onSelectPlace(place: PlaceResult): void;
};

const MAX_PLACE_COUNT = 3;

export default function SearchResults({
  searchText,
  reportsQuery,
  places = [],
  onSelectPlace,
}: Props) {
  const { origin, params } = useExploreParams();

  const placesSection = (
    <View style={styles.header}>
      <SectionLabel>Places</SectionLabel>
      <Card style={styles.places}>
        {places.slice(0, MAX_PLACE_COUNT).map((place, index) => (
          <PlaceRow key={index} place={place} onSelect={onSelectPlace} />
        ))}
      </Card>
      <SectionLabel>Reports</SectionLabel>
    </View>
  );

  return (
    <ReportList
      scrollResetKey={JSON.stringify([searchText, params])}
      query={reportsQuery}
      origin={origin}
      header={places.length > 0 ? placesSection : null}
      emptyState={
        <EmptyState
          icon="text-search"
          title="No reports match"
          message="Try other words, a place name or a report number."
        >
          <ClearFiltersLink />
        </EmptyState>
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  places: { marginBottom: spacing.sm, paddingVertical: 2 },
});
