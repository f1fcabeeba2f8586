import type { ReportSummary } from '../api/generated';
import { CATEGORY_METADATA } from '../config/categories';
import { STATUS_METADATA } from '../config/statuses';
import type { Coordinates } from '../types/geo';
import { formatCount, formatDistance } from './formatQuantity';
import { measureDistanceM } from './geo';

/** "Kaneshie, Accra", followed by the distance from `origin` if there is one. */
export function describeReportLocation(
  report: ReportSummary,
  origin?: Coordinates,
): string {
  return origin
    ? `${report.areaName} · ${formatDistance(measureDistanceM(origin, report))}`
    : report.areaName;
}

/** What a screen reader says for a report's card. */
export function describeReport(
  report: ReportSummary,
  relativeTime: string,
  origin?: Coordinates,
): string {
  return [
    report.title,
    CATEGORY_METADATA[report.category].label,
    STATUS_METADATA[report.status].label,
    describeReportLocation(report, origin),
    relativeTime,
    formatCount(report.confirmCount, 'confirmation'),
  ].join('. ');
}
