import type { Page } from '@playwright/test';
import {
  fillField,
  openAccountTab,
  openEmailSignIn,
} from '../e2e/support/accountSteps';
import {
  callApi,
  captureScreen,
  createResident,
  expect,
  generateEmail,
  generatePhone,
  getUrls,
  openApp,
  openScreen,
  pressButton,
  setAirplaneMode,
  signIn,
  test,
  waitForCode,
  waitForMessage,
} from '../e2e/support';
import {
  captureScreenAtText,
  createVerifiedResident,
  LONGEST_NAME,
  suspendRequests,
  suspendUser,
} from './support';

async function requestPhoneCode(page: Page): Promise<string> {
  const phone = generatePhone();
  await fillField(page, 'Mobile number', phone.replace('+233', '0'));
  await pressButton(page, 'Send code');
  return waitForCode(phone);
}

test('phone sign-in', async ({ page }) => {
  await openApp(page);
  await openAccountTab(page);
  await captureScreen(page, 'account-guest');
  await pressButton(page, 'Sign in or sign up');
  await captureScreen(page, 'sign-in-phone');
  const code = await requestPhoneCode(page);
  await fillField(page, '6-digit code', code.slice(0, 4));
  await captureScreen(page, 'code');
  await fillField(page, '6-digit code', code);
  await expect(page.getByText('Akwaaba!')).toBeVisible();
  await captureScreen(page, 'choose-name');
  await pressButton(page, 'Save name');
  await captureScreen(page, 'choose-name-invalid');
  await fillField(page, 'Display name', 'Akua Darko');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Save name');
  await captureScreen(page, 'choose-name-failed', page.getByRole('alert'));
});

test('sign-in offline', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'SignIn');
  await setAirplaneMode(page, true);
  await fillField(page, 'Mobile number', '024 123 4567');
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('daily code limit', async ({ page }) => {
  await page.route(`${getUrls().api}/auth/phone/request`, route =>
    route.fulfill({
      status: 429,
      json: { code: 'code_limit_reached', retryAfterS: 14 * 3600 },
    }),
  );
  await openApp(page);
  await openScreen(page, 'SignIn');
  await fillField(page, 'Mobile number', '024 123 4567');
  await pressButton(page, 'Send code');
  await expect(page.getByText('I already have a code')).toBeVisible();
  await captureScreen(page, 'code-limit');
});

test('phone verification with wrong codes', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await openScreen(page, 'VerifyContact', { contactType: 'phone' });
  await fillField(page, 'Mobile number', '024 12');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'verify-phone-invalid');
  const code = await requestPhoneCode(page);
  const wrongCode = code === '000000' ? '111111' : '000000';
  for (const name of ['code-wrong', undefined, 'code-locked']) {
    await fillField(page, '6-digit code', wrongCode);
    await expect(page.getByLabel('6-digit code')).toBeEmpty();
    if (name) await captureScreen(page, name);
  }
});

test('email verification', async ({ page, secondPage }) => {
  const account = await createResident();
  await openApp(page, { account });
  await openScreen(page, 'VerifyContact', { contactType: 'email' });
  await captureScreen(page, 'verify-email');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await captureScreen(page, 'verify-email-code');
  await secondPage.setContent((await waitForMessage(account.user.email)).html);
  await captureScreen(secondPage, 'code-email');
});

test('changing a contact or the area', async ({ page }) => {
  await openApp(page, { account: await createVerifiedResident() });
  for (const contactType of ['email', 'phone']) {
    await openScreen(page, 'VerifyContact', { contactType });
    await captureScreen(page, `change-${contactType}`);
    await pressButton(page, 'Back');
  }
  await openScreen(page, 'ChooseArea');
  await captureScreen(page, 'choose-area-initial');
});

test('a server that cannot send messages', async ({ page }) => {
  const config = await callApi(null, 'GET', '/config');
  config.channels = { email: false, sms: false, whatsapp: false };
  await page.route('**/config', route => route.fulfill({ json: config }));
  await openApp(page, { account: await createResident() });
  await openScreen(page, 'EditProfile');
  await captureScreen(page, 'edit-profile-unavailable');
});

test('email sign-in and password reset', async ({ page }) => {
  await openApp(page);
  await openAccountTab(page);
  await openEmailSignIn(page, generateEmail());
  await fillField(page, 'Password', 'wrong password');
  await pressButton(page, 'Sign in');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-email-error');
  await pressButton(page, 'Forgot password?');
  await captureScreen(page, 'forgot-password');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'reset-password');
  await fillField(page, '6-digit code', '123456');
  await pressButton(page, 'Save and sign in');
  await captureScreen(page, 'reset-password-invalid', page.getByRole('alert'));
  await fillField(page, 'New password', 'a long password');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Save and sign in');
  await captureScreen(page, 'reset-password-failed', page.getByRole('alert'));
});

