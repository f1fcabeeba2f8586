import type { Page } from '@playwright/test';
import {
  type Account,
  callApi,
  createReport,
  createResident,
  createUpdate,
  executeSql,
  expect,
  generatePhone,
  openApp,
  openScreen,
  pressButton,
  readMessages,
  test,
  waitForCode,
  waitForMessage,
} from './support';

const PROGRESS_UPDATE = {
  kind: 'progress',
  text: 'The water is going down.',
} as const;

async function createEmailSubscriber(displayName: string) {
  const account = await createResident({ displayName });
  await executeSql(
    `UPDATE users SET email_verified = true WHERE id = '${account.user.id}'`,
  );
  await callApi(account, 'PATCH', '/me/alerts', { email: true });
  return account;
}

/** Opens the app, waits until it can receive pushes, and returns the list that records them. */
async function openAppAndRecordPushes(page: Page, account: Account) {
  const pushes: object[] = [];
  let isAuthenticated = false;
  page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => {
      const event = JSON.parse(String(payload));
      // The app sends its first ping after its access token.
      isAuthenticated ||= event.type === 'pong';
      if (event.type === 'notification') pushes.push(event);
    }),
  );
  const registration = page.waitForResponse('**/me/push-token');
  await openApp(page, { account });
  await registration;
  await expect.poll(() => isAuthenticated).toBe(true);
  return pushes;
}

async function requestWhatsAppCode(page: Page) {
  const phone = generatePhone();
  await openApp(page, { account: await createResident() });
  await openScreen(page, 'AlertSettings');
  await page.getByRole('switch', { name: /^WhatsApp/ }).click();
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phone);
  await pressButton(page, 'Send code');
  return waitForCode(phone);
}

test('acceptance check 8: a follower gets one push and one email, and the author none', async ({
  page,
  secondPage,
}) => {
  const author = await createEmailSubscriber('Ama O.');
  const follower = await createEmailSubscriber('Kofi A.');
  const report = await createReport(author);
  await callApi(follower, 'POST', `/reports/${report.id}/follow`);
  const followerPushes = await openAppAndRecordPushes(page, follower);
  const authorPushes = await openAppAndRecordPushes(secondPage, author);

  await createUpdate(author, report.id, PROGRESS_UPDATE);

  await page
    .getByRole('button', { name: /^New alert, Ama O. posted an update/ })
    .click();
  await expect(page.getByText(PROGRESS_UPDATE.text)).toBeVisible();
  await waitForMessage(follower.user.email);
  expect(followerPushes).toHaveLength(1);
  expect(await readMessages(follower.user.email)).toMatchObject([
    { subject: 'Ama O. posted an update: Market road under water' },
  ]);
  expect(authorPushes).toEqual([]);
  expect(await readMessages(author.user.email)).toEqual([]);
});

test('acceptance check 9: WhatsApp opens phone verification, and 3 wrong codes lock it for 10 minutes', async ({
  page,
}) => {
  const code = await requestWhatsAppCode(page);
  const wrongCode = code === '000000' ? '111111' : '000000';
  const codeField = page.getByRole('textbox', { name: '6-digit code' });

  for (let attempt = 1; attempt <= 3; attempt++) {
    await expect(codeField).toHaveValue('');
    await codeField.fill(wrongCode);
  }

  await expect(page.getByText(/Too many wrong codes/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: /^Try again in (10:00|9:\d\d)/ }),
  ).toBeDisabled();
});

test('WhatsApp turns on once the phone is verified', async ({ page }) => {
  const code = await requestWhatsAppCode(page);
  const savedPreferences = page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );

  await page.getByRole('textbox', { name: '6-digit code' }).fill(code);

  expect(await (await savedPreferences).json()).toMatchObject({
    whatsapp: true,
  });
  await expect(page.getByRole('switch', { name: /^WhatsApp/ })).toBeChecked();
});

test('the link in an alert email turns email alerts off', async ({ page }) => {
  const author = await createEmailSubscriber('Ama O.');
  const report = await createReport(author);
  await createUpdate(await createResident(), report.id, PROGRESS_UPDATE);
  const { text } = await waitForMessage(author.user.email);

  await page.goto(text.match(/\S+\/unsubscribe\S+/)[0]);
  await pressButton(page, 'Unsubscribe');

  await expect(
    page.getByRole('heading', { name: 'Email alerts are off' }),
  ).toBeVisible();
  expect(await callApi(author, 'GET', '/me/alerts')).toMatchObject({
    email: false,
  });
});
