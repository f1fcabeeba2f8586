import type { ReportSummary } from '../../api/generated';
import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { useOutboxItems } from '../../hooks/outbox/useOutboxItems';
import { useMyReports } from '../../hooks/reports/useMyReports';
import { openNewReport } from '../../navigation/signInFlow';
import type { OutboxItem } from '../../services/outbox/types';
import ReportList from '../reports/ReportList';
import EmptyState from '../ui/EmptyState';
import UnsentSection from './UnsentSection';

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

export default function OwnReportList() {
  const query = useMyReports('mine');
  const postedReports = query.data?.pages[0].items ?? [];
  const unsentItems = useOutboxItems().filter(
    item => !isAlreadyPosted(item, postedReports),
  );
  const devicePoint = useDevicePoint();
  const hasUnsentItems = unsentItems.length > 0;
  const isListEmpty = query.data?.pages[0].items.length === 0;

  const unsentSection = (
    <UnsentSection
      items={unsentItems}
      listLabel={isListEmpty ? null : 'Posted'}
    />
  );
  const emptyState = (
    <EmptyState
      icon="clipboard-text-outline"
      title="You haven't reported anything yet."
      message="Reports that you send appear here, with their status."
      action={{
        label: 'Report an issue',
        icon: 'plus',
        onPress: openNewReport,
      }}
    />
  );

  return (
    <ReportList
      query={query}
      origin={devicePoint}
      header={hasUnsentItems ? unsentSection : null}
      emptyState={hasUnsentItems ? null : emptyState}
    />
  );
}
