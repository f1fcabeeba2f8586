import type { ReportDetail, TimelineEntry } from '../api/generated';

export function isUnresolved({ status }: ReportDetail): boolean {
  return status === 'open' || status === 'acknowledged_by_community';
}

export function isEditable(
  { status, editableUntil }: ReportDetail,
  timeMs: number,
): boolean {
  return status !== 'hidden' && timeMs <= Date.parse(editableUntil);
}

export function isAnonymousAuthor({
  isAuthor,
  anonymous,
}: ReportDetail): boolean {
  return isAuthor && anonymous;
}

/** False for a status change without a note or a photo. */
export function hasUserContent({ text, media }: TimelineEntry): boolean {
  return text !== null || media !== null;
}
