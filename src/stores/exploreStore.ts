import type {
  PlaceResult,
  ReportCategory,
  ReportSort,
  ReportStatus,
} from '../api/generated';
import { createPersistedStore } from './createPersistedStore';

export type ExploreView = 'map' | 'list';

/** Named as the API's query parameters. */
export type ExploreFilters = {
  category: ReportCategory[];
  status: ReportStatus[];
  days?: number;
};

type ExploreState = {
  view: ExploreView;
  sort: ReportSort;
  filters: ExploreFilters;
  /** A searched place, to whose surroundings the list is limited. */
  place: PlaceResult | null;
};

export const NO_FILTERS: ExploreFilters = { category: [], status: [] };

/** Stored, so that an offline launch asks for the page that was last saved. */
export const useExploreStore = createPersistedStore<ExploreState>({
  key: 'dawuro.explore',
  version: 1,
  initialState: {
    view: 'map',
    sort: 'newest',
    filters: NO_FILTERS,
    place: null,
  },
});

export function countFilters({
  category,
  status,
  days,
}: ExploreFilters): number {
  return category.length + status.length + (days ? 1 : 0);
}

/** True if a filter or a place limits the list. */
export function useIsFiltered(): boolean {
  return useExploreStore(
    ({ filters, place }) => countFilters(filters) > 0 || place !== null,
  );
}

export function setView(view: ExploreView): void {
  useExploreStore.setState({ view });
}

export function setSort(sort: ReportSort): void {
  useExploreStore.setState({ sort });
}

export function setFilters(filters: ExploreFilters): void {
  useExploreStore.setState({ filters });
}

export function selectPlace(place: PlaceResult): void {
  useExploreStore.setState({ place, sort: 'nearest' });
}

export function clearPlace(): void {
  useExploreStore.setState(({ place, sort }) => ({
    place: null,
    sort: place && sort === 'nearest' ? 'newest' : sort,
  }));
}
