import { useQuery } from '@tanstack/react-query';
import { countPendingItems } from '../../api/generated';
import { useCurrentUser } from '../../stores/sessionStore';
import { moderationKeys } from './moderationKeys';

/** The number of reports and comments in the queue; 0 for a non-moderator. */
export function usePendingItemCount(): number {
  const isModerator = useCurrentUser()?.isModerator ?? false;
  const { data } = useQuery({
    queryKey: moderationKeys.pendingCount,
    queryFn: async ({ signal }) => (await countPendingItems({ signal })).data,
    enabled: isModerator,
    staleTime: 0,
  });
  return isModerator && data ? data.pendingCount : 0;
}
