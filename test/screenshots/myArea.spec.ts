import type { Page } from '@playwright/test';
import {
  captureScreen,
  expect,
  getUrls,
  openApp,
  openScreen,
  setAirplaneMode,
  signIn,
  test,
} from '../e2e/support';

async function openHomeArea(page: Page) {
  await openApp(page, { account: await signIn('ama@example.com') });
  await openScreen(page, 'MyArea');
}

test('figures', async ({ page }) => {
  await openHomeArea(page);
  await expect(page.getByText('Week by week')).toBeVisible();
  await captureScreen(page, 'my-area');

  await captureScreen(
    page,
    'my-area-open-data',
    page.getByText('These figures cover'),
  );

  await page.getByRole('button', { name: /^All categories/ }).click();
  await captureScreen(page, 'my-area-export-category');
});

test('offline', async ({ page }) => {
  await openHomeArea(page);
  await page.getByRole('radio', { name: '30 days' }).click();
  await expect(page.getByText('Day by day')).toBeVisible();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'my-area-offline');
});

test('guest without a position, then an empty area', async ({ page }) => {
  await openApp(page, { device: { locationPermission: 'denied' } });
  await openScreen(page, 'MyArea');
  await captureScreen(page, 'my-area-guest');

  await page.getByRole('button', { name: 'Choose a place' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Tumu');
  await page.getByRole('button', { name: /^Tumu,/ }).click();
  await expect(page.getByText('Nothing reported here')).toBeVisible();
  await captureScreen(page, 'my-area-empty');

  await page.getByRole('button', { name: 'Within 5 km' }).click();
  await captureScreen(page, 'my-area-radius');
});

test('loading', async ({ page }) => {
  await page.route(`${getUrls().api}/statistics**`, () => {});
  await openHomeArea(page);
  await captureScreen(page, 'my-area-loading');
});

test('error', async ({ page }) => {
  await page.route(`${getUrls().api}/statistics**`, route => route.abort());
  await openHomeArea(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'my-area-error');
});
