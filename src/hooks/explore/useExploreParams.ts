import { useExploreStore } from '../../stores/exploreStore';
import { formatBbox, getBoundsAround } from '../../utils/bbox';
import { useDevicePoint } from '../device/useDevicePoint';

/** About 10 km, which covers a city from its centre. */
const PLACE_MARGIN_DEGREES = 0.09;

/** Translates Explore's controls into the parameters of `listReports`. */
export function useExploreParams() {
  const { sort, filters, place } = useExploreStore();
  const devicePoint = useDevicePoint();
  const origin = place ?? devicePoint;
  const isNearest = sort === 'nearest';

  return {
    params: {
      ...filters,
      sort,
      bbox: place && formatBbox(getBoundsAround(place, PLACE_MARGIN_DEGREES)),
    },
    /** Only the nearest sort sends the position. */
    originParams: isNearest ? { lat: origin?.lat, lng: origin?.lng } : {},
    origin,
    isAwaitingOrigin: isNearest && !origin,
  };
}
