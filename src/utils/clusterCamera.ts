import type { MapCamera, MapViewport } from '../services/mapTypes';
import type { Coordinates } from '../types/geo';
import { getBoundsOfPoints } from './bbox';

/** About 50 m. Zooming in would not separate the reports of a smaller cluster. */
const MIN_EXPANDABLE_DEGREES = 0.00045;
const MAX_TARGET_ZOOM = 18;
/** Keeps the pins at the edge of the cluster on the screen. */
const PADDING_FACTOR = 1.3;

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
  const scale = Math.min(
    (viewport.bounds.east - viewport.bounds.west) / (east - west),
    (viewport.bounds.north - viewport.bounds.south) / (north - south),
  );
  // A merged cluster can fill the view already, and the same zoom would merge it again.
  const zoomIncrement = Math.max(
    Math.floor(Math.log2(scale / PADDING_FACTOR)),
    1,
  );
  return {
    center: { lat: (south + north) / 2, lng: (west + east) / 2 },
    zoom: Math.min(zoom + zoomIncrement, MAX_TARGET_ZOOM),
  };
}
