import type { Page } from '@playwright/test';
import {
  captureScreen,
  createReport,
  createResident,
  expect,
  getUrls,
  openApp,
  openMediaStep,
  openReport,
  openScreen,
  pressButton,
  setAirplaneMode,
  test,
} from '../e2e/support';
import { suspendCompressor, suspendRequests } from './support';

const PHOTO_FILE_NAMES = ['road.jpg', 'flooding.jpg', 'water.jpg'];

async function openReportWithFiles(page: Page, fileNames: string[]) {
  const report = await createReport(await createResident(), { fileNames });
  await openReport(page, report.id);
}

/** A page that renders continuously can miss a change of colour scheme. */
async function limitRecorderProgress(page: Page, durationMs: number) {
  await page.evaluate(timeoutMs => {
    const { setInterval } = window;
    window.setInterval = (callback, intervalMs) => {
      const timer = setInterval(callback, intervalMs);
      setTimeout(() => clearInterval(timer), timeoutMs);
      return timer;
    };
  }, durationMs);
}

test('picker: photos', async ({ page }) => {
  await openMediaStep(page, 'Photos');
  await captureScreen(page, 'picker-photos-empty');
  await pressButton(page, 'Take a photo');
  await pressButton(page, 'Take a photo');
  await expect(
    page.getByRole('button', { name: 'Remove photo 2' }),
  ).toBeEnabled();
  await captureScreen(page, 'picker-photos');
  await page.getByRole('radio', { name: 'Video' }).click();
  await captureScreen(page, 'picker-switch-kind');
  await pressButton(page, 'Keep');
  await suspendCompressor(page);
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'picker-photos-preparing');
});

test('picker: video', async ({ page }) => {
  await openMediaStep(page, 'Video');
  await captureScreen(page, 'picker-video-empty');
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From gallery');
  await captureScreen(page, 'picker-video-pending');
  await (
    await fileChooser
  ).setFiles({
    name: 'damaged.mp4',
    mimeType: 'video/mp4',
    buffer: Buffer.from('not a video'),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'picker-video-failed');
  await pressButton(page, 'Record a video');
  await expect(
    page.getByRole('button', { name: 'Remove video' }),
  ).toBeVisible();
  await captureScreen(page, 'picker-video');
  await pressButton(page, 'Remove video');
  await pressButton(page, 'Remove');
  await suspendCompressor(page);
  await pressButton(page, 'Record a video');
  await captureScreen(page, 'picker-video-compressing');
  await pressButton(page, 'Close');
  await captureScreen(page, 'picker-video-close');
});

test('picker: voice note', async ({ page }) => {
  await openMediaStep(page, 'Voice note');
  await captureScreen(page, 'picker-voice-ready');
  await limitRecorderProgress(page, 3500);
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await captureScreen(page, 'picker-voice-recording');
  await pressButton(page, 'Stop recording');
  await page.getByRole('slider').click();
  await captureScreen(page, 'picker-voice-recorded');
});

test('picker: refused permissions', async ({ page }) => {
  await openMediaStep(page, 'Photos', {
    cameraPermission: 'blocked',
    microphonePermission: 'denied',
  });
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'picker-camera-blocked');
  await page.getByRole('radio', { name: 'Voice note' }).click();
  await pressButton(page, 'Start recording');
  await captureScreen(page, 'picker-microphone-denied');
});

test('carousel: photos and viewer', async ({ page }) => {
  await openReportWithFiles(page, PHOTO_FILE_NAMES);
  await captureScreen(page, 'carousel-photos');
  await pressButton(page, 'View photo 1 of 3');
  await pressButton(page, 'Next photo');
  await captureScreen(page, 'viewer');
});

test('carousel: a video that is playing', async ({ page }) => {
  await openReportWithFiles(page, ['flooding.mp4']);
  await page.getByRole('button', { name: 'Play video' }).click();
  await expect(page.locator('video')).not.toHaveJSProperty('currentTime', 0);
  await page.locator('video').evaluate(video => (video.loop = true));
  await captureScreen(page, 'carousel-video-playing');
});

test('viewer on a failing network', async ({ page }) => {
  const failDownloads = await suspendRequests(page, `${getUrls().api}/media/*`);
  await openReportWithFiles(page, PHOTO_FILE_NAMES);
  await pressButton(page, 'View photo 1 of 3');
  await captureScreen(page, 'viewer-loading');
  failDownloads();
  await expect(page.getByText(/did not load$/).last()).toBeVisible();
  await captureScreen(page, 'viewer-failed');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'viewer-offline');
});

for (const { name, fileNames, playLabel } of [
  { name: 'photos', fileNames: PHOTO_FILE_NAMES },
  { name: 'video', fileNames: ['flooding.mp4'], playLabel: 'Play video' },
  {
    name: 'voice',
    fileNames: ['voice_note.m4a'],
    playLabel: 'Play voice note',
  },
]) {
  test(`carousel: ${name} on a failing network`, async ({ page }) => {
    const failDownloads = await suspendRequests(
      page,
      `${getUrls().api}/media/*`,
    );
    await openReportWithFiles(page, fileNames);
    if (playLabel) {
      await captureScreen(page, `carousel-${name}`);
      await page.getByRole('button', { name: playLabel }).click();
    }
    await captureScreen(page, `carousel-${name}-loading`);
    failDownloads();
    await expect(page.getByText(/did not load$/)).toBeVisible();
    await captureScreen(page, `carousel-${name}-failed`);
    await setAirplaneMode(page, true);
    await captureScreen(page, `carousel-${name}-offline`);
  });
}

test('photo field', async ({ page }) => {
  const account = await createResident();
  const report = await createReport(account);
  await openApp(page, { account });
  await openScreen(page, 'AddUpdate', { reportId: report.id });
  await captureScreen(page, 'photo-field-empty');
  await pressButton(page, 'Take a photo');
  await captureScreen(page, 'photo-field');
});
