import { expect, type Page } from '@playwright/test';
import type { DeviceState } from '../../../dev/preview/deviceState';
import { createResident } from './api';
import { openApp, openScreen } from './app';

export async function openReport(page: Page, reportId: string, options = {}) {
  await openApp(page, options);
  await openScreen(page, 'ReportDetail', { reportId });
  await expect(page.getByText('reported this')).toBeVisible();
}

export async function openMediaStep(
  page: Page,
  kind: string,
  device?: Partial<DeviceState>,
) {
  await openApp(page, { account: await createResident(), device });
  await openScreen(page, 'NewReport');
  await page.getByRole('radio', { name: kind }).click();
}
