import { useQuery } from '@tanstack/react-query';
import { reverseGeocode } from '../../api/generated';
import type { Coordinates } from '../../types/geo';
import { formatCoordinates, isInsideGhana } from '../../utils/geo';
import { placeKeys } from './placeKeys';

/** Names a point. Until the server answers, its name is its coordinates. */
export function useArea({ lat, lng }: Coordinates): {
  areaName: string;
  region?: string;
} {
  const point = { lat, lng };
  const { data } = useQuery({
    queryKey: placeKeys.area(point),
    queryFn: async ({ signal }) =>
      (await reverseGeocode({ query: point, signal })).data,
    enabled: isInsideGhana(point),
    staleTime: Infinity,
  });
  return data ?? { areaName: formatCoordinates(point) };
}
