import { randomUUID } from 'node:crypto';
import {
  callApi,
  captureScreen,
  createReport,
  createUpdate,
  executeSql,
  expect,
  getUrls,
  openApp,
  openScreen,
  pressButton,
  setAirplaneMode,
  signIn,
  test,
  uploadMedia,
} from '../e2e/support';
import {
  addReactions,
  captureScreenAtText,
  createPothole,
  LONGEST_TEXT,
  openReport,
  POTHOLE,
} from './support';

test('report for a guest', async ({ page }) => {
  const { report } = await createPothole({ anonymous: true });
  await addReactions(report.id, ['kofi', 'efua', 'yaw']);
  await openReport(page, report.id);
  await captureScreen(page, 'report-guest');
});

test('resolved report and its shared page', async ({ page }) => {
  const { author, report } = await createPothole({ anonymous: true });
  const kofi = await signIn('kofi@example.com');
  await createUpdate(kofi, report.id, {
    text: 'A taxi burst its tyre here this morning.',
  });
  await addReactions(report.id, ['kofi', 'efua', 'yaw', 'esi', 'naa']);
  await createUpdate(await signIn('efua@example.com'), report.id, {
    kind: 'progress',
    text: 'Workers have brought gravel and a roller.',
  });
  await callApi(author, 'POST', `/reports/${report.id}/resolve`, {
    mediaId: await uploadMedia(author, report.id, 'road_resolved.jpg'),
  });
  await openReport(page, report.id, { account: kofi });
  await expect(page.getByText('Marked resolved')).toBeVisible();
  await captureScreenAtText(page, 'Before and after', 'report-resolved');

  await page.goto(report.shareUrl);
  await captureScreen(page, 'shared-page');
  await captureScreenAtText(page, 'Before and after', 'shared-page-activity');
  await page.goto(`${getUrls().api}/r/999999`);
  await captureScreen(page, 'shared-page-not-found');
});

test('report with the longest text, without a map', async ({ page }) => {
  const { author, report } = await createPothole(
    {
      title: LONGEST_TEXT.slice(0, 80),
      description: LONGEST_TEXT.slice(0, 1000),
      category: 'waste_dumping',
      fileNames: ['voice_note.m4a'],
    },
    'Nana Akosua Frimpomaa Owusu-Ansah Boakye',
  );
  await executeSql(
    `UPDATE reports SET status = 'acknowledged_by_community', confirm_count = 12345, follower_count = 6789 WHERE id = '${report.id}'`,
  );
  await createUpdate(author, report.id, {
    kind: 'progress',
    text: LONGEST_TEXT.slice(0, 500),
  });
  await openReport(page, report.id, { device: { hasMap: false } });
  await captureScreen(page, 'report-longest');
  await captureScreenAtText(
    page,
    'neighbours confirmed this',
    'report-longest-activity',
  );

  await page.goto(report.shareUrl);
  await captureScreen(page, 'shared-page-longest');
  await captureScreenAtText(
    page,
    author.user.displayName,
    'shared-page-longest-activity',
  );
});

test('long timeline', async ({ page }) => {
  const { author, report } = await createPothole();
  for (let day = 1; day <= 21; day++) {
    await createUpdate(author, report.id, { text: `Day ${day}: still there.` });
  }
  await openReport(page, report.id);
  await expect(page.getByText('Earlier activity')).toBeVisible();
  await captureScreenAtText(page, 'reported this', 'timeline-long');

  await page.route('**/updates?*', route => route.abort());
  await pressButton(page, 'Show more earlier activity');
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await captureScreenAtText(page, 'reported this', 'timeline-earlier-error');
});

test('timeline that does not load', async ({ page }) => {
  const { report } = await createPothole();
  await page.route('**/updates?*', route => route.abort());
  await openReport(page, report.id);
  await captureScreenAtText(
    page,
    'Could not load the latest',
    'timeline-error',
  );
});

test('owner actions', async ({ page }) => {
  const { author, report } = await createPothole();
  await openReport(page, report.id, { account: author });
  await captureScreen(page, 'report-owner');
  await pressButton(page, 'More options');
  await captureScreen(page, 'report-owner-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Edit' }).click();
  await captureScreen(page, 'edit-report');
  await pressButton(page, 'Change location');
  await captureScreen(page, 'edit-report-location');
  await pressButton(page, 'Back');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark resolved');
  await captureScreen(page, 'resolve-report');
  await pressButton(page, 'Take a photo');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Mark resolved');
  await captureScreen(page, 'resolve-report-offline');
});

test('adding an update', async ({ page }) => {
  const { report } = await createPothole();
  await openReport(page, report.id, {
    account: await signIn('kofi@example.com'),
  });
  await pressButton(page, 'Add a comment');
  await captureScreen(page, 'add-update');
  await page.getByLabel('Your comment').fill('It has grown since Monday.');
  await pressButton(page, 'Take a photo');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'add-update-offline');
  await pressButton(page, 'Post');
  await captureScreenAtText(page, 'Waiting to upload', 'report-offline');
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
