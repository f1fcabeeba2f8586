import type { ReactElement } from 'react';
import type { FlagState, QueueItem } from '../../api/generated';
import { refreshQueries } from '../../api/queryClient';
import { moderationKeys } from '../../hooks/moderation/moderationKeys';
import { useQueue } from '../../hooks/moderation/useModerationLists';
import PagedList from '../ui/PagedList';
import QueueCard from './QueueCard';
import QueueCardSkeleton from './QueueCardSkeleton';

type Props = {
  states: FlagState[];
  reportNumber?: number;
  emptyState: ReactElement;
};

function getTargetId({ targetId }: QueueItem): string {
  return targetId;
}

export default function QueueList({ states, reportNumber, emptyState }: Props) {
  const query = useQueue({ state: states, reportNumber });

  return (
    <PagedList
      query={query}
      getItemKey={getTargetId}
      // The key resets the preview and busy states in a recycled row.
      renderItem={item => <QueueCard key={item.targetId} item={item} />}
      skeleton={<QueueCardSkeleton />}
      emptyState={emptyState}
      onRefresh={() => refreshQueries(moderationKeys.all)}
    />
  );
}
