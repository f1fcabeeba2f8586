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

export function getBoundsOfPoints(points: Coordinates[]): Bounds {
  const lats = points.map(({ lat }) => lat);
  const lngs = points.map(({ lng }) => lng);
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}

/** Formats the API's `bbox` parameter. */
export function formatBbox({ west, south, east, north }: Bounds): string {
  return [west, south, east, north]
    .map(edge => edge.toFixed(BBOX_DECIMALS))
    .join(',');
}

/** Returns the south-west and north-east corners. */
export function getCorners({
  west,
  south,
  east,
  north,
}: Bounds): Coordinates[] {
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}
