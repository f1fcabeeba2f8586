import type { Page } from '@playwright/test';
import {
  captureScreen,
  createReport,
  createResident,
  expect,
  getUrls,
  openApp,
  pressButton,
  setAirplaneMode,
  showList,
  test,
} from '../e2e/support';
import {
  captureScreenAtText,
  EMPTY_PAGE,
  getFirstButton,
  LONGEST_TITLE,
  suspendRequests,
} from './support';

const TUMU = { lat: 10.8767, lng: -1.9833, accuracyM: 10 };
const WA = { lat: 10.0601, lng: -2.5099, accuracyM: 10 };
const BOLE = { lat: 9.0333, lng: -2.4833, accuracyM: 10 };

function getCard(page: Page) {
  return getFirstButton(page, /confirmations?$/);
}

/** Waits for the markers of the view that is centred on the device. */
async function openMapAtDevice(page: Page) {
  await Promise.all([
    page.waitForResponse(/reports\/map.*zoom=13/),
    openApp(page),
  ]);
}

test('map', async ({ page }) => {
  await openMapAtDevice(page);
  await getFirstButton(page, 'Water, Open').click();
  await expect(getCard(page)).toBeVisible();
  await captureScreen(page, 'explore-map');
});

test('map that does not refresh', async ({ page }) => {
  await openMapAtDevice(page);
  await page.route(/reports\/map/, route =>
    route.fulfill({ status: 400, json: { code: 'validation_failed' } }),
  );
  // Each resize for a capture requests the map again.
  await captureScreen(page, 'explore-map-error-pins');
  await page.route(/reports\/map/, () => {});
  await pressButton(page, 'Retry');
  await captureScreen(page, 'explore-map-retrying');
});

test('pin preview that does not load', async ({ page }) => {
  // The list is held too, because the preview falls back on its reports.
  const failRequests = await suspendRequests(
    page,
    /\/reports(\?|\/[\da-f-]{36}$)/,
  );
  await openMapAtDevice(page);
  await getFirstButton(page, 'Water, Open').click();
  await captureScreen(page, 'explore-pin-loading');
  failRequests();
  await expect(page.getByText('Could not load this')).toBeVisible();
  await captureScreen(page, 'explore-pin-error');
  await setAirplaneMode(page, true);
  await expect(page.getByText('This will load when')).toBeVisible();
  await captureScreen(page, 'explore-pin-offline');
});

test('pin preview of a deleted report', async ({ page }) => {
  await page.route(/\/reports\/[\da-f-]{36}$/, route =>
    route.fulfill({ status: 404, json: { code: 'not_found' } }),
  );
  await openMapAtDevice(page);
  await getFirstButton(page, 'Water, Open').click();
  await expect(page.getByText('no longer available')).toBeVisible();
  await captureScreen(page, 'explore-pin-unavailable');
});

test('opening a cluster', async ({ page }) => {
  // A capture can outlast the request's timeout.
  await page.addInitScript(() => {
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
  });
  await page.route(/\/reports\?sort=newest$/, route =>
    route.fulfill({ json: EMPTY_PAGE }),
  );
  await openMapAtDevice(page);
  const failRequests = await suspendRequests(page, /\/reports\?.*bbox=/);
  await getFirstButton(page, /^\d reports$/).dispatchEvent('click');
  await expect(page.getByText('Loading reports')).toBeVisible();
  await captureScreen(page, 'explore-cluster-loading');

  const failSheetRequests = await suspendRequests(page, /\/reports\?.*bbox=/);
  failRequests();
  await captureScreenAtText(
    page,
    'around here',
    'explore-cluster-sheet-loading',
  );

  failSheetRequests();
  await captureScreenAtText(page, 'Could not load', 'explore-cluster-error');

  await page.route(/\/reports\?.*bbox=/, route =>
    route.fulfill({ json: EMPTY_PAGE }),
  );
  await pressButton(page, 'Retry');
  await captureScreenAtText(
    page,
    'no longer available',
    'explore-cluster-empty',
  );
});

test('list, filters and sort', async ({ page }) => {
  await openApp(page);
  await showList(page);
  await expect(getCard(page)).toBeVisible();
  await captureScreen(page, 'explore-list');

  await getFirstButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Flooding' }).click();
  await page.getByRole('checkbox', { name: 'Drainage' }).click();
  await page.getByRole('radio', { name: '30 days' }).click();
  await captureScreen(page, 'explore-filters');
  await captureScreenAtText(page, 'Any time', 'explore-filters-period');

  await getFirstButton(page, 'Show reports').click();
  await getFirstButton(page, 'Sort').click();
  await captureScreen(page, 'explore-sort');
});

test('next page that does not load', async ({ page }) => {
  await openApp(page);
  await showList(page);
  await getCard(page).hover();
  const failRequests = await suspendRequests(page, /\/reports\?.*page=2/);
  const skeleton = page.getByLabel('Loading more');
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    expect(await skeleton.isVisible()).toBe(true);
  }).toPass();
  await captureScreen(page, 'explore-list-more-loading', skeleton);
  failRequests();
  await captureScreenAtText(
    page,
    'Could not load more',
    'explore-list-more-error',
  );
});

