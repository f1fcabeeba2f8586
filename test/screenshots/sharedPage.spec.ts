import { captureScreen, executeSql, getUrls, test } from '../e2e/support';
import {
  captureScreenAtText,
  createLongestReport,
  createPothole,
  createResolvedPothole,
} from './support';

test('resolved report', async ({ page }) => {
  await page.goto((await createResolvedPothole()).shareUrl);
  await captureScreen(page, 'shared-page');
  await captureScreenAtText(page, 'Before and after', 'shared-page-activity');
});

test('longest text', async ({ page }) => {
  const { author, report } = await createLongestReport();
  await page.goto(report.shareUrl);
  await captureScreen(page, 'shared-page-longest');
  await captureScreenAtText(
    page,
    author.user.displayName,
    'shared-page-longest-activity',
  );
});

test('unknown report', async ({ page }) => {
  await page.goto(`${getUrls().api}/r/999999`);
  await captureScreen(page, 'shared-page-not-found');
});

test('server error', async ({ page }) => {
  await executeSql('ALTER TABLE reports RENAME TO renamed_reports');
  try {
    await page.goto(`${getUrls().api}/r/1`);
  } finally {
    await executeSql('ALTER TABLE renamed_reports RENAME TO reports');
  }
  await captureScreen(page, 'shared-page-error');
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
