import type { ReportDetail } from '../api/generated';

export function isUnresolved({ status }: ReportDetail): boolean {
  return status === 'open' || status === 'acknowledged_by_community';
}

export function isEditable(
  { status, editableUntil }: ReportDetail,
  timeMs: number,
): boolean {
  return status !== 'hidden' && timeMs <= Date.parse(editableUntil);
}
