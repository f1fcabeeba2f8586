import type { Page } from '@playwright/test';
import {
  callApi,
  captureScreen,
  createReport,
  createResident,
  createUpdate,
  expect,
  getUrls,
  openApp,
  openScreen,
  setAirplaneMode,
  signIn,
  test,
  uploadMedia,
} from '../e2e/support';
import { createDeferred } from '../support/deferred';
import {
  EMPTY_PAGE,
  getFirstButton,
  hideReport,
  LONGEST_NAME,
  LONGEST_TITLE,
  suspendRequests,
} from './support';

const LISTS = [
  { screen: 'Moderation', path: '/moderation/flags', name: 'queue' },
  {
    screen: 'Suspensions',
    path: '/moderation/suspensions',
    name: 'suspensions',
  },
  { screen: 'ActionLog', path: '/moderation/actions', name: 'action-log' },
  { screen: 'BlockedPeople', path: '/me/blocks', name: 'blocked' },
];

async function openScreenAsModerator(
  page: Page,
  screen: string,
  params?: object,
) {
  await openApp(page, { account: await signIn('moderator@example.com') });
  await openScreen(page, screen, params);
}

async function captureScreenWhenVisible(
  page: Page,
  text: string,
  name: string,
) {
  await expect(page.getByText(text).last()).toBeVisible();
  await captureScreen(page, name);
}

async function findReportId(searchText: string): Promise<string> {
  const { items } = await callApi(null, 'GET', `/reports?q=${searchText}`);
  return items[0].id;
}

test('queue', async ({ page }) => {
  await openScreenAsModerator(page, 'Moderation');
  await captureScreenWhenVisible(
    page,
    'False information · 3',
    'queue-waiting',
  );
  await getFirstButton(page, 'Preview').click();
  await captureScreen(page, 'queue-preview');
  await getFirstButton(page, 'Hide').click();
  await captureScreen(page, 'queue-hide');
  await getFirstButton(page, 'Cancel').click();
  await page.getByRole('radio', { name: 'Handled' }).click();
  await captureScreenWhenVisible(page, 'Hidden by Nana Adjei', 'queue-handled');
});

test('handled queue, empty and without a match', async ({ page }) => {
  await page.route(`${getUrls().api}/moderation/flags*`, route =>
    route.fulfill({ json: EMPTY_PAGE }),
  );
  await openScreenAsModerator(page, 'Moderation');
  await page.getByRole('radio', { name: 'Handled' }).click();
  await captureScreenWhenVisible(
    page,
    'Nothing handled yet',
    'queue-handled-empty',
  );
  await page.getByRole('searchbox').fill('99999');
  await captureScreenWhenVisible(page, 'No match', 'queue-handled-no-match');
});

test('suspensions and action log', async ({ page }) => {
  await openScreenAsModerator(page, 'Suspensions');
  await captureScreenWhenVisible(page, 'Lift suspension', 'suspensions');
  await openScreen(page, 'ActionLog');
  await captureScreenWhenVisible(page, 'Dismissed by', 'action-log');
});

for (const { screen, path, name } of LISTS) {
  test(`${name}, loading and empty`, async ({ page }) => {
    const response = createDeferred();
    await page.route(`${getUrls().api}${path}{*,/count}`, async route => {
      await response.promise;
      await route.fulfill({ json: EMPTY_PAGE });
    });
    await openScreenAsModerator(page, screen);
    await captureScreen(page, `${name}-loading`);
    response.resolve();
    await captureScreen(page, `${name}-empty`);
  });

  test(`${name}, error and offline`, async ({ page }) => {
    await page.route(`${getUrls().api}${path}*`, route => route.abort());
    await openScreenAsModerator(page, screen);
    await captureScreenWhenVisible(
      page,
      'Could not load this',
      `${name}-error`,
    );
    await setAirplaneMode(page, true);
    await captureScreenWhenVisible(page, 'You are offline', `${name}-offline`);
  });
}

test('mark duplicate', async ({ page }) => {
  const reportId = await findReportId('market road under water');
  await openScreenAsModerator(page, 'MarkDuplicate', { reportId });
  await captureScreenWhenVisible(page, 'Choose report', 'duplicate-nearby');
  await page.getByRole('searchbox').fill('99999');
  await captureScreenWhenVisible(
    page,
    'No other report matches',
    'duplicate-empty',
  );
});

test('mark duplicate, loading, error and offline', async ({ page }) => {
  const reportId = await findReportId('market road under water');
  const failRequests = await suspendRequests(page, /\/reports\?/);
  await openScreenAsModerator(page, 'MarkDuplicate', { reportId });
  await captureScreenWhenVisible(page, 'Nearby reports', 'duplicate-loading');
  failRequests();
  await captureScreenWhenVisible(
    page,
    'Could not load this',
    'duplicate-error',
  );
  await setAirplaneMode(page, true);
  await captureScreenWhenVisible(page, 'You are offline', 'duplicate-offline');
});

test('mark duplicate without nearby reports', async ({ page }) => {
  const reportId = await findReportId('market road under water');
  await page.route(/\/reports\?/, route => route.fulfill({ json: EMPTY_PAGE }));
  await openScreenAsModerator(page, 'MarkDuplicate', { reportId });
  await captureScreenWhenVisible(
    page,
    'No reports nearby',
    'duplicate-nearby-empty',
  );
});

test('menu and flag', async ({ page }) => {
  const reportId = await findReportId('market road under water');
  await openScreenAsModerator(page, 'ReportDetail', { reportId });
  await getFirstButton(page, 'More options').click();
  await captureScreenWhenVisible(page, 'Suspend author', 'moderator-menu');
  await getFirstButton(page, 'Flag report').click();
  await page.getByRole('radio', { name: 'Personal data' }).click();
  await captureScreen(page, 'flag');
});

test('longest text and blocked people', async ({ page }) => {
  const author = await createResident({ displayName: LONGEST_NAME });
  const moderator = await signIn('moderator@example.com');
  const report = await createReport(author, {
    title: LONGEST_TITLE,
  });
  const comment = await createUpdate(author, report.id, {
    text: 'The water has entered every shop on the lane. '.repeat(10),
    mediaId: await uploadMedia(author, report.id, 'drainage.jpg'),
  });
  await callApi(moderator, 'POST', `/moderation/updates/${comment.id}/hide`);
  await callApi(
    moderator,
    'POST',
    `/moderation/reports/${report.id}/duplicate`,
    {
      duplicateOfId: await findReportId('storm drain'),
    },
  );
  const targetIds = [
    await findReportId('dark stretch'),
    await findReportId('storm drain'),
    report.id,
  ];
  for (const targetId of targetIds) {
    const target = { targetType: 'report', targetId };
    await callApi(moderator, 'POST', '/me/blocks', target);
  }

  await openScreenAsModerator(page, 'Moderation');
  await page.getByRole('radio', { name: 'Handled' }).click();
  await captureScreenWhenVisible(page, LONGEST_NAME, 'queue-longest');
  await openScreen(page, 'BlockedPeople');
  await captureScreenWhenVisible(page, 'Anonymous report', 'blocked');
});

for (const fileName of ['flooding.mp4', 'voice_note.m4a']) {
  test(`preview of a hidden ${fileName}`, async ({ page }) => {
    const author = await createResident();
    const report = await createReport(author, { fileNames: [fileName] });
    await hideReport(report.id);
    await openScreenAsModerator(page, 'Moderation');
    await page.getByRole('radio', { name: 'Handled' }).click();
    await getFirstButton(page, 'Preview').click();
    await captureScreen(page, `queue-${report.mediaKind}`);
  });
}
