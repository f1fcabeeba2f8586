import { useDevicePoint } from '../../hooks/device/useDevicePoint';
import { useUnsentItems } from '../../hooks/outbox/useUnsentItems';
import { useMyReports } from '../../hooks/reports/useMyReports';
import { openNewReport } from '../../navigation/signInFlow';
import ReportList from '../reports/ReportList';
import EmptyState from '../ui/EmptyState';
import UnsentSection from './UnsentSection';

export default function OwnReportList() {
  const query = useMyReports('mine');
  const unsentItems = useUnsentItems();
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
