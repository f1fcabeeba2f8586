import type { MapCamera, MapViewport } from '../services/mapTypes';
import type { Coordinates } from '../types/geo';
import { DEGREES_PER_POINT_AT_ZOOM_0 } from './geo';

/** The height of a pin's preview, with a margin. */
const PREVIEW_CLEARANCE_POINTS = 170;

/** Returns the camera that puts `pin` above its preview, or null if it already is. */
export function getPreviewCamera(
  pin: Coordinates,
  { bounds, center, zoom }: MapViewport,
): MapCamera | null {
  const degreesPerPoint = DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
  const overlapDegrees =
    bounds.south + PREVIEW_CLEARANCE_POINTS * degreesPerPoint - pin.lat;
  return overlapDegrees > 0
    ? { center: { lat: center.lat - overlapDegrees, lng: center.lng }, zoom }
    : null;
}
