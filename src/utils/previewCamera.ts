import type { MapCamera, MapViewport } from '../services/mapTypes';
import type { Coordinates } from '../types/geo';
import { getDegreesPerPoint } from './geo';

// Distances from the preview's top right corner to the tip of an uncovered pin.
const PREVIEW_CLEARANCE_POINTS = 8;
const LOCATE_BUTTON_CLEARANCE_POINTS = { right: 100, bottom: 64 };

export type PreviewLayout = {
  /** The points at the bottom of the map that a pin's preview covers. */
  coveredHeight: number;
  hasLocateButton: boolean;
};

/** Returns the camera that uncovers `pin` while its preview is open, or null if it is uncovered. */
export function getPreviewCamera(
  pin: Coordinates,
  { bounds, center, zoom }: MapViewport,
  { coveredHeight, hasLocateButton }: PreviewLayout,
): MapCamera | null {
  const degreesPerPoint = getDegreesPerPoint(zoom);
  const bottomPoints =
    (pin.lat - bounds.south) / degreesPerPoint - coveredHeight;
  const rightPoints = (bounds.east - pin.lng) / degreesPerPoint;
  const overlapPoints = Math.max(PREVIEW_CLEARANCE_POINTS - bottomPoints, 0);
  const isUnderLocateButton =
    hasLocateButton &&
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
