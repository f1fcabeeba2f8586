import type { Page } from '@playwright/test';
import {
  callApi,
  captureScreen,
  createReport,
  createResident,
  createUpdate,
  executeSql,
  expect,
  generatePhone,
  pressButton,
  signIn,
  uploadMedia,
} from '../e2e/support';
import { createDeferred } from '../support/deferred';

export const POTHOLE = {
  category: 'road',
  title: 'Deep pothole near the trotro station',
  description:
    'It takes up the whole lane. Drivers swerve into oncoming traffic, and at night you cannot see it.',
  fileNames: ['road.jpg', 'drainage.jpg', 'flooding.jpg'],
};
export const EMPTY_PAGE = { items: [], nextPage: null };
export const LONGEST_NAME = 'Nana Akosua Frimpomaa Owusu-Ansah Boakye';
export const LONGEST_TITLE =
  'Ɛkwan no asɛe: the whole road from the lorry station to the clinic is washed out';
export const LONGEST_TEXT = 'Ɛkwan no asɛe, and nobody can pass. '.repeat(30);

export async function createPothole(fields = {}, displayName = 'Akua Darko') {
  const author = await createResident({ displayName });
  const report = await createReport(author, { ...POTHOLE, ...fields });
  return { author, report };
}

export async function addReactions(reportId: string, logins: string[]) {
  for (const login of logins) {
    const account = await signIn(`${login}@example.com`);
    await callApi(account, 'POST', `/reports/${reportId}/confirm`);
    await callApi(account, 'POST', `/reports/${reportId}/follow`);
  }
}

export async function hideReport(reportId: string) {
  const moderator = await signIn('moderator@example.com');
  await callApi(moderator, 'POST', `/moderation/reports/${reportId}/hide`);
}

export async function suspendUser(userId: string) {
  await executeSql(
    `UPDATE users SET is_suspended = true WHERE id = '${userId}'`,
  );
}

export async function createResolvedPothole() {
  const { author, report } = await createPothole({ anonymous: true });
  const kofi = await signIn('kofi@example.com');
  await createUpdate(kofi, report.id, {
    text: 'A taxi burst its tyre here this morning.',
  });
  await addReactions(report.id, ['kofi', 'efua', 'yaw', 'esi', 'naa']);
  await createUpdate(await signIn('efua@example.com'), report.id, {
    kind: 'progress',
    text: 'Workers have brought gravel and a roller.',
  });
  await callApi(author, 'POST', `/reports/${report.id}/resolve`, {
    mediaId: await uploadMedia(author, report.id, 'road_resolved.jpg'),
  });
  return report;
}

export async function createLongestReport() {
  const { author, report } = await createPothole(
    {
      title: LONGEST_TITLE,
      description: LONGEST_TEXT.slice(0, 1000),
      category: 'waste_dumping',
      fileNames: ['voice_note.m4a'],
    },
    LONGEST_NAME,
  );
  await executeSql(
    `UPDATE reports SET status = 'acknowledged_by_community', confirm_count = 12345, follower_count = 6789 WHERE id = '${report.id}'`,
  );
  await createUpdate(author, report.id, {
    kind: 'progress',
    text: LONGEST_TEXT.slice(0, 500),
  });
  return { author, report };
}

export async function captureScreenAtText(
  page: Page,
  text: string,
  name: string,
) {
  await captureScreen(page, name, page.getByText(text).last());
}

/** Holds the requests that match `url`, and returns a function that fails them. */
export async function suspendRequests(page: Page, url: string | RegExp) {
  const failure = createDeferred();
  await page.route(url, async route => {
    await failure.promise;
    await route.abort();
  });
  return failure.resolve;
}

/** Simulates a full disk for `rejectedKey`, until the app restarts. */
export async function rejectStorageWrites(page: Page, rejectedKey: string) {
  await page.evaluate(targetKey => {
    const { setItem } = Storage.prototype;
    Storage.prototype.setItem = function (key, value) {
      if (key === targetKey) throw new Error('disk full');
      setItem.call(this, key, value);
    };
  }, rejectedKey);
}

/** Keeps later toasts and banners on the screen, since four captures outlast them. */
export async function extendTimeouts(page: Page) {
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (callback, delayMs) =>
      setTimeout(callback, delayMs >= 3000 ? 60_000 : delayMs);
  });
}

/** The preview's compressor reads its input by fetching a blob URL. */
export async function suspendCompressor(page: Page) {
  await page.evaluate(() => {
    const { fetch } = window;
    window.fetch = (url, options) =>
      String(url).startsWith('blob:')
        ? new Promise(() => {})
        : fetch(url, options);
  });
}

export async function recordVoiceNote(page: Page) {
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText(/0:0[0-2]/);
  await pressButton(page, 'Stop recording');
}

export function getFirstButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).first();
}

export async function createVerifiedResident(overrides = {}) {
  const { user } = await createResident(overrides);
  await executeSql(
    `UPDATE users SET email_verified = true, phone_e164 = '${generatePhone()}',
      home_area = 'Kaneshie, Accra', home_lat = 5.57, home_lng = -0.23
    WHERE id = '${user.id}'`,
  );
  return signIn(user.email);
}

/** The specs share a database, so an earlier one's report could match a draft. */
export async function disableDuplicateHint(page: Page) {
  await page.route(/duplicate-candidates/, route => route.abort());
}
