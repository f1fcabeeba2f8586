import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import type {
  ReportDetail,
  ReportStatus,
  TimelineEntry,
} from '../../api/generated';
import { ACKNOWLEDGEMENT_CONFIRM_COUNT } from '../../config/activity';
import { formatDay, formatTimestamp } from '../../utils/ghanaTime';
import { formatTimeSpan } from '../../utils/formatQuantity';

export function describeStatusChange(
  newStatus: ReportStatus,
  entry: TimelineEntry,
  report: ReportDetail,
): { title: string; caption: string } {
  const time = formatTimestamp(entry.createdAt);

  if (newStatus === 'hidden') {
    return { title: 'Moderators hid this report', caption: time };
  }
  if (
    entry.previousStatus === 'hidden' ||
    entry.previousStatus === 'duplicate'
  ) {
    return { title: 'Report restored', caption: time };
  }
  if (newStatus === 'duplicate') {
    return { title: 'Marked as a duplicate', caption: time };
  }
  if (newStatus === 'acknowledged_by_community') {
    const day = formatDay(entry.createdAt);
    return {
      title: 'Acknowledged by community',
      caption: `${day} · ${ACKNOWLEDGEMENT_CONFIRM_COUNT}+ neighbours confirmed`,
    };
  }
  if (newStatus === 'resolved') {
    const resolver = entry.isByReporter ? 'the reporter' : 'a moderator';
    const elapsedS = differenceInSeconds(entry.createdAt, report.createdAt);
    return {
      title: `Marked resolved by ${resolver}`,
      caption: `${time} · after ${formatTimeSpan(elapsedS)}`,
    };
  }
  return { title: 'Reopened by the reporter', caption: time };
}
