import type { ReportDetail } from '../api/generated';
import { CATEGORIES } from '../config/categories';
import { STATUSES } from '../config/statuses';

/** Omits the author's name, which they can hide later but not take back. */
export function buildShareText(report: ReportDetail): string {
  const category = CATEGORIES[report.category].label;
  const status = STATUSES[report.status].label;
  return [
    report.title,
    `${category} · ${report.areaName} · ${status}`,
    `Report ${report.reportNumber} on Dawuro: ${report.shareUrl}`,
  ].join('\n');
}
