import { useShallow } from 'zustand/react/shallow';
import type { OutboxItem } from '../../services/outbox/types';
import { useOutboxStore } from '../../stores/outboxStore';
import { useCurrentUser } from '../../stores/sessionStore';

/** Returns the user's outbox items, oldest first, optionally for one report. */
export function useOutboxItems(reportId?: string): OutboxItem[] {
  const userId = useCurrentUser()?.id;
  return useOutboxStore(
    useShallow(({ items }) =>
      items.filter(
        item =>
          item.userId === userId &&
          (reportId === undefined || item.action.reportId === reportId),
      ),
    ),
  );
}
