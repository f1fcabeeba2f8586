import type { Page } from '@playwright/test';
import {
  callApi,
  captureScreen,
  confirmDialog,
  createResident,
  createUpdate,
  draftReport,
  expect,
  openApp,
  openMediaStep,
  openReport,
  openScreen,
  pressButton,
  signIn,
  test,
} from '../e2e/support';
import { openAccountTab } from '../e2e/support/accountSteps';
import {
  createLongestReport,
  createPothole,
  disableDuplicateHint,
  hideReport,
  recordVoiceNote,
} from './support';

/** Presses the button named `buttonName`, and captures the question that it asks. */
async function captureConfirmation(
  page: Page,
  buttonName: string | RegExp,
  name: string,
) {
  await page.getByRole('button', { name: buttonName }).last().click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, `${name}-confirm`);
}

for (const { buttonName, name } of [
  { buttonName: 'Hide my name', name: 'hide-name' },
  { buttonName: 'Reopen', name: 'reopen' },
  { buttonName: 'Delete', name: 'delete-report' },
]) {
  test(`a report's menu: ${buttonName}`, async ({ page }) => {
    const { author, report } = await createPothole();
    await callApi(author, 'POST', `/reports/${report.id}/resolve`, {});
    await openReport(page, report.id, { account: author });
    await pressButton(page, 'More options');
    await captureConfirmation(page, buttonName, name);
  });
}

test('deleting an update', async ({ page }) => {
  const { author, report } = await createPothole();
  await createUpdate(author, report.id, { text: 'It has grown.' });
  await openReport(page, report.id, { account: author });
  await page.getByRole('button', { name: /, options$/ }).click();
  await captureConfirmation(page, 'Delete', 'delete-update');
});

for (const { screen, name } of [
  { screen: 'AddUpdate', name: 'discard-update' },
  { screen: 'EditReport', name: 'discard-edit' },
  { screen: 'ResolveReport', name: 'discard-resolution' },
  { screen: 'EditProfile', name: 'discard-name' },
]) {
  test(`leaving ${screen} with text`, async ({ page }) => {
    const { author, report } = await createPothole();
    await openReport(page, report.id, { account: author });
    await openScreen(page, screen, { reportId: report.id });
    await page.getByRole('textbox').first().fill('Changed text');
    await captureConfirmation(page, /^(Back|Close)$/, name);
  });
}

test('discarding a draft', async ({ page }) => {
  await openMediaStep(page, 'Photos');
  await pressButton(page, 'Take a photo');
  await captureConfirmation(page, 'Discard draft', 'discard-draft');
});

test('recording again', async ({ page }) => {
  await openMediaStep(page, 'Voice note');
  await recordVoiceNote(page);
  await captureConfirmation(page, 'Record again', 'record-again');
});

test.describe('with a refused report', () => {
  test.beforeEach(async ({ page }) => {
    await openApp(page, { account: await createResident() });
    await disableDuplicateHint(page);
    await page.route('**/media', route =>
      route.fulfill({ status: 415, json: { code: 'unsupported_media' } }),
    );
    await draftReport(page, 'Burst pipe at the junction');
    await pressButton(page, 'Submit');
    await expect(page.getByText('Could not upload')).toBeVisible();
  });

  test('discarding it', async ({ page }) => {
    await captureConfirmation(page, 'Discard', 'discard-report');
  });

  test('editing it while a draft exists', async ({ page }) => {
    await openScreen(page, 'NewReport');
    await pressButton(page, 'Take a photo');
    await expect(page.getByText('Draft saved')).toBeVisible();
    await pressButton(page, 'Close');
    await captureConfirmation(page, 'Edit', 'replace-draft');
  });

  test('signing out', async ({ page }) => {
    await openAccountTab(page);
    await captureConfirmation(page, 'Sign out', 'sign-out');
  });
});

test('marking a duplicate with the longest title', async ({ page }) => {
  const { report } = await createLongestReport();
  const { report: original } = await createLongestReport();
  await openApp(page, { account: await signIn('moderator@example.com') });
  await openScreen(page, 'MarkDuplicate', { reportId: report.id });
  await captureConfirmation(
    page,
    `Choose report ${original.reportNumber}`,
    'duplicate',
  );
});

test('suspending an author and lifting the suspension', async ({ page }) => {
  const { report } = await createPothole();
  await openReport(page, report.id, {
    account: await signIn('moderator@example.com'),
  });
  await pressButton(page, 'More options');
  await captureConfirmation(page, 'Suspend author', 'suspend');
  await Promise.all([
    page.waitForResponse(/suspensions/),
    confirmDialog(page, 'Suspend'),
  ]);
  await openScreen(page, 'Suspensions');
  await captureConfirmation(page, 'Lift suspension', 'lift-suspension');
  await confirmDialog(page, 'Lift');
});

test('restoring a report', async ({ page }) => {
  const { report } = await createPothole();
  const moderator = await signIn('moderator@example.com');
  await hideReport(report.id);
  await openReport(page, report.id, { account: moderator });
  await pressButton(page, 'More options');
  await captureConfirmation(page, 'Restore', 'restore');
});
