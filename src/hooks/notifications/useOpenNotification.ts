import type { NotificationResponse } from '../../api/generated';
import { refreshQueries } from '../../api/queryClient';
import { openReport } from '../../navigation/openReport';
import { reportKeys } from '../reports/reportKeys';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

export function useOpenNotification() {
  const { mutate: markRead } = useMarkNotificationsRead();

  return function openNotification({ reportId, isRead }: NotificationResponse) {
    if (!isRead) {
      markRead({ reportId });
      // A cached copy of the report may predate the event.
      refreshQueries(reportKeys.report(reportId));
    }
    openReport(reportId);
  };
}
