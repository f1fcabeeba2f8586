import {
  callApi,
  completeMediaStep,
  createReport,
  createResident,
  draftReport,
  expect,
  openApp,
  openScreen,
  pressButton,
  restartApp,
  searchPlace,
  showList,
  test,
} from './support';
import { submitEmailSignIn } from './support/accountSteps';

test('acceptance check 1: a new user accepts the disclaimer and finds no reports', async ({
  page,
}) => {
  await openApp(page, { isFirstLaunch: true });

  await pressButton(page, 'Next');
  await expect(
    page.getByRole('heading', { name: /Independent/ }),
  ).toBeVisible();
  await pressButton(page, 'Next');
  await pressButton(page, 'I understand');

  await expect(page.getByText('No reports here yet')).toBeVisible();
});

test('acceptance check 2: a guest signs in and returns to step 1', async ({
  page,
}) => {
  const { user } = await createResident();
  await openApp(page);

  await pressButton(page, 'Report an issue');
  await submitEmailSignIn(page, user.email);

  await expect(
    page.getByRole('heading', { name: 'Show the problem' }),
  ).toBeVisible();
});

test('acceptance check 3: a submitted report opens, and is on the map and in the list', async ({
  page,
}) => {
  await openApp(page, { account: await createResident() });
  await draftReport(page, 'Road flood');

  await pressButton(page, 'Submit');
  await pressButton(page, 'Not now');

  await expect(page.getByRole('heading', { name: 'Road flood' })).toBeVisible();
  await expect(page.getByText('Open', { exact: true })).toBeVisible();
  await pressButton(page, 'Back');
  await expect(
    page.getByTestId('map').getByRole('button', { name: /Flooding/ }),
  ).toBeVisible();
  await showList(page);
  await expect(page.getByRole('button', { name: /Road flood/ })).toBeVisible();
});

test('acceptance check 4: Next is disabled without media', async ({ page }) => {
  await openApp(page, { account: await createResident() });

  await page.getByRole('tab', { name: 'New Report' }).click();

  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('acceptance check 5: a pin outside Ghana blocks Next', async ({
  page,
}) => {
  await openApp(page, { account: await createResident() });
  await completeMediaStep(page);

  await pressButton(page, 'Set manually');
  await searchPlace(page, '51.5, 0');
  await page.getByRole('button', { name: /Outside Ghana/ }).click();

  await expect(
    page.getByText('Reports must be located in Ghana'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('a build without a map takes its location from place search', async ({
  page,
}) => {
  await openApp(page, {
    account: await createResident(),
    device: { hasMap: false },
  });
  await completeMediaStep(page);

  await searchPlace(page, 'dansomann');
  await page.getByRole('button', { name: /^Dansoman, Accra/ }).click();

  await expect(page.getByText('Greater Accra · Set by hand')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Next' })).toBeEnabled();
});

test('a draft is restored at its step after a restart', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await draftReport(page, 'Ɛkwan no asɛe 🌊');

  await restartApp(page);
  await page.getByRole('tab', { name: 'New Report' }).click();

  await expect(page.getByText('Check and send')).toBeVisible();
  await expect(page.getByText('Ɛkwan no asɛe 🌊')).toBeVisible();
});

test('the duplicate hint follows the existing report instead of posting', async ({
  page,
}) => {
  const existingReport = await createReport(await createResident());
  const account = await createResident();
  await openApp(page, { account });
  await draftReport(page, 'Road flood');

  await pressButton(page, 'Submit');
  await pressButton(page, 'Follow this report');

  await expect
    .poll(async () => (await callApi(account, 'GET', '/me/following')).items)
    .toMatchObject([{ id: existingReport.id }]);
  expect((await callApi(account, 'GET', '/me/reports')).items).toEqual([]);
});

test('a double tap on Remove deletes one photo', async ({ page }) => {
  await openApp(page, {
    account: await createResident(),
    allowsDoubleTaps: true,
  });
  await openScreen(page, 'NewReport');
  const removeButtons = page.getByRole('button', { name: 'Remove photo' });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'From gallery');
  await (
    await fileChooser
  ).setFiles(['dev/illustrations/road.jpg', 'dev/illustrations/drainage.jpg']);
  await expect(removeButtons).toHaveCount(2);
  await removeButtons.first().click({ trial: true });
  await page.clock.install();
  await page.clock.pauseAt(Date.now() + 5000);

  await removeButtons.first().dblclick();

  await expect(removeButtons).toHaveCount(1);
});
