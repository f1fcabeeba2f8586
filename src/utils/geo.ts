import type { Bounds, Coordinates } from '../types/geo';

export const ACCRA: Coordinates = { lat: 5.58, lng: -0.21 };
export const CITY_ZOOM = 12;
export const DEGREES_PER_POINT_AT_ZOOM_0 = 360 / 256;

const GHANA_BOUNDS: Bounds = { west: -3.3, south: 4.5, east: 1.3, north: 11.2 };
const METRES_PER_DEGREE = 111_195;

export function isInsideBounds(
  { lat, lng }: Coordinates,
  { west, south, east, north }: Bounds,
): boolean {
  return lat >= south && lat <= north && lng >= west && lng <= east;
}

export function isInsideGhana(point: Coordinates): boolean {
  return isInsideBounds(point, GHANA_BOUNDS);
}

/** An equirectangular approximation, which holds at Ghana's low latitudes. */
export function measureDistanceM(from: Coordinates, to: Coordinates): number {
  const meanLatRadians = ((from.lat + to.lat) / 2) * (Math.PI / 180);
  const eastDegrees = (to.lng - from.lng) * Math.cos(meanLatRadians);
  return Math.hypot(to.lat - from.lat, eastDegrees) * METRES_PER_DEGREE;
}

export function getDegreesPerPoint(zoom: number): number {
  return DEGREES_PER_POINT_AT_ZOOM_0 / 2 ** zoom;
}

export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}

/** Rounds to about 110 m, so that nearby points share a saved result. */
export function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}
