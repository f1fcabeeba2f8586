import {
  callApi,
  captureScreen,
  createResident,
  createUpdate,
  expect,
  openReport,
  openScreen,
  pressButton,
  setAirplaneMode,
  signIn,
  test,
  uploadMedia,
} from '../e2e/support';
import { captureScreenAtText, createPothole, suspendUser } from './support';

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
  await setAirplaneMode(page, true);
  await captureScreenAtText(page, 'reported this', 'timeline-earlier-offline');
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

test('comment with a photo, then hidden', async ({ page }) => {
  const { author, report } = await createPothole();
  const { id } = await createUpdate(author, report.id, {
    text: 'It has grown since Monday.',
    mediaId: await uploadMedia(author, report.id, 'road.jpg'),
  });
  await openReport(page, report.id, { account: author });
  await captureScreenAtText(page, 'It has grown', 'comment-photo');
  const moderator = await signIn('moderator@example.com');
  await callApi(moderator, 'POST', `/moderation/updates/${id}/hide`);
  await captureScreenAtText(page, 'Moderators hid this', 'comment-hidden');
});

test('comment menus', async ({ page }) => {
  const { author, report } = await createPothole();
  const account = await createResident();
  await createUpdate(author, report.id, { text: 'It has grown since Monday.' });
  await createUpdate(account, report.id, { text: 'A taxi is stuck in it.' });
  await openReport(page, report.id, { account });
  await pressButton(page, 'Posted by Akua Darko, options');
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
  await suspendUser(author.user.id);
  await setAirplaneMode(page, false);
  await captureScreenAtText(page, 'Could not upload', 'comment-failed');
});
