import { readFile } from 'node:fs/promises';
import {
  fillField,
  openAccountTab,
  openEmailSignIn,
} from './support/accountSteps';
import {
  createReport,
  createResident,
  expect,
  generatePhone,
  getUrls,
  openApp,
  PASSWORD,
  pressButton,
  signIn,
  test,
  waitForCode,
  waitForMessage,
} from './support';

test('acceptance check 12: Delete my data signs out, and a new sign-in fails as deleted', async ({
  page,
}) => {
  const account = await createResident();
  await openApp(page, { account });
  await openAccountTab(page);

  await pressButton(page, 'Delete my data');
  await pressButton(page, 'Delete my account and data');
  await pressButton(page, 'Delete everything');
  await expect(page.getByText('Sign in or sign up')).toBeVisible();
  await openEmailSignIn(page, account.user.email);
  await fillField(page, 'Password', PASSWORD);
  await pressButton(page, 'Sign in');

  await expect(page.getByText('This account has been deleted.')).toBeVisible();
  const confirmation = await waitForMessage(account.user.email);
  expect(confirmation.subject).toBe('Your Dawuro account has been deleted');
});

test('a new resident signs up with an SMS code and chooses a name', async ({
  page,
}) => {
  const phone = generatePhone();
  await openApp(page);
  await openAccountTab(page);

  await pressButton(page, 'Sign in or sign up');
  await fillField(page, 'Mobile number', phone.replace('+233', '0'));
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(phone));
  await fillField(page, 'Display name', 'Abena');
  await pressButton(page, 'Save name');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(page.getByText('Abena')).toBeVisible();
});

test('a resident resets a forgotten password with an emailed code', async ({
  page,
}) => {
  const { user } = await createResident();
  await openApp(page);
  await openAccountTab(page);

  await openEmailSignIn(page, user.email);
  await pressButton(page, 'Forgot password?');
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(user.email));
  await fillField(page, 'New password', 'a brand new password');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
  await expect(signIn(user.email)).rejects.toThrow('invalid_credentials');
});

test('Download my data shares a file with the user’s reports', async ({
  page,
}) => {
  const account = await createResident();
  const report = await createReport(account);
  await openApp(page, { account });
  await openAccountTab(page);

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Download my data'),
  ]);

  const exported = JSON.parse(await readFile(await download.path(), 'utf8'));
  expect(exported.reports).toMatchObject([{ id: report.id }]);
});

test('the web page deletes an account without the app', async ({ page }) => {
  const { user } = await createResident();
  await page.goto(`${getUrls().api}/delete-account`);

  await fillField(page, 'Mobile number or email', user.email);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', await waitForCode(user.email));
  await pressButton(page, 'Delete my account and data');

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  await expect(signIn(user.email)).rejects.toThrow('account_deleted');
});
