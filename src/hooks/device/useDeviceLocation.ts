import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import {
  subscribeToBackground,
  subscribeToForeground,
} from '../../services/appState';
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
 * TARGET_ACCURACY_M or the timeout passes. In the background, where Android stops
 * timers but still delivers fixes, the search ends if it has a fix and pauses if not.
 */
export function useDeviceLocation(onFix?: (fix: LocationFix) => void) {
  const [status, setStatus] = useState<LocationStatus>('idle');
  const [isForeground, setIsForeground] = useState(true);

  useEffect(() => subscribeToForeground(setIsForeground), []);

  const acceptFix = useEffectEvent((fix: LocationFix) => {
    setDevicePoint(fix);
    onFix?.(fix);
  });

  useEffect(() => {
    if (status !== 'locating' || !isForeground) {
      return;
    }
    let bestFix: LocationFix | undefined;
    const timer = setTimeout(
      () => setStatus(bestFix ? 'located' : 'unavailable'),
      LOCATION_TIMEOUT_MS,
    );
    const unsubscribe = subscribeToBackground(() => {
      if (bestFix) {
        setStatus('located');
      }
    });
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
  }, [status, isForeground]);

  const locateDevice = useCallback(async () => {
    const { permissions } = getServices();
    const permission = await permissions.requestPermission('location');
    setStatus(permission === 'granted' ? 'locating' : permission);
  }, []);
  const stopLocating = useCallback(() => setStatus('idle'), []);

  return { status, locateDevice, stopLocating };
}
