import { create } from 'zustand';
import type { Coordinates } from '../../types/geo';
import { isInsideGhana } from '../../utils/geo';

const useDevicePointStore = create<{ point?: Coordinates }>(() => ({}));

export function setDevicePoint(point: Coordinates | undefined): void {
  useDevicePointStore.setState({
    point:
      point && isInsideGhana(point)
        ? { lat: point.lat, lng: point.lng }
        : undefined,
  });
}

/** The last fix since launch, if it is in Ghana. It never starts the GPS. */
export function useDevicePoint(): Coordinates | undefined {
  return useDevicePointStore(state => state.point);
}
