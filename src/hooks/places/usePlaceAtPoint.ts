import type { PlaceResult } from '../../api/generated';
import type { Coordinates } from '../../types/geo';
import { roundCoordinates } from '../../utils/geo';
import { useReverseGeocode } from './useArea';

export function usePlaceAtPoint(
  point: Coordinates | undefined,
): PlaceResult | undefined {
  const center = point && roundCoordinates(point);
  const { data } = useReverseGeocode(center);

  return center && { areaName: 'This area', region: '', ...data, ...center };
}
