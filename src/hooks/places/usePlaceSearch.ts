import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';
import { searchPlaces } from '../../api/generated';
import {
  MAX_PLACE_SEARCH_LENGTH,
  SEARCH_DEBOUNCE_MS,
} from '../../config/search';
import { useIsOffline } from '../device/useIsOffline';
import { placeKeys } from './placeKeys';

export function usePlaceSearch(text: string) {
  const [q] = useDebounce(text.trim(), SEARCH_DEBOUNCE_MS);
  const isOffline = useIsOffline();
  const isEnabled = q !== '' && q.length <= MAX_PLACE_SEARCH_LENGTH;
  return useQuery({
    queryKey: placeKeys.search(q),
    queryFn: async ({ signal }) =>
      (await searchPlaces({ query: { q }, signal })).data.items,
    enabled: isEnabled,
    staleTime: Infinity,
    // Offline, the previous search's results would never be replaced.
    placeholderData: isEnabled && !isOffline ? keepPreviousData : undefined,
  });
}
