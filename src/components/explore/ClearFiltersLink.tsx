import {
  clearPlace,
  NO_FILTERS,
  setFilters,
  useIsFiltered,
} from '../../stores/exploreStore';
import TextLink from '../ui/TextLink';

function clearFiltersAndPlace() {
  setFilters(NO_FILTERS);
  clearPlace();
}

export default function ClearFiltersLink() {
  const isFiltered = useIsFiltered();

  return isFiltered ? (
    <TextLink label="Clear filters" onPress={clearFiltersAndPlace} />
  ) : null;
}
