import type { Page } from '@playwright/test';
import {
  captureScreen,
  completeDetailsStep,
  completeLocationStep,
  completeMediaStep,
  createResident,
  draftReport,
  expect,
  openApp,
  openMediaStep,
  pressButton,
  setAirplaneMode,
  test,
} from '../e2e/support';
import { LONGEST_TEXT, LONGEST_TITLE } from './support';

const TITLE = 'Market road under water';

/** Starts on the media step, with its media chosen. */
async function advanceToReview(page: Page) {
  await pressButton(page, 'Next');
  await completeLocationStep(page);
  await completeDetailsStep(page, TITLE);
  await expect(page.getByText('Check and send')).toBeVisible();
}

test('several photos', async ({ page }) => {
  await openMediaStep(page, 'Photos');
  for (let photoCount = 0; photoCount < 3; photoCount++) {
    await pressButton(page, 'Take a photo');
  }
  await advanceToReview(page);
  await captureScreen(page, 'review-photos');
});

test('video', async ({ page }) => {
  await openMediaStep(page, 'Video');
  await pressButton(page, 'Record a video');
  await advanceToReview(page);
  await captureScreen(page, 'review-video');
});

test('voice note', async ({ page }) => {
  await openMediaStep(page, 'Voice note');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await pressButton(page, 'Stop recording');
  await advanceToReview(page);
  await captureScreen(page, 'review-voice');
});

test('longest text', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await completeMediaStep(page);
  await completeLocationStep(page);
  await page
    .getByRole('textbox', { name: 'Description' })
    .fill(LONGEST_TEXT.slice(0, 1000));
  await completeDetailsStep(page, LONGEST_TITLE);
  await captureScreen(page, 'review-longest', page.getByLabel('Edit location'));
});

test('offline', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await setAirplaneMode(page, true);
  await draftReport(page, TITLE);
  await captureScreen(page, 'review-offline');
});
