import type { Page } from '@playwright/test';
import type { DeviceState } from '../../dev/preview/deviceState';
import {
  callApi,
  captureScreen,
  createReport,
  createResident,
  expect,
  openApp,
  openScreen,
  signIn,
} from '../e2e/support';
import { createDeferred } from '../support/deferred';

export const POTHOLE = {
  category: 'road',
  title: 'Deep pothole near the trotro station',
  description:
    'It takes up the whole lane. Drivers swerve into oncoming traffic, and at night you cannot see it.',
  fileNames: ['road.jpg', 'drainage.jpg', 'flooding.jpg'],
};
export const EMPTY_PAGE = { items: [], nextPage: null };
export const LONGEST_TEXT = 'Ɛkwan no asɛe, and nobody can pass. '.repeat(30);

export async function createPothole(fields = {}, displayName = 'Akua Darko') {
  const author = await createResident({ displayName });
  const report = await createReport(author, { ...POTHOLE, ...fields });
  return { author, report };
}

export async function addReactions(reportId: string, logins: string[]) {
  for (const login of logins) {
    const account = await signIn(`${login}@example.com`);
    await callApi(account, 'POST', `/reports/${reportId}/confirm`);
    await callApi(account, 'POST', `/reports/${reportId}/follow`);
  }
}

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

export async function captureScreenAtText(
  page: Page,
  text: string,
  name: string,
) {
  await captureScreen(page, name, page.getByText(text).last());
}

/** Holds the requests that match `url`, and returns a function that fails them. */
export async function suspendRequests(page: Page, url: string | RegExp) {
  const failure = createDeferred();
  await page.route(url, async route => {
    await failure.promise;
    await route.abort();
  });
  return failure.resolve;
}
