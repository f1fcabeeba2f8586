import type { Page } from '@playwright/test';
import {
  callApi,
  captureScreen,
  createResident,
  expect,
  getUrls,
  openApp,
  openScreen,
  setAirplaneMode,
  signIn,
  test,
} from '../e2e/support';
import { captureScreenAtText } from './support';

async function openHomeArea(page: Page) {
  await openApp(page, { account: await signIn('ama@example.com') });
  await openScreen(page, 'MyArea');
}

async function overrideStatistics(page: Page, overrides: object) {
  await page.route(`${getUrls().api}/statistics**`, async route => {
    const statistics = await (await route.fetch()).json();
    await route.fulfill({ json: { ...statistics, ...overrides } });
  });
}

test('figures', async ({ page }) => {
  await openHomeArea(page);
  await expect(page.getByText('Week by week')).toBeVisible();
  await captureScreen(page, 'my-area');
  await captureScreen(page, 'my-area-ranking', page.getByText('Most reported'));

  await captureScreen(
    page,
    'my-area-open-data',
    page.getByText('These figures cover'),
  );

  await page.getByRole('button', { name: /^All categories/ }).click();
  await captureScreen(page, 'my-area-export-category');
});

test('long place name', async ({ page }) => {
  const account = await createResident();
  await callApi(account, 'PATCH', '/me', {
    homeArea: 'Airport Residential Area, Sekondi-Takoradi',
    homePoint: { lat: 5.57, lng: -0.23 },
  });
  await openApp(page, { account: await signIn(account.user.email) });
  await openScreen(page, 'MyArea');
  await expect(page.getByText('Week by week')).toBeVisible();
  await captureScreen(page, 'my-area-longest');
});

test('large figures over 7 days', async ({ page }) => {
  await overrideStatistics(page, { reportCount: 1284, resolvedCount: 470 });
  await openHomeArea(page);
  await page.getByRole('radio', { name: '7 days' }).click();
  await expect(page.getByText('Day by day')).toBeVisible();
  await captureScreen(page, 'my-area-large-figures');
});

test('over the export row limit', async ({ page }) => {
  await overrideStatistics(page, { exportRowLimit: 2 });
  await openHomeArea(page);
  await captureScreenAtText(page, 'A download holds', 'my-area-export-limit');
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

test('loading, then offline with nothing saved', async ({ page }) => {
  await page.route(`${getUrls().api}/statistics**`, () => {});
  await openHomeArea(page);
  await captureScreen(page, 'my-area-loading');
  await setAirplaneMode(page, true);
  await expect(page.getByText('This will load when')).toBeVisible();
  await captureScreen(page, 'my-area-offline-unsaved');
});

test('error', async ({ page }) => {
  await page.route(`${getUrls().api}/statistics**`, route => route.abort());
  await openHomeArea(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'my-area-error');
});
