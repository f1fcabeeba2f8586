import type { ReportSummary } from '../../api/generated';
import type { OutboxItem } from '../../services/outbox/types';
import { useMyReports } from '../reports/useMyReports';
import { useOutboxItems } from './useOutboxItems';

/** After a lost response, a posted report is in the outbox until its next attempt. */
function isAlreadyPosted(
  { action, state }: OutboxItem,
  postedReports: ReportSummary[],
): boolean {
  return (
    action.kind === 'report' &&
    state !== 'failed' &&
    postedReports.some(({ id }) => id === action.reportId)
  );
}

/** Returns the outbox's items, except reports that the cached list shows as posted. */
export function useUnsentItems(): OutboxItem[] {
  const { data } = useMyReports('mine', { enabled: false });
  const postedReports = data?.pages[0].items ?? [];
  return useOutboxItems().filter(item => !isAlreadyPosted(item, postedReports));
}
