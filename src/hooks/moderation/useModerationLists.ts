import { useInfiniteQuery } from '@tanstack/react-query';
import {
  listModerationActions,
  listQueueItems,
  listSuspensions,
  type FlagState,
} from '../../api/generated';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { moderationKeys } from './moderationKeys';

// Other moderators change these lists, so each visit refetches them. They hold
// hidden content, so they are never saved on the phone.
const LIST_OPTIONS = { ...PAGED_QUERY_OPTIONS, staleTime: 0 };

export function useQueue(filters: {
  state: FlagState[];
  reportNumber?: number;
}) {
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: moderationKeys.queue(filters),
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...filters, ...pageParam };
      return (await listQueueItems({ query, signal })).data;
    },
  });
}

export function useSuspensions() {
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: moderationKeys.suspensions,
    queryFn: async ({ pageParam, signal }) =>
      (await listSuspensions({ query: pageParam, signal })).data,
  });
}

export function useActionLog() {
  return useInfiniteQuery({
    ...LIST_OPTIONS,
    queryKey: moderationKeys.actionLog,
    queryFn: async ({ pageParam, signal }) =>
      (await listModerationActions({ query: pageParam, signal })).data,
  });
}
