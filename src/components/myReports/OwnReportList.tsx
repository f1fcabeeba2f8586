import { useUnsentItems } from '../../hooks/outbox/useUnsentItems';
import { useMyReports } from '../../hooks/reports/useMyReports';
import { openNewReport } from '../../navigation/signInFlow';
import EmptyState from '../ui/EmptyState';
import MyReportList from './MyReportList';

export default function OwnReportList() {
  const query = useMyReports('mine');
  const unsentItems = useUnsentItems();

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
    <MyReportList
      query={query}
      unsentItems={unsentItems}
      listLabel="Posted"
      emptyState={emptyState}
    />
  );
}
