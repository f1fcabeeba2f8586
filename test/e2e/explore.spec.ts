import type { Page, Request } from '@playwright/test';
import {
  createReport,
  createResident,
  expect,
  getUrls,
  openApp,
  showList,
  test,
} from './support';

const KUMASI = { lat: 6.6885, lng: -1.6244 };

function getCards(page: Page) {
  return page.getByRole('button', { name: /confirmations?$/ });
}

async function panMap(page: Page) {
  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(250, 500, { steps: 10 });
  await page.mouse.up();
}

test('a map pan makes one request and cancels the last', async ({ page }) => {
  await openApp(page, { device: { locationPermission: 'denied' } });
  await expect(page.getByText('No reports here yet')).toBeVisible();
  const requests: Request[] = [];
  await page.route(`${getUrls().api}/reports/map**`, route => {
    requests.push(route.request());
    // The first request stays unanswered, as on a slow network.
    return requests.length > 1 ? route.continue() : undefined;
  });

  await panMap(page);
  await expect.poll(() => requests.length).toBe(1);
  await panMap(page);

  await expect(page.getByText('No reports here yet')).toBeVisible();
  expect(requests.map(request => request.failure()?.errorText)).toEqual([
    'net::ERR_ABORTED',
    undefined,
  ]);
});

test('each of three reports at one point opens from the map', async ({
  page,
}) => {
  const author = await createResident();
  const reports = await Promise.all(
    ['First flood', 'Second flood', 'Third flood'].map(title =>
      createReport(author, { title }),
    ),
  );
  await openApp(page);

  await page.getByRole('button', { name: '3 reports' }).click();

  for (const { title, reportNumber } of reports) {
    await page.getByRole('button', { name: title }).click();
    await expect(
      page.getByRole('heading', { name: `Report ${reportNumber}` }),
    ).toBeVisible();
    await page.getByRole('button', { name: 'Back' }).click();
  }
});

test('one press separates two reports that are 100 m apart', async ({
  page,
}) => {
  const author = await createResident();
  await createReport(author, { lat: 5.5717, lng: -0.2369, category: 'road' });
  await createReport(author, { lat: 5.5717, lng: -0.236, category: 'road' });
  await openApp(page);

  await page.getByRole('button', { name: '2 reports' }).click();

  await expect(page.getByRole('button', { name: 'Road, Open' })).toHaveCount(2);
});

test('a new report is listed only after New reports is pressed', async ({
  page,
}) => {
  const author = await createResident();
  await createReport(author, { title: 'Older flood' });
  await openApp(page);
  await showList(page);
  await expect(getCards(page)).toHaveCount(1);

  await createReport(author, { title: 'Newer flood' });
  const pill = page.getByRole('button', { name: 'New reports' });
  await expect(pill).toBeVisible();
  await expect(getCards(page)).toHaveCount(1);
  await pill.click();

  await expect(page.getByText('Newer flood')).toBeInViewport();
});

test('search ignores case and Ghanaian letters', async ({ page }) => {
  const author = await createResident();
  await createReport(author);
  await createReport(author, { title: 'Ɔdɔ Street flood' });
  await openApp(page);

  await page.getByRole('searchbox').fill('odo');

  await expect(getCards(page)).toHaveText([/Ɔdɔ Street flood/]);
});

test('search finds a report by its number', async ({ page }) => {
  const author = await createResident();
  await createReport(author);
  const { reportNumber } = await createReport(author, { title: 'Burst pipe' });
  await openApp(page);

  await page.getByRole('searchbox').fill(`Report ${reportNumber}`);

  await expect(getCards(page)).toHaveText([/Burst pipe/]);
});

test('a searched place moves the map and the list there', async ({ page }) => {
  const author = await createResident();
  await createReport(author);
  await createReport(author, {
    ...KUMASI,
    category: 'road',
    title: 'Pothole at Adum',
  });
  await openApp(page);

  await page.getByRole('searchbox').fill('kumasi');
  await page.getByRole('button', { name: /^Kumasi, Ashanti/ }).click();

  await expect(
    page.getByRole('button', { name: 'Road, Open' }),
  ).toBeInViewport();
  await showList(page);
  await expect(getCards(page)).toHaveText([/Pothole at Adum/]);
});
