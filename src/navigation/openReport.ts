import { navigationRef } from './navigationRef';

/**
 * Returns to the report if it is already in the stack. Without `pop`, its screen
 * would be moved to the top, and a reordered native stack stops taking touches.
 */
export function openReport(reportId: string): void {
  navigationRef.navigate('ReportDetail', { reportId }, { pop: true });
}
