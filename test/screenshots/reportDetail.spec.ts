import { randomUUID } from 'node:crypto';
import {
  callApi,
  captureScreen,
  createResident,
  createUpdate,
  executeSql,
  expect,
  openApp,
  openScreen,
  pressButton,
  setAirplaneMode,
  signIn,
  test,
} from '../e2e/support';
import {
  addReactions,
  captureScreenAtText,
  createPothole,
  openReport,
} from './support';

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
  await callApi(moderator, 'POST', `/moderation/reports/${report.id}/hide`);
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

test('timeline loading, then offline', async ({ page }) => {
  const { report } = await createPothole();
  await page.route('**/updates?*', () => {});
  await openReport(page, report.id);
  await captureScreen(
    page,
    'timeline-loading',
    page.getByLabel('Loading activity'),
  );
  await setAirplaneMode(page, true);
  await captureScreenAtText(page, 'More activity will', 'timeline-offline');
});

test('comment menus', async ({ page }) => {
  const { author, report } = await createPothole();
  const account = await createResident();
  await createUpdate(author, report.id, { text: 'It has grown since Monday.' });
  await createUpdate(account, report.id, { text: 'A taxi is stuck in it.' });
  await openReport(page, report.id, { account });
  await pressButton(page, 'Update by Akua Darko, options');
  await captureScreen(page, 'comment-menu');
  await page.getByRole('button', { name: /^Flag comment/ }).click();
  await captureScreen(page, 'flag-comment');
  await pressButton(page, 'Close');
  await pressButton(page, 'Your update, options');
  await captureScreen(page, 'comment-menu-own');
});

test('refused comment', async ({ page }) => {
  const { author, report } = await createPothole();
  await openReport(page, report.id, { account: author });
  await setAirplaneMode(page, true);
  await openScreen(page, 'AddUpdate', { reportId: report.id });
  await page.getByRole('textbox').fill('It has grown since Monday.');
  await pressButton(page, 'Post');
  await executeSql(
    `UPDATE users SET is_suspended = true WHERE id = '${author.user.id}'`,
  );
  await setAirplaneMode(page, false);
  await captureScreenAtText(page, 'Could not upload', 'comment-failed');
});

for (const { name, fileName } of [
  { name: 'video', fileName: 'flooding.mp4' },
  { name: 'voice', fileName: 'voice_note.m4a' },
]) {
  test(`shared page with ${name}`, async ({ page }) => {
    const { report } = await createPothole({ fileNames: [fileName] });
    await page.goto(report.shareUrl);
    await captureScreen(page, `shared-page-${name}`);
  });
}
