import { create } from 'zustand';
import type { Coordinates } from '../../types/geo';
import { isInsideGhana, measureDistanceM } from '../../utils/geo';

/** A new point repeats the requests that depend on it, so smaller moves are ignored. */
const MIN_MOVE_M = 50;

const useDevicePointStore = create<{ point?: Coordinates }>(() => ({}));

export function setDevicePoint(fix: Coordinates | undefined): void {
  const { point } = useDevicePointStore.getState();
  if (!fix || !isInsideGhana(fix)) {
    useDevicePointStore.setState({ point: undefined });
  } else if (!point || measureDistanceM(point, fix) >= MIN_MOVE_M) {
    useDevicePointStore.setState({ point: { lat: fix.lat, lng: fix.lng } });
  }
}

/** The position found since launch, if it is in Ghana. It never starts the GPS. */
export function useDevicePoint(): Coordinates | undefined {
  return useDevicePointStore(state => state.point);
}
