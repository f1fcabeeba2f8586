import type { Page } from '@playwright/test';
import {
  callApi,
  confirmDialog,
  createModerator,
  createReport,
  createResident,
  createUpdate,
  expect,
  openApp,
  openReport,
  openScreen,
  pressButton,
  test,
} from './support';
import { openAccountTab } from './support/accountSteps';

function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

async function openQueue(page: Page) {
  await openApp(page, { account: await createModerator() });
  await openScreen(page, 'Moderation');
}

test('acceptance check 11: a moderator hides a flagged report, which only its author still sees', async ({
  page,
  secondPage,
}) => {
  const [author, neighbour, moderator] = await Promise.all([
    createResident(),
    createResident(),
    createModerator(),
  ]);
  const report = await createReport(author);
  await callApi(neighbour, 'POST', `/reports/${report.id}/flag`, {
    reason: 'false_info',
  });
  await openApp(page, { account: moderator });
  await openAccountTab(page);
  await getButton(page, /^Moderation/).click();
  await expect(page.getByText('False information · 1')).toBeVisible();

  await pressButton(page, 'Hide');
  await confirmDialog(page, 'Hide');

  await expect(page.getByText('Nothing is waiting')).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(page.getByText('No reports here yet')).toBeVisible();
  expect((await callApi(neighbour, 'GET', '/reports')).items).toEqual([]);
  await expect(
    callApi(neighbour, 'GET', `/reports/${report.id}`),
  ).rejects.toThrow(/404/);
  await openApp(secondPage, { account: author });
  await secondPage.getByRole('tab', { name: 'My Reports' }).click();
  await getButton(secondPage, new RegExp(`^${report.title}`)).click();
  await expect(
    secondPage.getByText('Hidden by moderators', { exact: true }),
  ).toBeInViewport();
});

test.describe('a comment with personal data', () => {
  const text = 'Call the culprit on 024 000 0000.';
  let neighbour, comment;

  test.beforeEach(async ({ page }) => {
    const author = await createResident();
    const report = await createReport(author);
    comment = await createUpdate(author, report.id, { text });
    neighbour = await createResident();
    await openReport(page, report.id, { account: neighbour });
    await expect(page.getByText(text)).toBeVisible();
  });

  test('reaches the queue when it is flagged', async ({ page, secondPage }) => {
    await getButton(page, /, options$/).click();
    await getButton(page, /^Flag comment/).click();
    await page.getByRole('radio', { name: /^Personal data/ }).click();
    await Promise.all([
      page.waitForResponse('**/flag'),
      pressButton(page, 'Send flag'),
    ]);

    await openQueue(secondPage);

    await expect(secondPage.getByText(text)).toBeVisible();
  });

  test('disappears live when it is hidden', async ({ page, secondPage }) => {
    await callApi(neighbour, 'POST', `/updates/${comment.id}/flag`, {
      reason: 'personal_data',
    });
    await openQueue(secondPage);

    await pressButton(secondPage, 'Hide');
    await confirmDialog(secondPage, 'Hide');

    await expect(page.getByText(text)).toBeHidden();
  });
});

test('a moderator finds the original by number, and the duplicate links to it', async ({
  page,
}) => {
  const [author, moderator] = await Promise.all([
    createResident(),
    createModerator(),
  ]);
  const report = await createReport(author);
  const distantOriginal = await createReport(author, { lat: 5.7, lng: -0.2 });
  const originalNumber = String(distantOriginal.reportNumber);
  await openReport(page, report.id, { account: moderator });
  await pressButton(page, 'More options');
  await pressButton(page, 'Mark duplicate of…');

  await page.getByRole('searchbox').fill(originalNumber);
  await pressButton(page, `Choose report ${originalNumber}`);
  await confirmDialog(page, 'Mark duplicate');

  await expect(getButton(page, `Open report ${originalNumber}`)).toBeVisible();
});

test('a blocked person’s report leaves Explore until they are unblocked', async ({
  page,
}) => {
  const [author, neighbour] = await Promise.all([
    createResident({ displayName: 'Kwame D.' }),
    createResident(),
  ]);
  const report = await createReport(author);
  const reportCard = getButton(page, new RegExp(report.title));
  await openApp(page, { account: neighbour, device: { hasMap: false } });
  await reportCard.click();

  await pressButton(page, 'More options');
  await getButton(page, /^Block Kwame D\./).click();
  await confirmDialog(page, 'Block');
  await expect(page.getByText('No reports here yet')).toBeVisible();

  await openScreen(page, 'BlockedPeople');
  await pressButton(page, 'Unblock Kwame D.');
  await pressButton(page, 'Back');
  await expect(reportCard).toBeVisible();
});

for (const [fileName, playerSelector] of [
  ['flooding.mp4', 'video'],
  ['voice_note.m4a', '[aria-label="Pause voice note"]'],
]) {
  test(`a moderator can play a hidden ${fileName}`, async ({ page }) => {
    const moderator = await createModerator();
    const report = await createReport(await createResident(), {
      fileNames: [fileName],
    });
    await callApi(moderator, 'POST', `/moderation/reports/${report.id}/hide`);
    await openQueue(page);
    await page.getByRole('radio', { name: 'Handled' }).click();
    await getButton(page, /^Preview/).click();

    await getButton(page, /^Play/).click();

    await expect(page.getByLabel(/^Stop loading/)).toBeHidden();
    await expect(page.locator(playerSelector)).toBeVisible();
  });
}
