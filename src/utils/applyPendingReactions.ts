import type { ReportDetail } from '../api/generated';
import { ACKNOWLEDGEMENT_CONFIRM_COUNT } from '../config/activity';
import type { OutboxItem } from '../services/outbox/types';

function addConfirmation(report: ReportDetail): ReportDetail {
  if (report.hasConfirmed) {
    return report;
  }
  const confirmCount = report.confirmCount + 1;
  const isAcknowledged =
    report.status === 'open' && confirmCount >= ACKNOWLEDGEMENT_CONFIRM_COUNT;
  return {
    ...report,
    hasConfirmed: true,
    confirmCount,
    status: isAcknowledged ? 'acknowledged_by_community' : report.status,
  };
}

function setFollowing(
  report: ReportDetail,
  isFollowing: boolean,
): ReportDetail {
  if (report.isFollowing === isFollowing) {
    return report;
  }
  const followerCount = report.followerCount + (isFollowing ? 1 : -1);
  return { ...report, isFollowing, followerCount };
}

function applyItem(report: ReportDetail, { action }: OutboxItem): ReportDetail {
  switch (action.kind) {
    case 'confirm':
      return addConfirmation(report);
    case 'follow':
      return setFollowing(report, true);
    case 'unfollow':
      return setFollowing(report, false);
    default:
      return report;
  }
}

/**
 * Returns `report` as it will be once `items` are sent. The cache is never
 * changed, so a refused item rolls back by leaving the outbox.
 */
export function applyPendingReactions(
  report: ReportDetail,
  items: OutboxItem[],
): ReportDetail {
  return items
    .filter(item => item.state !== 'failed')
    .reduce(applyItem, report);
}
