import {
  callApi,
  createResident,
  openMediaStep,
  openReport,
  pressButton,
  setAirplaneMode,
  test,
} from '../e2e/support';
import {
  captureScreenAtText,
  createLongestReport,
  createPothole,
  extendTimeouts,
  suspendCompressor,
} from './support';

test('success', async ({ page }) => {
  const { report } = await createPothole();
  await openReport(page, report.id);
  await pressButton(page, 'More options');
  await extendTimeouts(page);
  await pressButton(page, 'Copy text and link');
  await captureScreenAtText(page, 'Copied.', 'toast-success');
});

test('information', async ({ page }) => {
  await openMediaStep(page, 'Video');
  await suspendCompressor(page);
  await pressButton(page, 'Record a video');
  await extendTimeouts(page);
  await page.getByRole('radio', { name: 'Photos' }).click();
  await captureScreenAtText(page, 'Wait until your video', 'toast-info');
});

test('error with the longest title', async ({ page }) => {
  const { author, report } = await createLongestReport();
  await openReport(page, report.id, { account: await createResident() });
  await setAirplaneMode(page, true);
  await pressButton(page, 'Still an issue');
  await pressButton(page, 'Back');
  await callApi(author, 'DELETE', `/reports/${report.id}`);
  await extendTimeouts(page);
  await setAirplaneMode(page, false);
  await captureScreenAtText(page, 'no longer available', 'toast-error');
});
