import {
  callApi,
  createReport,
  createResident,
  createUpdate,
  expect,
  openApp,
  openReport,
  pressButton,
  test,
} from './support';

test('a comment posted during a connection gap appears after reconnecting', async ({
  page,
}) => {
  const author = await createResident();
  const report = await createReport(author);
  let isSocketReachable = false;
  await page.routeWebSocket(/realtime/, socket =>
    isSocketReachable ? socket.connectToServer() : socket.close(),
  );
  await openReport(page, report.id, { device: { hasMap: false } });

  await createUpdate(author, report.id, { text: 'The water is going down.' });
  isSocketReachable = true;

  await expect(page.getByText('The water is going down.')).toBeVisible();
});

test('a report that is deleted while open leaves the list', async ({
  page,
}) => {
  const author = await createResident();
  const report = await createReport(author);
  await openApp(page, { device: { hasMap: false } });
  await page.getByRole('button', { name: report.title }).click();
  await expect(page.getByText('reported this')).toBeVisible();

  await callApi(author, 'DELETE', `/reports/${report.id}`);
  await pressButton(page, 'See other reports');

  await expect(page.getByText('No reports here yet')).toBeVisible();
});
