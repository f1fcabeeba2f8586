import { clamp } from 'react-native-reanimated';
import { PIN_SIZE } from '../assets/pins/sizes';
import type { MapCamera, MapViewport } from '../services/mapTypes';
import type { Coordinates } from '../types/geo';
import { getBoundsOfPoints } from './bbox';
import { getDegreesPerPoint } from './geo';

/** About 50 m. Zooming in would not separate the reports of a smaller cluster. */
const MIN_EXPANDABLE_DEGREES = 0.00045;
const MAX_TARGET_ZOOM = 18;

/** Returns the camera that separates a cluster's `points`, or null if zooming would not. */
export function getClusterCamera(
  points: Coordinates[],
  viewport: MapViewport,
): MapCamera | null {
  const { west, south, east, north } = getBoundsOfPoints(points);
  const zoom = Math.round(viewport.zoom);
  if (
    Math.max(east - west, north - south) <= MIN_EXPANDABLE_DEGREES ||
    zoom >= MAX_TARGET_ZOOM
  ) {
    return null;
  }
  // A pin extends its whole size above its point, so each edge keeps that much free.
  const paddingDegrees = 2 * PIN_SIZE * getDegreesPerPoint(viewport.zoom);
  const { bounds } = viewport;
  const scale = Math.min(
    (bounds.east - bounds.west - paddingDegrees) / (east - west),
    (bounds.north - bounds.south - paddingDegrees) / (north - south),
  );
  const fittedZoom = Math.floor(viewport.zoom + Math.log2(Math.max(scale, 1)));
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    // A merged cluster can fill the view already, and the same zoom would merge it again.
    zoom: clamp(fittedZoom, zoom + 1, MAX_TARGET_ZOOM),
  };
}
