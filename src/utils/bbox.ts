import type { Bounds, Coordinates } from '../types/geo';

const BBOX_DECIMALS = 6;

export function getBoundsAround(
  { lat, lng }: Coordinates,
  marginDegrees: number,
): Bounds {
  return {
    west: lng - marginDegrees,
    south: lat - marginDegrees,
    east: lng + marginDegrees,
    north: lat + marginDegrees,
  };
}

/** Returns the smallest bounds that contain all of `boundsList`. */
export function mergeBounds(boundsList: Bounds[]): Bounds {
  return {
    west: Math.min(...boundsList.map(({ west }) => west)),
    south: Math.min(...boundsList.map(({ south }) => south)),
    east: Math.max(...boundsList.map(({ east }) => east)),
    north: Math.max(...boundsList.map(({ north }) => north)),
  };
}

/** Formats the API's `bbox` parameter. */
export function formatBbox({ west, south, east, north }: Bounds): string {
  return [west, south, east, north]
    .map(edge => edge.toFixed(BBOX_DECIMALS))
    .join(',');
}
