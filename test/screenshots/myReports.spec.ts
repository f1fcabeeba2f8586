import {
  captureScreen,
  confirmDialog,
  createResident,
  draftReport,
  expect,
  getUrls,
  openApp,
  openReport,
  pressButton,
  restartApp,
  setAirplaneMode,
  signIn,
  test,
} from '../e2e/support';
import {
  createPothole,
  disableDuplicateHint,
  rejectStorageWrites,
  suspendRequests,
  suspendUser,
} from './support';

function openMyReports(page) {
  return page.getByRole('tab', { name: 'My Reports' }).click();
}

test.beforeEach(({ page }) => disableDuplicateHint(page));

test('guest', async ({ page }) => {
  await openApp(page);
  await openMyReports(page);
  await captureScreen(page, 'my-reports-guest');
});

test('empty', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await openMyReports(page);
  await captureScreen(page, 'my-reports-empty');
  await page.getByRole('radio', { name: 'Following' }).click();
  await captureScreen(page, 'following-empty');
});

test('loading and error', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await page.route(`${getUrls().api}/me/reports`, () => {});
  const failRequests = await suspendRequests(page, '**/me/following');
  await openMyReports(page);
  await captureScreen(page, 'my-reports-loading');
  await page.getByRole('radio', { name: 'Following' }).click();
  await captureScreen(page, 'following-loading');
  failRequests();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await captureScreen(page, 'following-error');
});

test('own reports that do not load', async ({ page }) => {
  await page.route(`${getUrls().api}/me/reports`, route => route.abort());
  await openApp(page, { account: await createResident() });
  await openMyReports(page);
  await expect(page.getByText('Could not load this')).toBeVisible();
  await captureScreen(page, 'my-reports-error');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'my-reports-offline-unsaved');
});

test('offline, with an unsent report', async ({ page }) => {
  await openApp(page, { account: await signIn('ama@example.com') });
  await Promise.all([
    page.waitForResponse(/\/me\/reports/),
    openMyReports(page),
  ]);
  await captureScreen(page, 'my-reports');
  await setAirplaneMode(page, true);
  await draftReport(page, 'Gutter choked with plastic');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await captureScreen(page, 'my-reports-offline');
});

test('offline, with an unsent unfollow', async ({ page }) => {
  await openApp(page, { account: await signIn('ama@example.com') });
  await openMyReports(page);
  await page.getByRole('radio', { name: 'Following' }).click();
  await captureScreen(page, 'following');
  await page
    .getByRole('button', { name: /confirmation/ })
    .first()
    .click();
  await expect(page.getByRole('button', { name: 'Following' })).toBeVisible();
  await setAirplaneMode(page, true);
  await pressButton(page, 'Following');
  await pressButton(page, 'Back');
  await captureScreen(page, 'following-offline');
});

test('a report whose retries run out', async ({ page }) => {
  await page.clock.install();
  await openApp(page, { account: await createResident() });
  await page.route(`${getUrls().api}/media`, route => route.abort());
  await draftReport(page, 'Burst pipe at the junction');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Next try')).toBeVisible();
  await captureScreen(page, 'my-reports-retry');

  await expect(async () => {
    await page.clock.fastForward('10:00');
    expect(await page.getByText('Could not upload').isVisible()).toBe(true);
  }).toPass();
  await captureScreen(page, 'my-reports-retries-exhausted');
});

test('a refused report', async ({ page }) => {
  const account = await createResident();
  await openApp(page, { account });
  await setAirplaneMode(page, true);
  await draftReport(page, 'Burst pipe at the junction');
  await pressButton(page, 'Submit');
  await suspendUser(account.user.id);
  await setAirplaneMode(page, false);
  await expect(page.getByText('Could not upload')).toBeVisible();
  await captureScreen(page, 'my-reports-failed');
});

test('a report on a full disk', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await setAirplaneMode(page, true);
  await draftReport(page, 'Burst pipe at the junction');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await rejectStorageWrites(page, 'dawuro.outbox');
  await setAirplaneMode(page, false);
  await expect(page.getByText('Could not upload')).toBeVisible();
  await captureScreen(page, 'my-reports-disk-full');

  await pressButton(page, 'Discard');
  await confirmDialog(page, 'Discard');
  await captureScreen(page, 'my-reports-discard-failed');

  await restartApp(page);
  await openMyReports(page);
  await expect(page.getByText('Could not upload')).toBeVisible();
  await captureScreen(page, 'my-reports-file-missing');
});

test('an uploading and a rate-limited report', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await setAirplaneMode(page, true);
  await draftReport(page, 'Burst pipe at the junction');
  await pressButton(page, 'Submit');
  const upload = page.waitForRequest(`${getUrls().api}/media`);
  const heldUploads = [];
  await page.route(`${getUrls().api}/media`, route => heldUploads.push(route));
  await setAirplaneMode(page, false);
  await upload;
  await captureScreen(page, 'my-reports-uploading');

  await heldUploads[0].fulfill({
    status: 429,
    json: { code: 'report_limit_reached', retryAfterS: 86_000 },
  });
  await expect(page.getByText('Next try')).toBeVisible();
  await captureScreen(page, 'my-reports-rate-limited');
});

test('a refused update and its editor', async ({ page }) => {
  const { author, report } = await createPothole({ anonymous: true });
  await openReport(page, report.id, { account: author });
  await pressButton(page, 'Add a comment');
  await page.getByLabel('Your comment').fill('It has grown since Monday.');
  await page.route('**/updates', route =>
    route.fulfill({ status: 422, json: { code: 'validation_failed' } }),
  );
  await pressButton(page, 'Post');
  await expect(page.getByText('Could not')).toBeVisible();
  await pressButton(page, 'Back');
  await openMyReports(page);
  await captureScreen(page, 'my-reports-failed-update');
  await pressButton(page, 'Edit');
  await captureScreen(page, 'edit-update');
});
