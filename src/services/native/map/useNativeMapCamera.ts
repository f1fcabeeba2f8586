import { useIsFocused } from '@react-navigation/native';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { Platform } from 'react-native';
import type MapView from 'react-native-maps';
import type { Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import type { MapCamera, MapViewProps } from '../../mapTypes';
import {
  convertCameraToRegion,
  convertRegionToViewport,
  type MapSize,
} from './regions';

const ANIMATION_DURATION_MS = 350;
/** Longer than MapKit's animation, which ignores `ANIMATION_DURATION_MS`. */
const REGION_EVENT_TIMEOUT_MS = 1000;

/** Returns the camera props of the library's MapView, or null while it must not mount. */
export function useNativeMapCamera(
  { ref, initialCamera, onViewportChange }: MapViewProps,
  size: MapSize | null,
) {
  const isFocused = useIsFocused();
  const mapRef = useRef<MapView>(null);
  const lastRegionRef = useRef<Region | null>(null);
  // Android restores its saved camera on return, which undoes a move made meanwhile.
  const unseenTargetRef = useRef<MapCamera | null>(null);
  const fallbackTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [firstCamera] = useState(initialCamera);
  const [isReady, setIsReady] = useState(false);
  // The native map drops a move that is requested before it is ready.
  const [pendingTarget, setPendingTarget] = useState<MapCamera | null>(null);
  const durationMs = useReducedMotion() ? 0 : ANIMATION_DURATION_MS;

  useImperativeHandle(ref, () => ({ moveCamera: setPendingTarget }), []);

  function reportViewport(region: Region) {
    // Android reports an empty region until its view is laid out.
    if (size && region.longitudeDelta > 0) {
      clearTimeout(fallbackTimerRef.current);
      lastRegionRef.current = region;
      onViewportChange?.(convertRegionToViewport(region, size));
    }
  }

  const moveToRegion = useEffectEvent((region: Region) => {
    mapRef.current?.animateToRegion(region, durationMs);
    // MapKit does not animate a long move, and the library then drops its region event.
    if (Platform.OS === 'ios') {
      clearTimeout(fallbackTimerRef.current);
      fallbackTimerRef.current = setTimeout(
        () => reportViewport(region),
        REGION_EVENT_TIMEOUT_MS,
      );
    }
  });

  useEffect(() => () => clearTimeout(fallbackTimerRef.current), []);

  useEffect(() => {
    if (isReady && size && pendingTarget) {
      moveToRegion(convertCameraToRegion(pendingTarget, size));
      unseenTargetRef.current = isFocused ? null : pendingTarget;
      setPendingTarget(null);
    }
  }, [isFocused, isReady, pendingTarget, size]);

  // An Android map that is detached before it is ready never draws markers again.
  if (!size || !(isReady || isFocused)) {
    return null;
  }

  const initialRegion = convertCameraToRegion(firstCamera, size);

  return {
    ref: mapRef,
    initialRegion,
    onRegionChangeComplete: reportViewport,
    onMapReady() {
      setIsReady(true);
      setPendingTarget(target => target ?? unseenTargetRef.current);
      reportViewport(lastRegionRef.current ?? initialRegion);
    },
  };
}
