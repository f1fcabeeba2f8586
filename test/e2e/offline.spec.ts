import {
  callApi,
  createReport,
  createResident,
  draftReport,
  expect,
  getUrls,
  openApp,
  pressButton,
  restartApp,
  setAirplaneMode,
  showList,
  test,
} from './support';

const OFFLINE_BANNER = 'Offline, showing saved results';

function waitForSavedCache(page, text: string) {
  return page.waitForFunction(
    savedText => localStorage.getItem('dawuro.queryCache')?.includes(savedText),
    text,
  );
}

test('acceptance check 6: a report submitted offline posts on reconnecting', async ({
  page,
}) => {
  const account = await createResident();
  await openApp(page, { account });
  await setAirplaneMode(page, true);
  await restartApp(page);
  await draftReport(page, 'Road flood');

  await pressButton(page, 'Submit');
  await expect(page.getByRole('heading', { name: 'My Reports' })).toBeVisible();
  await expect(page.getByText('Waiting to upload')).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(page.getByText('Your report is posted.')).toBeVisible();
  await expect(page.getByRole('button', { name: /Road flood/ })).toBeVisible();
});

test('a lost response and two restarts leave one report and one alert', async ({
  page,
}) => {
  const neighbour = await createResident();
  await callApi(neighbour, 'PATCH', '/me', {
    homeArea: 'Kaneshie, Accra',
    homePoint: { lat: 5.57, lng: -0.235 },
  });
  await callApi(neighbour, 'PATCH', '/me/alerts', { nearbyRadiusKm: 5 });
  await openApp(page, { account: await createResident() });
  await draftReport(page, 'Road flood');
  const reportsUrl = `${getUrls().api}/reports`;
  await page.route(reportsUrl, async route => {
    await route.fetch();
    await route.abort();
  });

  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url() === reportsUrl),
    pressButton(page, 'Submit'),
  ]);
  await Promise.all([
    page.waitForEvent('requestfailed', request => request.url() === reportsUrl),
    restartApp(page),
  ]);
  await page.unroute(reportsUrl);
  await restartApp(page);

  await expect(page.getByText('Your report is posted.')).toBeVisible();
  expect((await callApi(null, 'GET', '/reports')).items).toHaveLength(1);
  await expect
    .poll(
      async () => (await callApi(neighbour, 'GET', '/me/notifications')).items,
    )
    .toHaveLength(1);
});

test('a cold start offline shows the last list and an opened report', async ({
  page,
}) => {
  const description = 'The water is knee deep.';
  await createReport(await createResident(), { description });
  const reportCard = page.getByRole('button', { name: /Market road/ });
  await openApp(page);
  await showList(page);
  await reportCard.click();
  await waitForSavedCache(page, description);

  await setAirplaneMode(page, true);
  await restartApp(page);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await reportCard.click();
  await expect(page.getByText(description)).toBeVisible();
});

test('a network error leaves the map on its saved pins, with Retry', async ({
  page,
}) => {
  await createReport(await createResident());
  await openApp(page, { device: { locationPermission: 'denied' } });
  await waitForSavedCache(page, 'Market road');
  const mapUrls = new Set<string>();
  page.on(
    'request',
    request =>
      request.url().includes('/reports/map') && mapUrls.add(request.url()),
  );

  await page.route(`${getUrls().api}/**`, route => route.abort());
  await restartApp(page);

  await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Flooding, Open' }),
  ).toBeVisible();
  await Promise.all([
    page.waitForRequest(/\/reports\/map/),
    pressButton(page, 'Retry'),
  ]);
  expect(mapUrls.size, 'the banner must not resize the map').toBe(1);
});
