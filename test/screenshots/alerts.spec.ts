import {
  type Account,
  callApi,
  captureScreen,
  createReport,
  createResident,
  createUpdate,
  executeSql,
  expect,
  getUrls,
  openApp,
  openReport,
  openScreen,
  pressButton,
  setAirplaneMode,
  test,
  waitForMessage,
} from '../e2e/support';
import {
  addReactions,
  createPothole,
  createVerifiedResident,
  extendTimeouts,
  LONGEST_NAME,
  LONGEST_TITLE,
} from './support';

const YENDI = { lat: 9.4427, lng: -0.0099 };
const SCREENS = [
  { screen: 'AlertSettings', name: 'alert-settings', path: '/me/alerts' },
  { screen: 'Notifications', name: 'notifications', path: '/me/notifications' },
];

async function postComment(reportId: string, displayName: string) {
  await createUpdate(await createResident({ displayName }), reportId, {
    text: 'The water is going down, but trotros still cannot pass.',
  });
}

async function waitForNotifications(account: Account, expectedCount: number) {
  await expect
    .poll(
      async () => (await callApi(account, 'GET', '/me/notifications')).items,
    )
    .toHaveLength(expectedCount);
}

for (const { screen, name, path } of SCREENS) {
  test(`${name}: loading and offline`, async ({ page }) => {
    await page.route(getUrls().api + path, () => {});
    await openApp(page, { account: await createResident() });
    await openScreen(page, screen);
    await captureScreen(page, `${name}-loading`);
    await setAirplaneMode(page, true);
    await captureScreen(page, `${name}-offline-unsaved`);
  });

  test(`${name}: error`, async ({ page }) => {
    await page.route(getUrls().api + path, route => route.abort());
    await openApp(page, { account: await createResident() });
    await openScreen(page, screen);
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}

test('alert-settings: set up, then offline', async ({ page }) => {
  const account = await createVerifiedResident({
    email: 'nana.akua.owusu-ansah.boatemaa@mail.example.com',
  });
  await callApi(account, 'PATCH', '/me/alerts', {
    whatsapp: true,
    nearbyRadiusKm: 5,
  });
  await openApp(page, { account });
  await openScreen(page, 'AlertSettings');
  await expect(page.getByRole('radio', { name: '5 km' })).toBeVisible();
  await captureScreen(page, 'alert-settings');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'alert-settings-offline');
});

test('alert-settings: no area, no channel, WhatsApp unavailable', async ({
  page,
}) => {
  const account = await createResident();
  await callApi(account, 'PATCH', '/me/alerts', {
    push: false,
    nearbyRadiusKm: 5,
  });
  const config = await callApi(null, 'GET', '/config');
  config.alertChannels.whatsapp = false;
  await page.route(`${getUrls().api}/config`, route =>
    route.fulfill({ json: config }),
  );
  await openApp(page, { account });
  await openScreen(page, 'AlertSettings');
  await expect(page.getByRole('radio', { name: '5 km' })).toBeVisible();
  await captureScreen(page, 'alert-settings-no-channel');
  await captureScreen(
    page,
    'alert-settings-no-area',
    page.getByRole('button', { name: 'Choose my area' }),
  );
});

test('notifications: bell and list, then offline', async ({ page }) => {
  // Without a home area, the author gets no alerts about other tests' reports.
  const { author, report } = await createPothole();
  await postComment(report.id, 'Efua Mensah');
  await waitForNotifications(author, 1);
  await executeSql(
    `UPDATE notifications SET is_read = true, created_at = now() - interval '2 days'
    WHERE user_id = '${author.user.id}'`,
  );
  await addReactions(report.id, ['kofi', 'efua', 'yaw', 'esi', 'naa']);
  await postComment(report.id, 'Kofi A.');
  await waitForNotifications(author, 3);

  await openApp(page, { account: author });
  const bell = page.getByRole('button', { name: 'Notifications, 2 unread' });
  await captureScreen(page, 'explore-unread-bell', bell);
  await bell.click();
  await expect(page.getByText('Earlier')).toBeVisible();
  await captureScreen(page, 'notifications');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'notifications-offline');
});

test('notifications: a nearby report, its progress and its resolution', async ({
  page,
}) => {
  const account = await createResident();
  await callApi(account, 'PATCH', '/me', {
    homeArea: 'Yendi',
    homePoint: YENDI,
  });
  await callApi(account, 'PATCH', '/me/alerts', { nearbyRadiusKm: 1 });
  const { author, report } = await createPothole({ ...YENDI, lat: 9.445 });
  await callApi(account, 'POST', `/reports/${report.id}/follow`);
  await createUpdate(author, report.id, {
    kind: 'progress',
    text: 'Gravel has arrived.',
  });
  await callApi(author, 'POST', `/reports/${report.id}/resolve`, {});
  await waitForNotifications(account, 3);
  await openApp(page, { account });
  await openScreen(page, 'Notifications');
  await expect(page.getByText('Today')).toBeVisible();
  await captureScreen(page, 'notifications-resolved');
});

test('notifications: empty, then a banner with the longest text', async ({
  page,
}) => {
  const account = await createResident();
  const report = await createReport(account, {
    title: LONGEST_TITLE,
    fileNames: ['voice_note.m4a'],
  });
  await openApp(page, { account });
  await openScreen(page, 'Notifications');
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await captureScreen(page, 'notifications-empty');
  await extendTimeouts(page);
  await postComment(report.id, LONGEST_NAME);
  await expect(page.getByRole('button', { name: /^New alert/ })).toBeVisible();
  await captureScreen(page, 'notifications-banner');
});

test('offer after a first follow', async ({ page }) => {
  const report = await createReport(await createResident());
  await openReport(page, report.id, { account: await createResident() });
  await page.getByRole('button', { name: /^Follow/ }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'alert-offer');
});

test('alert email and unsubscribe page', async ({ page }) => {
  const account = await createVerifiedResident();
  await callApi(account, 'PATCH', '/me/alerts', { email: true });
  await postComment((await createReport(account)).id, 'Kofi A.');
  await page.setContent((await waitForMessage(account.user.email)).html);
  await captureScreen(page, 'alert-email');
  await page.getByRole('link', { name: /^Unsubscribe/ }).click();
  await expect(page.getByText('Stop email alerts?')).toBeVisible();
  await captureScreen(page, 'unsubscribe');
  await pressButton(page, 'Unsubscribe');
  await expect(page.getByText('Email alerts are off')).toBeVisible();
  await captureScreen(page, 'unsubscribed');
});

test('invalid unsubscribe link', async ({ page }) => {
  await page.goto(`${getUrls().api}/unsubscribe?token=invalid`);
  await captureScreen(page, 'unsubscribe-invalid');
});
