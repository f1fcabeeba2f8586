import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import {
  blockAuthor,
  deleteBlock,
  listBlocks,
  type TargetRequest,
} from '../../api/generated';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import { showErrorToast, showToast } from '../../stores/toastStore';
import { notificationKeys } from '../notifications/notificationKeys';
import { reportKeys } from '../reports/reportKeys';
import { blockKeys } from './blockKeys';

const AFFECTED_QUERY_KEYS = [
  blockKeys.list,
  reportKeys.all,
  notificationKeys.all,
];

function refetchAffectedQueries(queryClient: QueryClient): void {
  for (const queryKey of AFFECTED_QUERY_KEYS) {
    queryClient.invalidateQueries({ queryKey });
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
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (body: TargetRequest) => blockAuthor({ body }),
    onSuccess: () => {
      showToast('Blocked. You can undo this in Account.');
      onBlocked();
    },
    onError: showErrorToast,
    onSettled: () => refetchAffectedQueries(queryClient),
  });
}

export function useDeleteBlock() {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (id: string) => deleteBlock({ path: { id } }),
    onSuccess: () => showToast('Unblocked.'),
    onError: showErrorToast,
    onSettled: () => refetchAffectedQueries(queryClient),
  });
}
