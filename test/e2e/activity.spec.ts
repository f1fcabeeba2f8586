import type { Page } from '@playwright/test';
import {
  callApi,
  confirmDialog,
  createReport,
  createResident,
  createUpdate,
  expect,
  getDevice,
  getUrls,
  openApp,
  openReport,
  pressButton,
  setAirplaneMode,
  showList,
  test,
} from './support';
import { submitEmailSignIn } from './support/accountSteps';

async function postComment(page: Page, text: string) {
  await pressButton(page, 'Add a comment');
  await page.getByLabel('Your comment').fill(text);
  await pressButton(page, 'Post');
}

test('acceptance check 7: five confirmations acknowledge a report, and a repeat is refused', async ({
  page,
}) => {
  const [author, fifthNeighbour, ...earlierNeighbours] = await Promise.all(
    Array.from({ length: 6 }, () => createResident()),
  );
  const report = await createReport(author);
  const confirmRoute = `/reports/${report.id}/confirm`;
  for (const neighbour of earlierNeighbours) {
    await callApi(neighbour, 'POST', confirmRoute);
  }
  await openReport(page, report.id, { account: fifthNeighbour });
  await expect(page.getByText('1 more and it is acknowledged')).toBeVisible();

  await pressButton(page, 'Still an issue');

  await expect(page.getByText('5+ neighbours confirmed')).toBeVisible();
  await expect(
    callApi(earlierNeighbours[0], 'POST', confirmRoute),
  ).rejects.toThrow(/409.*already_confirmed/);
  expect(await callApi(null, 'GET', `/reports/${report.id}`)).toMatchObject({
    status: 'acknowledged_by_community',
    confirmCount: 5,
  });
});

test('acceptance check 10: a deleted report leaves Explore, and its media no longer loads', async ({
  page,
}) => {
  const author = await createResident();
  const report = await createReport(author);
  const [{ remoteUrl, thumbUrl }] = report.media;
  const fetchMediaStatuses = () =>
    Promise.all(
      [remoteUrl, thumbUrl].map(
        async url => (await fetch(getUrls().api + url)).status,
      ),
    );
  expect(await fetchMediaStatuses()).toEqual([200, 200]);
  await openApp(page, { account: author });
  await showList(page);
  await page.getByText(report.title).click();

  await pressButton(page, 'More options');
  await pressButton(page, 'Delete');
  await confirmDialog(page, 'Delete');

  await expect(
    page.getByRole('heading', { name: 'No reports here yet' }),
  ).toBeVisible();
  expect(await fetchMediaStatuses()).toEqual([404, 404]);
});

test('a second browser sees a new comment without reloading', async ({
  page,
  secondPage,
}) => {
  const author = await createResident();
  const report = await createReport(author);
  await openReport(secondPage, report.id);
  await openReport(page, report.id, { account: author });

  await postComment(page, 'The water is going down.');

  await expect(secondPage.getByText('The water is going down.')).toBeVisible();
});

test('a guest who confirms signs in, and the confirmation is then sent', async ({
  page,
}) => {
  const [author, { user }] = await Promise.all([
    createResident(),
    createResident(),
  ]);
  const report = await createReport(author);
  await openReport(page, report.id);

  await pressButton(page, 'Still an issue');
  await submitEmailSignIn(page, user.email);

  await expect(page.getByText('You confirmed this')).toBeVisible();
  await expect
    .poll(() => callApi(null, 'GET', `/reports/${report.id}`))
    .toMatchObject({ confirmCount: 1 });
});

test('a comment written offline is shown as waiting, and posts on reconnecting', async ({
  page,
}) => {
  const author = await createResident();
  const report = await createReport(author);
  await openReport(page, report.id, { account: author });
  await setAirplaneMode(page, true);

  await postComment(page, 'Still flooded.');
  await expect(page.getByText('Waiting to upload')).toBeInViewport();
  await setAirplaneMode(page, false);

  await expect
    .poll(() => callApi(null, 'GET', `/reports/${report.id}/updates`))
    .toMatchObject({ items: [{ text: 'Still flooded.' }] });
});

test('a long timeline scrolls to a queued comment', async ({ page }) => {
  const author = await createResident();
  const report = await createReport(author);
  for (let index = 0; index < 20; index++) {
    await createUpdate(author, report.id, { text: 'Still there. '.repeat(30) });
  }
  await page.setViewportSize({ width: 320, height: 568 });
  await openReport(page, report.id, { account: author });
  await expect(page.getByText('Still there.').first()).toBeVisible();
  await setAirplaneMode(page, true);

  await postComment(page, 'Still flooded.');

  await expect(page.getByText('Waiting to upload')).toBeInViewport();
});

test('the shared link of a report resolved with a photo shows Before and After', async ({
  page,
}) => {
  const author = await createResident();
  const report = await createReport(author);
  await openReport(page, report.id, { account: author });
  await pressButton(page, 'Mark resolved');
  await pressButton(page, 'Take a photo');
  await expect(
    page.getByRole('button', { name: 'Remove photo' }),
  ).toBeVisible();
  await pressButton(page, 'Mark resolved');
  await expect(page.getByRole('button', { name: 'After photo' })).toBeVisible();

  await pressButton(page, 'Share');
  const { sharedText } = await getDevice(page);
  await page.goto(sharedText.split(' ').at(-1));

  await expect(page.getByRole('link', { name: 'Before' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'After' })).toBeVisible();
});

test('Edit report takes no input while it saves', async ({ page }) => {
  const author = await createResident();
  const report = await createReport(author);
  await openReport(page, report.id, { account: author });
  await pressButton(page, 'Edit');
  const titleField = page.getByLabel('Title');
  await titleField.fill('Two potholes');
  await page.route(`${getUrls().api}/reports/${report.id}`, () => {});
  await Promise.all([
    page.waitForRequest(request => request.method() === 'PATCH'),
    pressButton(page, 'Save changes'),
  ]);

  await expect(titleField).toHaveCSS('pointer-events', 'none');
  await expect(titleField).not.toBeFocused();
});
