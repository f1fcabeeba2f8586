import type { ReportDetail } from '../api/generated';
import { CATEGORY_METADATA } from '../config/categories';
import { STATUS_METADATA } from '../config/statuses';

/** Omits the author's name, which they can hide later but not take back. */
export function buildShareText(report: ReportDetail): string {
  const category = CATEGORY_METADATA[report.category].label;
  const status = STATUS_METADATA[report.status].label;
  return [
    report.title,
    `${category} · ${report.areaName} · ${status}`,
    `Report ${report.reportNumber} on Dawuro: ${report.shareUrl}`,
  ].join('\n');
}
