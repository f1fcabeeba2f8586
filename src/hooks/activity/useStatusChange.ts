import { useState } from 'react';
import { parseApiError } from '../../api/errors';
import {
  getReport,
  reopenReport,
  resolveReport,
  type StatusChangeRequest,
} from '../../api/generated';

const REQUESTS = { resolved: resolveReport, open: reopenReport };

/**
 * Returns a function that sends a change to `newStatus`. The server refuses a
 * repeat of a request whose response was lost. That counts as success only if
 * every such request had the same note and photo.
 */
export function useStatusChange(
  reportId: string,
  newStatus: keyof typeof REQUESTS,
) {
  const [unansweredBodies] = useState(() => new Set<string>());
  const path = { id: reportId };

  return async function sendStatusChange(body: StatusChangeRequest) {
    try {
      return await REQUESTS[newStatus]({ path, body });
    } catch (error) {
      const { code, isTransient } = parseApiError(error);
      const bodyJson = JSON.stringify(body);
      const isRepeat =
        unansweredBodies.size === 1 && unansweredBodies.has(bodyJson);
      if (isTransient) {
        unansweredBodies.add(bodyJson);
      } else if (code === 'invalid_status' && isRepeat) {
        const response = await getReport({ path });
        if (response.data.status === newStatus) {
          return response;
        }
      }
      throw error;
    }
  };
}