test('search', async ({ page }) => {
  await openApp(page);
  await page.getByRole('searchbox').fill('kaneshie');
  await expect(getCard(page)).toBeVisible();
  await captureScreen(page, 'explore-search');

  await page.getByRole('searchbox').fill('xylophone');
  await expect(page.getByText('No reports match')).toBeVisible();
  await captureScreen(page, 'explore-search-empty');
});

test('search loading and error', async ({ page }) => {
  await openApp(page);
  const failRequests = await suspendRequests(page, /xylophone/);
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'explore-search-loading');

  failRequests();
  await expect(getFirstButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'explore-search-error');
});

test('empty', async ({ page }) => {
  await openApp(page);
  await page.getByRole('searchbox').fill(`${TUMU.lat}, ${TUMU.lng}`);
  await getFirstButton(page, 'Tumu').click();
  await expect(page.getByText('No reports here yet')).toBeVisible();
  await captureScreen(page, 'explore-map-empty');

  await getFirstButton(page, 'Filters').click();
  await page.getByRole('checkbox', { name: 'Flooding' }).click();
  await getFirstButton(page, 'Show reports').click();
  await expect(page.getByText('Clear filters')).toBeVisible();
  await captureScreen(page, 'explore-map-empty-filtered');

  await showList(page);
  await captureScreen(page, 'explore-list-empty');
});

test('empty list without filters', async ({ page }) => {
  await page.route(/\/reports\?/, route => route.fulfill({ json: EMPTY_PAGE }));
  await openApp(page);
  await showList(page);
  await expect(page.getByText('Seen a choked gutter')).toBeVisible();
  await captureScreen(page, 'explore-list-empty-unfiltered');
});

test('loading, then offline with nothing saved', async ({ page }) => {
  await page.route(`${getUrls().api}/reports**`, () => {});
  await openApp(page);
  await captureScreen(page, 'explore-map-loading');

  await showList(page);
  await captureScreen(page, 'explore-list-loading');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'explore-list-offline-unsaved');

  await page.getByRole('radio', { name: 'Map' }).click();
  await expect(page.getByText('Reports will appear')).toBeVisible();
  await captureScreen(page, 'explore-map-offline-unsaved');
});

test('error', async ({ page }) => {
  // A 4xx is not retried, so the error returns at once after each resize.
  await page.route(`${getUrls().api}/reports**`, route =>
    route.fulfill({ status: 400, json: { code: 'internal_error' } }),
  );
  await openApp(page);
  await expect(getFirstButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'explore-map-error');

  await showList(page);
  await expect(getFirstButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'explore-list-error');
});

test('a listed report that does not load', async ({ page }) => {
  await openApp(page);
  await showList(page);
  await page.route(/\/reports\/[\da-f-]{36}$/, route => route.abort());
  await getCard(page).click();
  await expect(getFirstButton(page, 'Retry')).toBeVisible();
  await captureScreen(page, 'report-error-listed');
});

test('offline', async ({ page }) => {
  await openApp(page);
  await showList(page);
  await expect(getCard(page)).toBeVisible();
  await page.waitForLoadState('networkidle');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'explore-list-offline');

  await getCard(page).click();
  await expect(page.getByText('This will load when')).toBeVisible();
  await captureScreen(page, 'report-offline-listed');
  await getFirstButton(page, 'Back').click();

  await page.getByRole('radio', { name: 'Map' }).click();
  await captureScreen(page, 'explore-map-offline');

  await page.getByRole('searchbox').fill('gutter');
  await captureScreen(page, 'explore-search-offline');
});

test('without a map or a location', async ({ page }) => {
  await openApp(page, {
    device: { hasMap: false, locationPermission: 'blocked' },
  });
  await captureScreen(page, 'explore-no-map');
  await getFirstButton(page, 'Sort').click();
  await page.getByRole('radio', { name: 'Nearest' }).click();
  await expect(getFirstButton(page, 'Open Settings')).toBeVisible();
  await captureScreen(page, 'explore-location-blocked');
});

test('new reports, then several at one point', async ({ page }) => {
  await openApp(page, { device: { location: WA } });
  await showList(page);
  await expect(getCard(page)).toBeVisible();
  const author = await createResident();
  await createReport(author, { ...WA, fileNames: ['voice_note.m4a'] });
  await createReport(author, { ...WA, fileNames: ['flooding.mp4'] });
  await createReport(author, {
    ...WA,
    title: LONGEST_TITLE,
    category: 'waste_dumping',
  });
  await getFirstButton(page, 'New reports').waitFor();
  await captureScreen(page, 'explore-new-reports');

  await page.getByRole('radio', { name: 'Map' }).click();
  await getFirstButton(page, '3 reports').click();
  await expect(getCard(page)).toBeVisible();
  await captureScreen(page, 'explore-cluster');
});

test('several saved reports at one point, offline', async ({ page }) => {
  const author = await createResident();
  await createReport(author, BOLE);
  await createReport(author, BOLE);
  await page.route(`${getUrls().api}/reports/map**`, () => {});
  await openApp(page, { device: { location: BOLE } });
  await getFirstButton(page, '2 reports').waitFor();
  await setAirplaneMode(page, true);

  await getFirstButton(page, '2 reports').click();
  await expect(getCard(page)).toBeVisible();
  await captureScreen(page, 'explore-cluster-offline');
});
