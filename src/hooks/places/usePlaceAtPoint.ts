import type { PlaceResult } from '../../api/generated';
import type { Coordinates } from '../../types/geo';
import { useReverseGeocode } from './useArea';

/** Rounds to about 110 m, so that a better GPS fix seldom causes new requests. */
function roundCoordinates({ lat, lng }: Coordinates): Coordinates {
  return { lat: Number(lat.toFixed(3)), lng: Number(lng.toFixed(3)) };
}

export function usePlaceAtPoint(
  point: Coordinates | undefined,
): PlaceResult | undefined {
  const center = point && roundCoordinates(point);
  const { data } = useReverseGeocode(center);

  return center && { areaName: 'This area', region: '', ...data, ...center };
}
