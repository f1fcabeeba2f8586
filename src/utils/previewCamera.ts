import type { MapCamera, MapViewport } from '../services/mapTypes';
import type { Coordinates } from '../types/geo';
import { getDegreesPerPoint } from './geo';

// Distances from the map's bottom right corner to the tip of an uncovered pin.
const PREVIEW_CLEARANCE_POINTS = 202;
const LOCATE_BUTTON_CLEARANCE_POINTS = { right: 100, bottom: 242 };

/** Returns the camera that uncovers `pin` while its preview is open, or null if it is uncovered. */
export function getPreviewCamera(
  pin: Coordinates,
  { bounds, center, zoom }: MapViewport,
): MapCamera | null {
  const degreesPerPoint = getDegreesPerPoint(zoom);
  const bottomPoints = (pin.lat - bounds.south) / degreesPerPoint;
  const rightPoints = (bounds.east - pin.lng) / degreesPerPoint;
  const overlapPoints = Math.max(PREVIEW_CLEARANCE_POINTS - bottomPoints, 0);
  const isUnderLocateButton =
    bottomPoints < LOCATE_BUTTON_CLEARANCE_POINTS.bottom &&
    rightPoints < LOCATE_BUTTON_CLEARANCE_POINTS.right;
  if (overlapPoints === 0 && !isUnderLocateButton) {
    return null;
  }
  return {
    center: { lat: center.lat - overlapPoints * degreesPerPoint, lng: pin.lng },
    zoom,
  };
}
