import { rootNavigation } from './rootNavigation';

/**
 * Returns to the report if it is already in the stack. Without `pop`, its screen
 * would be moved to the top, and a reordered native stack stops taking touches.
 */
export function openReport(reportId: string): void {
  rootNavigation.navigate('ReportDetail', { reportId }, { pop: true });
}
