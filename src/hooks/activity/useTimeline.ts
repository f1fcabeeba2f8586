import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { listUpdates, type TimelineEntry } from '../../api/generated';
import { SAVED_QUERY_OPTIONS } from '../../api/offlineCache';
import { PAGED_QUERY_OPTIONS } from '../../api/paging';
import type { OutboxItem, UpdateAction } from '../../services/outbox/types';
import { useOutboxItems } from '../outbox/useOutboxItems';
import { reportKeys } from '../reports/reportKeys';

export type TimelineItem =
  | { id: 'creation'; type: 'creation' }
  | { id: 'gap'; type: 'gap'; query: UseInfiniteQueryResult<unknown> }
  | { id: string; type: 'posted'; entry: TimelineEntry }
  | {
      id: string;
      type: 'unsent';
      outboxItem: OutboxItem;
      update: UpdateAction;
    };

/**
 * Lists the report's creation, its entries, then the user's unsent updates.
 * Pages load from the newest entry back, and a gap stands for the unloaded ones.
 */
export function useTimeline(reportId: string) {
  const outboxItems = useOutboxItems(reportId);
  const query = useInfiniteQuery({
    ...SAVED_QUERY_OPTIONS,
    ...PAGED_QUERY_OPTIONS,
    queryKey: reportKeys.updates(reportId),
    queryFn: async ({ pageParam, signal }) => {
      const { data } = await listUpdates({
        path: { id: reportId },
        query: { sort: 'newest', ...pageParam },
        signal,
      });
      return data;
    },
  });

  const items: TimelineItem[] = [{ id: 'creation', type: 'creation' }];
  if (query.hasNextPage) {
    items.push({ id: 'gap', type: 'gap', query });
  }
  const entries = query.data?.pages.flatMap(page => page.items) ?? [];
  for (const entry of entries.reverse()) {
    items.push({ id: entry.id, type: 'posted', entry });
  }
  for (const outboxItem of outboxItems) {
    const { action } = outboxItem;
    // An update whose response was lost is both posted and in the outbox.
    if (
      action.kind === 'update' &&
      !items.some(item => item.id === action.updateId)
    ) {
      items.push({
        id: action.updateId,
        type: 'unsent',
        outboxItem,
        update: action,
      });
    }
  }
  return { query, items };
}
