import { randomUUID } from 'node:crypto';
import {
  callApi,
  captureScreen,
  createReport,
  createResident,
  executeSql,
  expect,
  getUrls,
  openApp,
  openReport,
  openScreen,
  pressButton,
  setAirplaneMode,
  signIn,
  test,
} from '../e2e/support';
import {
  addReactions,
  captureScreenAtText,
  createLongestReport,
  createPothole,
  createResolvedPothole,
  hideReport,
  POTHOLE,
} from './support';

test('report for a guest', async ({ page }) => {
  const { report } = await createPothole({ anonymous: true });
  await addReactions(report.id, ['kofi', 'efua', 'yaw']);
  await openReport(page, report.id);
  await captureScreen(page, 'report-guest');
});

test('report for its owner', async ({ page }) => {
  const { author, report } = await createPothole();
  await openReport(page, report.id, { account: author });
  await captureScreen(page, 'report-owner');
  await pressButton(page, 'More options');
  await captureScreen(page, 'report-owner-menu');
});

test('resolved report', async ({ page }) => {
  const report = await createResolvedPothole();
  await openReport(page, report.id, {
    account: await signIn('kofi@example.com'),
  });
  await expect(page.getByText('Marked resolved')).toBeVisible();
  await captureScreenAtText(page, 'Before and after', 'report-resolved');
});

test('report with the longest text, without a map', async ({ page }) => {
  const { report } = await createLongestReport();
  await openReport(page, report.id, { device: { hasMap: false } });
  await captureScreen(page, 'report-longest');
  await captureScreenAtText(
    page,
    'neighbours confirmed this',
    'report-longest-activity',
  );
});

test('closed, duplicate and hidden reports', async ({ page }) => {
  const { author, report } = await createPothole();
  const duplicate = await createReport(author, POTHOLE);
  const hidden = await createReport(author, { fileNames: ['flooding.mp4'] });
  await executeSql(
    `UPDATE reports SET status = 'duplicate', duplicate_of_id = '${report.id}', created_at = now() - interval '3 days' WHERE id = '${duplicate.id}'`,
  );
  await executeSql(
    `UPDATE reports SET status = 'hidden' WHERE id = '${hidden.id}'`,
  );
  await openReport(page, duplicate.id, { account: author });
  await captureScreen(page, 'report-duplicate');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-report-closed');
  await openScreen(page, 'ReportDetail', { reportId: hidden.id });
  await expect(page.getByText('Hidden by moderators')).toBeVisible();
  await captureScreen(page, 'report-hidden');
});

test('report that does not load', async ({ page }) => {
  const reportId = randomUUID();
  const reportUrl = `${getUrls().api}/reports/${reportId}`;
  await page.route(reportUrl, () => {});
  await openApp(page);
  await openScreen(page, 'ReportDetail', { reportId });
  await captureScreen(page, 'report-loading');

  const failingId = randomUUID();
  await page.route(`**/reports/${failingId}`, route => route.abort());
  await openScreen(page, 'ReportDetail', { reportId: failingId });
  await captureScreenAtText(page, 'Could not load this', 'report-error');

  await openScreen(page, 'ReportDetail', { reportId: randomUUID() });
  await captureScreenAtText(page, 'no longer available', 'report-unavailable');
});

test('confirmed report', async ({ page }) => {
  const { report } = await createPothole();
  await addReactions(report.id, ['kofi', 'efua']);
  await openReport(page, report.id, { account: await createResident() });
  await pressButton(page, 'Still an issue');
  await captureScreenAtText(page, 'You and 2 others', 'report-confirmed');
});

test('resolved report for its owner', async ({ page }) => {
  const { author, report } = await createPothole();
  await callApi(author, 'POST', `/reports/${report.id}/resolve`, {});
  await openReport(page, report.id, { account: author });
  await expect(page.getByText('Marked resolved')).toBeVisible();
  await captureScreen(page, 'report-owner-resolved');
});

test('hidden report for a moderator', async ({ page }) => {
  const { report } = await createPothole();
  const moderator = await signIn('moderator@example.com');
  await hideReport(report.id);
  await openReport(page, report.id, { account: moderator });
  await expect(page.getByText('Only its author')).toBeVisible();
  await captureScreen(page, 'report-hidden-moderator');
});

test('unsaved report, offline', async ({ page }) => {
  await openApp(page);
  await setAirplaneMode(page, true);
  await openScreen(page, 'ReportDetail', { reportId: randomUUID() });
  await expect(page.getByText('This will load when')).toBeVisible();
  await captureScreen(page, 'report-offline-unsaved');
});

test('reopened report', async ({ page }) => {
  const { author, report } = await createPothole();
  await callApi(author, 'POST', `/reports/${report.id}/resolve`, {});
  await callApi(author, 'POST', `/reports/${report.id}/reopen`, {});
  await openReport(page, report.id);
  await captureScreenAtText(page, 'Reopened', 'report-reopened');
});

test('duplicate of a hidden report', async ({ page }) => {
  const { author, report } = await createPothole();
  const duplicate = await createReport(author, POTHOLE);
  const moderator = await signIn('moderator@example.com');
  await callApi(
    moderator,
    'POST',
    `/moderation/reports/${duplicate.id}/duplicate`,
    { duplicateOfId: report.id },
  );
  await hideReport(report.id);
  await openReport(page, duplicate.id);
  await expect(page.getByText('The original report is no')).toBeVisible();
  await captureScreen(page, 'report-duplicate-no-original');
});