test('password reset request, offline', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'PasswordResetRequest', { email: generateEmail() });
  await setAirplaneMode(page, true);
  await pressButton(page, 'Send code');
  await captureScreen(page, 'forgot-password-failed', page.getByRole('alert'));
});

test('sign-up', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'SignUp');
  await captureScreen(page, 'sign-up');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-invalid');
});

test('sign-up with a registered email', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'SignUp', { email: 'ama@example.com' });
  await fillField(page, 'Display name', 'Akua Darko');
  await fillField(page, 'Password', 'a long password');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'sign-up-email-taken', page.getByRole('alert'));
});

test('offline sign-up on a small screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await openScreen(page, 'SignUp', { email: 'akua@example.com' });
  await fillField(page, 'Display name', 'Akua Darko');
  await fillField(page, 'Password', 'a long password');
  await setAirplaneMode(page, true);
  const button = page.getByRole('button', { name: 'Create account' });
  await button.click();
  await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
  await expect(button).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'sign-up-offline', button);
});

test('account of a moderator', async ({ page }) => {
  await openApp(page, { account: await signIn('moderator@example.com') });
  await openAccountTab(page);
  await captureScreen(page, 'account-moderator');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile');
  await openScreen(page, 'ChooseArea');
  await page.getByRole('searchbox').fill('ka');
  await expect(page.getByRole('button', { name: /^Kasoa/ })).toBeVisible();
  await captureScreen(page, 'choose-area');
});

test('suspended account with the longest text', async ({ page }) => {
  const account = await createResident({
    displayName: LONGEST_NAME,
    email: `nana.akosua.agyeiwaa.owusu.${generateEmail()}`,
  });
  await callApi(account, 'PATCH', '/me', {
    homeArea: 'Airport Residential Area, Sekondi-Takoradi',
    homePoint: { lat: 4.9, lng: -1.77 },
  });
  await suspendUser(account.user.id);
  await openApp(page, { account });
  await openAccountTab(page);
  await expect(page.getByText('Account suspended')).toBeVisible();
  await captureScreen(page, 'account-suspended');
  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'edit-profile-longest');
});

test('name that does not save', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await openScreen(page, 'EditProfile');
  await fillField(page, 'Display name', 'A');
  await pressButton(page, 'Save');
  await captureScreen(page, 'edit-profile-invalid');
  await fillField(page, 'Display name', 'Ama Owusu');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'edit-profile-failed');
});

test('home area that does not save', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await openScreen(page, 'ChooseArea');
  await page.getByRole('searchbox').fill('ka');
  const failRequests = await suspendRequests(page, `${getUrls().api}/me`);
  await page.getByRole('button', { name: /^Kasoa/ }).click();
  await captureScreen(page, 'choose-area-saving');
  failRequests();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'choose-area-failed');
});

test('home area, offline', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await setAirplaneMode(page, true);
  await openScreen(page, 'ChooseArea');
  await expect(
    page.getByText('Choosing your area needs a connection'),
  ).toBeVisible();
  await captureScreen(page, 'choose-area-offline');
});

test('data export in progress', async ({ page }) => {
  await page.route(`${getUrls().api}/me/export**`, () => {});
  await openApp(page, { account: await createResident() });
  await openAccountTab(page);
  await page.getByRole('button', { name: 'Download my data' }).click();
  await expect(page.getByText('Preparing your file')).toBeVisible();
  await captureScreenAtText(page, 'Download my data', 'data-export-loading');
});

test('about', async ({ page }) => {
  await openApp(page);
  await openScreen(page, 'About');
  await captureScreen(page, 'about');
  await captureScreen(
    page,
    'about-end',
    page.getByText('Material Design Icons'),
  );
});

test('data deletion', async ({ page }) => {
  await openApp(page, { account: await createResident() });
  await openScreen(page, 'DeleteData');
  await captureScreen(page, 'delete-data');
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'delete-data-confirm');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Delete everything');
  await captureScreen(page, 'delete-data-offline');
});

test('web pages', async ({ page }) => {
  for (const path of ['', 'privacy', 'terms', 'unknown', 'delete-account']) {
    await page.goto(`${getUrls().api}/${path}`);
    await captureScreen(page, `page-${path || 'home'}`);
  }
  await fillField(page, 'Mobile number or email', '024');
  await pressButton(page, 'Send code');
  await captureScreen(page, 'page-delete-account-invalid');
  const { user } = await createResident();
  await fillField(page, 'Mobile number or email', user.email);
  await pressButton(page, 'Send code');
  await fillField(page, '6-digit code', '1');
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'page-delete-account-code');
  await fillField(page, '6-digit code', await waitForCode(user.email));
  await pressButton(page, 'Delete my account and data');
  await captureScreen(page, 'page-delete-account-done');
});
