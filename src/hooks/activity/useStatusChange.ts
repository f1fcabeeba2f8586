import { useRef } from 'react';
import { parseApiError } from '../../api/errors';
import {
  getReport,
  type ReportDetail,
  type ReportStatus,
} from '../../api/generated';

type ReportResponse = { data: ReportDetail };

/**
 * Returns a function that sends a change to `newStatus`. The server refuses a
 * repeat of a request whose response was lost, which then counts as success.
 */
export function useStatusChange(reportId: string, newStatus: ReportStatus) {
  const mayBeAppliedRef = useRef(false);

  return async function sendStatusChange(
    sendRequest: () => Promise<ReportResponse>,
  ): Promise<ReportResponse> {
    try {
      return await sendRequest();
    } catch (error) {
      const { code, isTransient } = parseApiError(error);
      mayBeAppliedRef.current ||= isTransient;
      if (code === 'invalid_status' && mayBeAppliedRef.current) {
        const response = await getReport({ path: { id: reportId } });
        if (response.data.status === newStatus) {
          return response;
        }
      }
      throw error;
    }
  };
}
