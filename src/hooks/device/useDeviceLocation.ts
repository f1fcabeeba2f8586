import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { subscribeToBackground } from '../../services/appState';
import { getServices } from '../../services/registry';
import type { LocationFix } from '../../services/types';
import { setDevicePoint } from './useDevicePoint';

export type LocationStatus =
  | 'idle'
  | 'locating'
  | 'located'
  | 'denied'
  | 'blocked'
  | 'unavailable';

const TARGET_ACCURACY_M = 20;
const LOCATION_TIMEOUT_MS = 30_000;

/**
 * `locateDevice` asks for the permission and starts the GPS. A first fix is
 * often coarse, so each better one replaces it until one is within
 * TARGET_ACCURACY_M, the timeout passes or the app goes to the background.
 */
export function useDeviceLocation(onFix?: (fix: LocationFix) => void) {
  const [status, setStatus] = useState<LocationStatus>('idle');

  const acceptFix = useEffectEvent((fix: LocationFix) => {
    setDevicePoint(fix);
    onFix?.(fix);
  });

  useEffect(() => {
    if (status !== 'locating') {
      return;
    }
    let bestFix: LocationFix | undefined;
    const finishLocating = () => setStatus(bestFix ? 'located' : 'unavailable');
    const timer = setTimeout(finishLocating, LOCATION_TIMEOUT_MS);
    // In the background, Android stops timers but can still deliver fixes.
    const unsubscribe = subscribeToBackground(finishLocating);
    const stopWatching = getServices().location.watchPosition(
      nextFix => {
        if (!bestFix || nextFix.accuracyM < bestFix.accuracyM) {
          bestFix = nextFix;
          acceptFix(nextFix);
        }
        if (nextFix.accuracyM <= TARGET_ACCURACY_M) {
          setStatus('located');
        }
      },
      reason => setStatus(bestFix ? 'located' : reason),
    );
    return () => {
      clearTimeout(timer);
      unsubscribe();
      stopWatching();
    };
  }, [status]);

  const locateDevice = useCallback(async () => {
    const { permissions } = getServices();
    const permission = await permissions.requestPermission('location');
    setStatus(permission === 'granted' ? 'locating' : permission);
  }, []);
  const stopLocating = useCallback(() => setStatus('idle'), []);

  return { status, locateDevice, stopLocating };
}
