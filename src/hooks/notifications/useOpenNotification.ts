import type { NotificationResponse } from '../../api/generated';
import { openReport } from '../../navigation/openReport';
import { refetchReport } from '../activity/reportCache';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

export function useOpenNotification() {
  const { mutate: markNotificationsRead } = useMarkNotificationsRead();

  return function openNotification({ reportId, isRead }: NotificationResponse) {
    if (!isRead) {
      markNotificationsRead({ reportId });
      // A cached copy of the report may predate the event.
      refetchReport(reportId);
    }
    openReport(reportId);
  };
}
