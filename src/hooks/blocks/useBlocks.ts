import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import {
  blockAuthor,
  deleteBlock,
  listBlocks,
  type TargetRequest,
} from '../../api/generated';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { refreshQueries } from '../../api/queryClient';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { notificationKeys } from '../notifications/notificationKeys';
import { reportKeys } from '../reports/reportKeys';
import { blockKeys } from './blockKeys';

const AFFECTED_QUERY_KEYS = [
  blockKeys.list,
  reportKeys.all,
  notificationKeys.all,
];

function refetchAffectedQueries(): void {
  for (const queryKey of AFFECTED_QUERY_KEYS) {
    refreshQueries(queryKey);
  }
}

export function useBlocks() {
  return useInfiniteQuery({
    ...PAGED_QUERY_OPTIONS,
    queryKey: blockKeys.list,
    queryFn: async ({ pageParam, signal }) =>
      (await listBlocks({ query: pageParam, signal })).data,
  });
}

export function useBlockAuthor(onBlocked: () => void) {
  return useMutation({
    mutationFn: (body: TargetRequest) => blockAuthor({ body }),
    onSuccess: () => {
      showToast('Blocked. You can undo this in Account.');
      onBlocked();
    },
    onError: showErrorToast,
    onSettled: refetchAffectedQueries,
  });
}

export function useDeleteBlock() {
  return useMutation({
    mutationFn: (id: string) => deleteBlock({ path: { id } }),
    onSuccess: () => showToast('Unblocked.'),
    onError: showErrorToast,
    onSettled: refetchAffectedQueries,
  });
}
