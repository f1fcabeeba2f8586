import {
  captureScreen,
  completeDetailsStep,
  completeLocationStep,
  completeMediaStep,
  createReport,
  createResident,
  draftReport,
  expect,
  getUrls,
  openApp,
  openScreen,
  pressButton,
  restartApp,
  searchPlace,
  setAirplaneMode,
  setDevice,
  signIn,
  test,
} from '../e2e/support';
import { rejectStorageWrites, suspendUser } from './support';

const TAMALE_FIX = { lat: 9.43, lng: -0.86, accuracyM: 12 };

test('onboarding', async ({ page }) => {
  await openApp(page, { isFirstLaunch: true });
  await captureScreen(page, 'onboarding-1');
  await pressButton(page, 'Next');
  await expect(page.getByLabel('Card 2 of 3')).toBeVisible();
  await captureScreen(page, 'onboarding-2');
  await pressButton(page, 'Next');
  await expect(page.getByLabel('Card 3 of 3')).toBeVisible();
  await captureScreen(page, 'onboarding-3');
});

test('unreadable drafts at launch', async ({ page }) => {
  await openApp(page);
  await page.evaluate(() => localStorage.setItem('dawuro.drafts', '{'));
  await restartApp(page);
  await expect(page.getByText('Dawuro could not start')).toBeVisible();
  await captureScreen(page, 'startup-error');
});

test('draft that cannot be saved', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await completeMediaStep(page);
  await rejectStorageWrites(page, 'dawuro.drafts');
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Not saved', { exact: true })).toBeVisible();
  await captureScreen(page, 'draft-not-saved');
});

test('without a session', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'NewReport');
  await captureScreen(page, 'new-report-signed-out');
});

test('suspended', async ({ page }) => {
  const account = await createResident();
  const report = await createReport(account);
  await suspendUser(account.user.id);
  await openApp(page, { account });
  await openScreen(page, 'NewReport');
  await expect(
    page.getByRole('heading', { name: 'You cannot post' }),
  ).toBeVisible();
  await captureScreen(page, 'new-report-suspended');
  await openScreen(page, 'AddUpdate', { reportId: report.id });
  await captureScreen(page, 'add-update-suspended');
  await openScreen(page, 'EditReport', { reportId: report.id });
  await captureScreen(page, 'edit-report-suspended');
  await openScreen(page, 'ResolveReport', { reportId: report.id });
  await captureScreen(page, 'resolve-suspended');
  await openScreen(page, 'Flag', { reportId: report.id });
  await captureScreen(page, 'flag-suspended');
});

test('place search, initial and loading', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await completeMediaStep(page);
  await pressButton(page, 'Search a town or neighbourhood');
  await expect(page.getByText('Type a name such as')).toBeVisible();
  await captureScreen(page, 'place-search-initial');

  await page.route(`${getUrls().api}/places/**`, () => {});
  await page.getByRole('searchbox').fill('Tema');
  await captureScreen(page, 'place-search-loading');
});

test('place search: no result, error and offline', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await completeMediaStep(page);
  await searchPlace(page, 'qqqq');
  await expect(page.getByText('No place found')).toBeVisible();
  await captureScreen(page, 'place-search-empty');

  await page.route(`${getUrls().api}/places/**`, route => route.abort());
  await page.getByRole('searchbox').fill('Tema');
  await expect(page.getByText('Could not search')).toBeVisible();
  await captureScreen(page, 'place-search-error');

  await setAirplaneMode(page, true);
  await page.getByRole('searchbox').fill('Ho');
  await expect(page.getByText('Search needs a connection')).toBeVisible();
  await captureScreen(page, 'place-search-offline');
});

test('location step', async ({ page }) => {
  await openApp(page, {
    account: await createResident(),
    device: { locationPermission: 'blocked' },
  });
  await completeMediaStep(page);
  await captureScreen(page, 'location-empty');
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'location-blocked');

  await setDevice(page, {
    locationPermission: 'granted',
    location: { lat: 5.566, lng: -0.235, accuracyM: 140 },
  });
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Kaneshie, Accra')).toBeVisible();
  await captureScreen(page, 'location-weak-gps');

  await searchPlace(page, 'ka');
  await expect(page.getByRole('button', { name: /Kasoa/ })).toBeVisible();
  await captureScreen(page, 'place-search');

  await page.getByRole('searchbox').fill('51.5, 0');
  await page.getByRole('button', { name: /Outside Ghana/ }).click();
  await captureScreen(page, 'location-outside-ghana');
});

test('location step without a GPS fix', async ({ page }) => {
  await openApp(page, {
    account: await createResident(),
    device: { location: 'unavailable' },
  });
  await completeMediaStep(page);
  await pressButton(page, 'Use my location');
  await expect(page.getByText('could not find you')).toBeVisible();
  await captureScreen(page, 'location-unavailable');

  await setDevice(page, { location: 'searching' });
  await pressButton(page, 'Use my location');
  await expect(page.getByText('Finding you')).toBeVisible();
  await captureScreen(page, 'location-searching');
});

test('place search offline, with a home area', async ({ page }) => {
  await openApp(page, { account: await signIn('ama@example.com') });
  await setAirplaneMode(page, true);
  await completeMediaStep(page);
  await searchPlace(page, 'Ho');
  await expect(page.getByText(/needs a connection/)).toBeVisible();
  await captureScreen(page, 'place-search-offline-saved');
});

test('location step offline, without a map', async ({ page }) => {
  await openApp(page, {
    account: await createResident(),
    device: { hasMap: false },
  });
  await setAirplaneMode(page, true);
  await completeMediaStep(page);
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'location-no-map');
  await setDevice(page, { locationPermission: 'blocked' });
  await pressButton(page, 'Use my location');
  await captureScreen(page, 'location-no-map-blocked');
});

test('details and review steps', async ({ page }) => {
  await createReport(await createResident(), { ...TAMALE_FIX, lat: 9.4305 });
  await openApp(page, {
    account: await createResident(),
    device: { location: TAMALE_FIX },
  });
  await completeMediaStep(page);
  await completeLocationStep(page);
  await pressButton(page, 'Review');
  await captureScreen(page, 'details-errors');

  await completeDetailsStep(page, 'Market road under water');
  await captureScreen(page, 'review');
  await pressButton(page, 'Edit details');
  await captureScreen(page, 'details');

  await pressButton(page, 'Review');
  await pressButton(page, 'Submit');
  await expect(page.getByText('Follow this instead?')).toBeVisible();
  await captureScreen(page, 'duplicate-hint');
});

test("duplicate hint for the user's own report", async ({ page }) => {
  const account = await createResident();
  const location = { ...TAMALE_FIX, lat: 9.46 };
  await createReport(account, location);
  await openApp(page, { account, device: { location } });
  await draftReport(page, 'Market road under water');
  await pressButton(page, 'Submit');
  await expect(page.getByText('You already reported this')).toBeVisible();
  await captureScreen(page, 'duplicate-hint-own');
});

test('sending', async ({ page }) => {
  await openApp(page, {
    account: await createResident(),
    device: { location: { ...TAMALE_FIX, lat: 9.5 } },
  });
  await draftReport(page, 'Market road under water');
  await page.route(`${getUrls().api}/media`, () => {});
  await pressButton(page, 'Submit');
  await expect(page.getByText('Sending your report')).toBeVisible();
  await captureScreen(page, 'sending');
});
