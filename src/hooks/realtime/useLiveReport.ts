import { useEffect } from 'react';
import { validate as isUuid } from 'uuid';
import { queryClient } from '../../api/queryClient';
import { addRealtimeListener } from '../../services/realtime/realtime';
import { refetchReport } from '../activity/reportCache';
import { reportKeys } from '../reports/reportKeys';

/** Refetches a report and its timeline whenever they change on the server. */
export function useLiveReport(reportId: string): void {
  useEffect(() => {
    // A deep link can carry any id, and the server closes the socket on an invalid one.
    if (!isUuid(reportId)) {
      return;
    }
    const removeListener = addRealtimeListener(
      event => {
        if (
          event.type === 'resync' ||
          (event.type === 'report_changed' && event.reportId === reportId)
        ) {
          refetchReport(reportId);
        }
      },
      { reportId },
    );
    return () => {
      removeListener();
      // Changes from now on go unnoticed, so the next visit must refetch.
      queryClient.invalidateQueries({
        queryKey: reportKeys.report(reportId),
        refetchType: 'none',
      });
    };
  }, [reportId]);
}
