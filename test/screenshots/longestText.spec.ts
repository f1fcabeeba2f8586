import {
  captureScreen,
  createResident,
  expect,
  openApp,
  openReport,
  pressButton,
  setAirplaneMode,
  showList,
  signIn,
  test,
} from '../e2e/support';
import { createLongestReport, LONGEST_TITLE } from './support';

test('list card', async ({ page }) => {
  await createLongestReport();
  await openApp(page);
  await showList(page);
  await expect(page.getByText(LONGEST_TITLE).first()).toBeVisible();
  await captureScreen(page, 'explore-list-longest');
});

test("a moderator's comment menu and its Block dialog", async ({ page }) => {
  const { report } = await createLongestReport();
  await openReport(page, report.id, {
    account: await signIn('moderator@example.com'),
  });
  await page.getByRole('button', { name: /, options$/ }).click();
  await captureScreen(page, 'comment-menu-moderator');
  await page.getByRole('button', { name: /^Block/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'block-confirm');
});

test('unsent confirmation', async ({ page }) => {
  const { report } = await createLongestReport();
  await openReport(page, report.id, { account: await createResident() });
  await setAirplaneMode(page, true);
  await pressButton(page, 'Still an issue');
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: /^My Reports/ }).click();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await captureScreen(page, 'my-reports-longest');
});

test('progress update', async ({ page }) => {
  const { author, report } = await createLongestReport();
  await openReport(page, report.id, { account: author });
  await pressButton(page, 'Add a comment');
  await page.getByRole('radio', { name: 'Progress' }).click();
  await captureScreen(page, 'add-update-longest');
});
