import type { Coordinates } from '../../types/geo';

export const placeKeys = {
  search: (text: string) => ['places', 'search', text] as const,
  area: (point: Coordinates | undefined) => ['places', 'area', point] as const,
};
