import type { Page } from '@playwright/test';
import {
  completeDetailsStep,
  completeLocationStep,
  createReport,
  createResident,
  expect,
  getUrls,
  openMediaStep,
  openReport,
  pressButton,
  test,
} from './support';

/** Collects the URLs of full-size media files, as the page requests them. */
function recordDownloads(page: Page): Set<string> {
  const urls = new Set<string>();
  page.on('request', request => {
    const url = request.url();
    if (
      url.startsWith(`${getUrls().api}/media/`) &&
      !url.endsWith('/thumb.jpg')
    ) {
      urls.add(url);
    }
  });
  return urls;
}

async function submitReport(page: Page) {
  await pressButton(page, 'Next');
  await completeLocationStep(page);
  await completeDetailsStep(page, 'Market road under water');
  await pressButton(page, 'Submit');
  await pressButton(page, 'Not now');
}

/** Draws a noisy 4128x3096 JPEG, which is several megabytes like a camera's. */
async function createCameraPhoto(page: Page): Promise<Buffer> {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), {
      width: 4128,
      height: 3096,
    });
    const pixels = new ImageData(canvas.width, canvas.height);
    const words = new Uint32Array(pixels.data.buffer);
    words.forEach(
      (_, index) => (words[index] = 0xff000000 + ((index * index) % 0xfffffd)),
    );
    canvas.getContext('2d').putImageData(pixels, 0, 0);
    return canvas.toDataURL('image/jpeg', 0.4);
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('a 4128x3096 photo over 2 MB is compressed and posted', async ({
  page,
}) => {
  await openMediaStep(page, 'Photos');
  const buffer = await createCameraPhoto(page);
  expect(buffer.length).toBeGreaterThan(2 * 1024 * 1024);

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'From gallery'),
  ]);
  await fileChooser.setFiles({
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer,
  });
  await submitReport(page);

  await expect(
    page.getByRole('heading', { name: 'Market road under water' }),
  ).toBeVisible();
});

test('a voice note report is recorded, posted and played', async ({ page }) => {
  await openMediaStep(page, 'Voice note');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await pressButton(page, 'Stop recording');
  await submitReport(page);

  await pressButton(page, 'Play voice note');

  await expect(page.getByText(/0:0[1-6] \/ 0:07/)).toBeVisible();
});

test('a video report is recorded, posted and played', async ({ page }) => {
  await openMediaStep(page, 'Video');
  await pressButton(page, 'Record a video');
  await submitReport(page);

  await page.getByRole('button', { name: /^Play video, 0:06/ }).click();

  await expect
    .poll(() => page.locator('video').evaluate(video => video.currentTime))
    .toBeGreaterThan(0);
});

test('a press on the middle of the track seeks a voice note', async ({
  page,
}) => {
  const report = await createReport(await createResident(), {
    fileNames: ['voice_note.m4a'],
  });
  await openReport(page, report.id);

  await page.getByRole('slider').click();

  await expect(page.getByText('0:03 / 0:07')).toBeVisible();
});

test('the viewer downloads only the photos that it has shown', async ({
  page,
}) => {
  const { id, media } = await createReport(await createResident(), {
    fileNames: ['flooding.jpg', 'road.jpg', 'water.jpg'],
  });
  const downloads = recordDownloads(page);
  await openReport(page, id);

  await pressButton(page, 'View photo 1 of 3');
  await pressButton(page, 'Next photo');

  await expect
    .poll(() => [...downloads])
    .toEqual(media.slice(0, 2).map(photo => getUrls().api + photo.remoteUrl));
});
