import { randomUUID } from 'node:crypto';
import {
  captureScreen,
  expect,
  openApp,
  openReport,
  openScreen,
  pressButton,
  setAirplaneMode,
  signIn,
  test,
} from '../e2e/support';
import { fillField } from '../e2e/support/accountSteps';
import {
  captureScreenAtText,
  createPothole,
  hideReport,
  suspendRequests,
} from './support';

const FORMS = [
  { screen: 'AddUpdate', name: 'add-update' },
  { screen: 'EditReport', name: 'edit-report' },
  { screen: 'ResolveReport', name: 'resolve-report' },
  { screen: 'MarkDuplicate', name: 'duplicate-report' },
];

for (const { screen, name } of FORMS) {
  test(`${name}: loading, error and offline`, async ({ page }) => {
    const reportId = randomUUID();
    const failRequests = await suspendRequests(page, `**/reports/${reportId}`);
    await openApp(page, { account: await signIn('moderator@example.com') });
    await openScreen(page, screen, { reportId });
    await captureScreen(page, `${name}-loading`);
    failRequests();
    await expect(page.getByText('Could not load this')).toBeVisible();
    await captureScreen(page, `${name}-error`);
    await setAirplaneMode(page, true);
    await captureScreen(page, `${name}-offline-unsaved`);
  });

  test(`${name}: unavailable report`, async ({ page }) => {
    await openApp(page, { account: await signIn('moderator@example.com') });
    await openScreen(page, screen, { reportId: randomUUID() });
    await captureScreenAtText(
      page,
      'no longer available',
      `${name}-unavailable`,
    );
  });
}

test('edit-report: offline, saving and a failed save', async ({ page }) => {
  const { author, report } = await createPothole();
  await openApp(page, { account: author });
  await openScreen(page, 'EditReport', { reportId: report.id });
  await fillField(page, 'Title', 'Two potholes near the trotro station');
  await setAirplaneMode(page, true);
  await expect(page.getByText('Saving changes needs')).toBeVisible();
  await captureScreen(page, 'edit-report-offline');

  await setAirplaneMode(page, false);
  const failRequests = await suspendRequests(page, `**/reports/${report.id}`);
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'edit-report-saving');
  failRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'edit-report-failed');
});

test('edit-report: an invalid title', async ({ page }) => {
  const { author, report } = await createPothole();
  await openApp(page, { account: author });
  await openScreen(page, 'EditReport', { reportId: report.id });
  await fillField(page, 'Title', 'Hole');
  await pressButton(page, 'Save changes');
  await captureScreen(page, 'edit-report-invalid', page.getByLabel('Title'));
});

test('edit-report and its location', async ({ page }) => {
  const { author, report } = await createPothole();
  await openReport(page, report.id, { account: author });
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-report');
  await pressButton(page, 'Change location');
  await captureScreen(page, 'edit-report-location');
});

test('resolving a report', async ({ page }) => {
  const { author, report } = await createPothole();
  await openReport(page, report.id, { account: author });
  await pressButton(page, 'Mark resolved');
  await captureScreen(page, 'resolve-report');
  await pressButton(page, 'Take a photo');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'resolve-report-offline');
  await pressButton(page, 'Mark resolved');
  await captureScreen(page, 'resolve-report-failed');
});

test('adding an update', async ({ page }) => {
  const { report } = await createPothole();
  await openReport(page, report.id, {
    account: await signIn('kofi@example.com'),
  });
  await pressButton(page, 'Add a comment');
  await captureScreen(page, 'add-update');
  await pressButton(page, 'Post');
  await captureScreen(page, 'add-update-invalid');
  await page.getByLabel('Your comment').fill('It has grown since Monday.');
  await pressButton(page, 'Take a photo');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'add-update-offline');
  await pressButton(page, 'Post');
  await captureScreenAtText(page, 'Waiting to upload', 'report-offline');
});

test('adding an update to an own anonymous report', async ({ page }) => {
  const { author, report } = await createPothole({ anonymous: true });
  await openApp(page, { account: author });
  await openScreen(page, 'AddUpdate', { reportId: report.id });
  await captureScreenAtText(page, 'stays hidden', 'add-update-anonymous');
});

test('editing a hidden report, offline', async ({ page }) => {
  const { author, report } = await createPothole();
  await hideReport(report.id);
  await openReport(page, report.id, { account: author });
  await setAirplaneMode(page, true);
  await openScreen(page, 'EditReport', { reportId: report.id });
  await captureScreen(page, 'edit-report-hidden-offline');
});

test('flagging a report, offline', async ({ page }) => {
  const { report } = await createPothole();
  await openApp(page, { account: await signIn('kofi@example.com') });
  await openScreen(page, 'Flag', { reportId: report.id });
  await setAirplaneMode(page, true);
  await captureScreen(page, 'flag-offline');
});
