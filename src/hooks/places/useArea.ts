import { skipToken, useQuery } from '@tanstack/react-query';
import { reverseGeocode } from '../../api/generated';
import type { Coordinates } from '../../types/geo';
import { formatCoordinates, isInsideGhana } from '../../utils/geo';
import { placeKeys } from './placeKeys';

export function useReverseGeocode(point: Coordinates | undefined) {
  return useQuery({
    queryKey: placeKeys.area(point),
    queryFn:
      point && isInsideGhana(point)
        ? async ({ signal }) =>
            (await reverseGeocode({ query: point, signal })).data
        : skipToken,
    staleTime: Infinity,
  });
}

/** Names a point. Until the server answers, its name is its coordinates. */
export function useArea({ lat, lng }: Coordinates): {
  areaName: string;
  region?: string;
} {
  const { data } = useReverseGeocode({ lat, lng });
  return data ?? { areaName: formatCoordinates({ lat, lng }) };
}
