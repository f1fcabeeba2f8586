import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import {
  createReport,
  createResident,
  executeSql,
  expect,
  openApp,
  test,
} from './support';

async function downloadFile(page: Page, linkName: string) {
  const downloadEvent = page.waitForEvent('download');
  await page.getByRole('link', { name: linkName }).click();
  return readFile(await (await downloadEvent).path(), 'utf8');
}

test.beforeEach(async ({ page }) => {
  const author = await createResident();
  const { id } = await createReport(author, { title: 'Cleared gutter' });
  await createReport(author, { title: '=1+1 potholes', category: 'road' });
  await createReport(author, { title: 'Far away', lat: 6.6885, lng: -1.6244 });
  await executeSql(`
    UPDATE reports
    SET status = 'resolved', resolved_at = now(), created_at = now() - interval '9 days'
    WHERE id = '${id}'`);

  await openApp(page);
  await page.getByRole('button', { name: 'Area figures' }).click();
  await page.getByRole('button', { name: 'Change place' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('kaneshie');
  await page.getByRole('button', { name: /^Kaneshie, Accra/ }).click();
});

test('a guest sees the figures of a chosen place', async ({ page }) => {
  for (const name of ['2 reported', '1 resolved', '9 days to resolve']) {
    await expect(page.getByRole('group', { name, exact: true })).toBeVisible();
  }
});

test('the CSV holds the counted reports, with titles as text', async ({
  page,
}) => {
  const lines = (await downloadFile(page, 'Download CSV')).trim().split('\r\n');

  expect(lines.map(line => line.split(',')[3])).toEqual([
    'title',
    "'=1+1 potholes",
    'Cleared gutter',
  ]);
});

test('the GeoJSON holds the counted reports', async ({ page }) => {
  const { features } = JSON.parse(await downloadFile(page, 'Download GeoJSON'));

  expect(features).toMatchObject([
    { properties: { title: '=1+1 potholes' } },
    { properties: { title: 'Cleared gutter' } },
  ]);
});

test('a download holds only the chosen category', async ({ page }) => {
  await page.getByRole('button', { name: /^All categories/ }).click();
  await page.getByRole('radio', { name: 'Road, 1 report' }).click();

  const { features } = JSON.parse(await downloadFile(page, 'Download GeoJSON'));

  expect(features).toMatchObject([{ properties: { category: 'road' } }]);
});
