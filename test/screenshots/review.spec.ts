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
import {
  disableDuplicateHint,
  LONGEST_TEXT,
  LONGEST_TITLE,
  recordVoiceNote,
  suspendRequests,
} from './support';

const TITLE = 'Market road under water';

async function takePhotos(page: Page, photoCount: number) {
  for (let index = 0; index < photoCount; index++) {
    await pressButton(page, 'Take a photo');
  }
}

/** Starts on the media step, with its media chosen. */
async function advanceToReviewStep(page: Page) {
  await pressButton(page, 'Next');
  await completeLocationStep(page);
  await completeDetailsStep(page, TITLE);
  await expect(page.getByText('Check and send')).toBeVisible();
}

test('several photos', async ({ page }) => {
  await openMediaStep(page, 'Photos');
  await takePhotos(page, 3);
  await advanceToReviewStep(page);
  await captureScreen(page, 'review-photos');
});

test('the most photos, and their upload', async ({ page }) => {
  await openMediaStep(page, 'Photos');
  await takePhotos(page, 4);
  await captureScreen(page, 'picker-photos-full');
  await advanceToReviewStep(page);
  await captureScreen(page, 'review-photos-full');

  await disableDuplicateHint(page);
  await suspendRequests(page, '**/media');
  await page.route('**/media', route => route.continue(), { times: 2 });
  await pressButton(page, 'Submit');
  await expect(page.getByText('Sending your report')).toBeVisible();
  await captureScreen(page, 'sending-progress');
});

test('video', async ({ page }) => {
  await openMediaStep(page, 'Video');
  await pressButton(page, 'Record a video');
  await advanceToReviewStep(page);
  await captureScreen(page, 'review-video');
});

test('voice note', async ({ page }) => {
  await openMediaStep(page, 'Voice note');
  await recordVoiceNote(page);
  await advanceToReviewStep(page);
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
