import { useEffect } from 'react';
import { setSort } from '../../stores/exploreStore';
import { useDeviceLocation } from '../device/useDeviceLocation';
import { useExploreParams } from './useExploreParams';

/** Finds the device once, for the map's centre and the cards' distances. */
export function useLocateOnLaunch(): void {
  const { status, locateDevice } = useDeviceLocation();
  const { isAwaitingOrigin } = useExploreParams();
  const hasFinished = status !== 'idle' && status !== 'locating';

  useEffect(() => {
    locateDevice();
  }, [locateDevice]);

  useEffect(() => {
    // The nearest sort, stored by an earlier launch, cannot work without a position.
    if (hasFinished && isAwaitingOrigin) {
      setSort('newest');
    }
  }, [hasFinished, isAwaitingOrigin]);
}
