import type { Coordinates } from '../../types/geo';

export const placeKeys = {
  search: (text: string) => ['places', 'search', text] as const,
  area: (point: Coordinates) => ['places', 'area', point] as const,
};
