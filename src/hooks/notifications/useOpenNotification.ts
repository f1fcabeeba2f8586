import { useQueryClient } from '@tanstack/react-query';
import type { NotificationResponse } from '../../api/generated';
import { openReport } from '../../navigation/openReport';
import { reportKeys } from '../reports/reportKeys';
import { useMarkNotificationsRead } from './useMarkNotificationsRead';

export function useOpenNotification() {
  const queryClient = useQueryClient();
  const { mutate: markRead } = useMarkNotificationsRead();

  return function openNotification({ reportId, isRead }: NotificationResponse) {
    if (!isRead) {
      markRead({ reportId });
      // A cached copy of the report may predate the event.
      queryClient.invalidateQueries({ queryKey: reportKeys.report(reportId) });
    }
    openReport(reportId);
  };
}
