import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { searchPlaces } from '../../api/generated';
import { placeKeys } from './placeKeys';

export const MAX_SEARCH_LENGTH = 100;
export const SEARCH_DEBOUNCE_MS = 300;

export function usePlaceSearch(text: string) {
  const [q] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  return useQuery({
    queryKey: placeKeys.search(q),
    queryFn: async ({ signal }) =>
      (await searchPlaces({ query: { q }, signal })).data.items,
    enabled: q !== '',
    staleTime: Infinity,
    placeholderData: q ? keepPreviousData : undefined,
  });
}
