import {
  clearPlace,
  countFilters,
  NO_FILTERS,
  setFilters,
  useExploreStore,
} from '../../stores/exploreStore';
import TextLink from '../ui/TextLink';

function clearFiltersAndPlace() {
  setFilters(NO_FILTERS);
  clearPlace();
}

export default function ClearFiltersLink() {
  const isFiltered = useExploreStore(
    ({ filters, place }) => countFilters(filters) > 0 || place !== null,
  );

  return isFiltered ? (
    <TextLink label="Clear filters" onPress={clearFiltersAndPlace} />
  ) : null;
}
