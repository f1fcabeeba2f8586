import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type {
  MapCamera,
  MapHandle,
  MapViewport,
} from '../../services/mapTypes';
import type { Coordinates } from '../../types/geo';
import { ACCRA, CITY_ZOOM, measureDistanceM } from '../../utils/geo';
import { useExploreParams } from './useExploreParams';

const NEIGHBOURHOOD_ZOOM = 13;
/** A map reports a centre slightly off the one that it was given. */
const CENTER_TOLERANCE_M = 100;

function getCameraAt(point: Coordinates | undefined): MapCamera {
  return point
    ? { center: { lat: point.lat, lng: point.lng }, zoom: NEIGHBOURHOOD_ZOOM }
    : { center: ACCRA, zoom: CITY_ZOOM };
}

/**
 * Starts at `lastCameraRef`, the searched place, the device or Accra, in that
 * order. `lastCameraRef` outlives the map, which the list replaces.
 */
export function useMapCamera(lastCameraRef: RefObject<MapCamera | null>) {
  const mapRef = useRef<MapHandle>(null);
  const { origin } = useExploreParams();
  const [initialCamera] = useState(
    () => lastCameraRef.current ?? getCameraAt(origin),
  );
  const [viewport, setViewport] = useState<MapViewport>();
  const isReady = viewport !== undefined;

  function centerMap(point: Coordinates) {
    mapRef.current?.moveCamera(getCameraAt(point));
  }

  function handleViewportChange(nextViewport: MapViewport) {
    lastCameraRef.current = nextViewport;
    setViewport(nextViewport);
  }

  // A late fix must not move a map that the user has already moved.
  const leaveDefaultCenter = useEffectEvent((point: Coordinates) => {
    if (
      viewport &&
      measureDistanceM(viewport.center, ACCRA) < CENTER_TOLERANCE_M
    ) {
      centerMap(point);
    }
  });
  useEffect(() => {
    if (origin && isReady) {
      leaveDefaultCenter(origin);
    }
  }, [origin, isReady]);

  return { mapRef, initialCamera, viewport, centerMap, handleViewportChange };
}
