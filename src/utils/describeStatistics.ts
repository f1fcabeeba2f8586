import type { StatisticsResponse } from '../api/generated';
import { CATEGORY_METADATA } from '../config/categories';
import { formatCount, formatNumber, formatTimeSpan } from './formatQuantity';

const MAX_SHARED_CATEGORY_COUNT = 3;

/** The text that My area shares. */
export function describeStatistics(
  statistics: StatisticsResponse,
  areaName: string,
  { radiusKm, days }: { radiusKm: number; days: number },
): string {
  const { reportCount, resolvedCount, medianResolutionS, categories } =
    statistics;
  const [topReport] = statistics.mostConfirmed;
  const topCategories = categories
    .slice(0, MAX_SHARED_CATEGORY_COUNT)
    .map(
      item =>
        `${CATEGORY_METADATA[item.category].label} (${formatNumber(
          item.reportCount,
        )})`,
    );

  return [
    `${areaName} (within ${radiusKm} km), last ${days} days:`,
    `${formatCount(reportCount, 'issue')} reported, ${formatNumber(
      resolvedCount,
    )} resolved.`,
    medianResolutionS !== null &&
      `Median time to resolve: ${formatTimeSpan(medianResolutionS)}.`,
    topCategories.length > 0 && `Most reported: ${topCategories.join(', ')}.`,
    topReport &&
      `Not fixed yet: “${topReport.title}” (Report ${
        topReport.reportNumber
      }, ${formatCount(topReport.confirmCount, 'confirmation')}).`,
    'Reported by residents on Dawuro, an independent app. These are not official figures.',
  ]
    .filter(Boolean)
    .join('\n');
}
