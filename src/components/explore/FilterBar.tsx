import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { CATEGORY_METADATA } from '../../config/categories';
import { STATUS_METADATA } from '../../config/statuses';
import { spacing } from '../../config/theme';
import {
  clearPlace,
  countFilters,
  setFilters,
  useExploreStore,
} from '../../stores/exploreStore';
import Chip from '../ui/Chip';
import FilterSheet from './FilterSheet';
import RemovableChip from './RemovableChip';
import SortChip from './SortChip';

type Props = { hasSort: boolean; onOpenAreaFigures(): void };

export default function FilterBar({ hasSort, onOpenAreaFigures }: Props) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters, place } = useExploreStore();
  const filterCount = countFilters(filters);

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      <Chip
        icon="tune-variant"
        label={filterCount > 0 ? `Filters · ${filterCount}` : 'Filters'}
        isSelected={filterCount > 0}
        onPress={() => setIsSheetOpen(true)}
      />
      {place && (
        <RemovableChip
          icon="map-marker"
          label={place.areaName}
          onRemove={clearPlace}
        />
      )}
      {hasSort && <SortChip />}
      {filters.category.map(category => (
        <RemovableChip
          key={category}
          label={CATEGORY_METADATA[category].label}
          onRemove={() =>
            setFilters({
              ...filters,
              category: filters.category.filter(value => value !== category),
            })
          }
        />
      ))}
      {filters.status.map(status => (
        <RemovableChip
          key={status}
          label={STATUS_METADATA[status].label}
          onRemove={() => setFilters({ ...filters, status: [] })}
        />
      ))}
      {filters.days !== undefined && (
        <RemovableChip
          label={`Last ${filters.days} days`}
          onRemove={() => setFilters({ ...filters, days: undefined })}
        />
      )}
      <Chip
        icon="chart-box-outline"
        label="Area figures"
        onPress={onOpenAreaFigures}
      />
      {isSheetOpen && (
        <FilterSheet
          filters={filters}
          onApply={setFilters}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { marginHorizontal: -spacing.lg, marginVertical: -6 },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
});
