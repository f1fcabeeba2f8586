import { randomInt, randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/backend';
import { KANESHIE_FIX } from '../../../dev/preview/deviceState';
import { executeSql } from './database';
import { getUrls } from './urls';

/** The seed's accounts have it too. */
export const PASSWORD = 'dawuro-dev-password';

const MEDIA_KINDS: Record<string, string> = {
  '.jpg': 'photo',
  '.mp4': 'video',
  '.m4a': 'audio',
};

export type Account = {
  accessToken: string;
  refreshToken: string;
  user: { id: string; displayName: string; email: string };
};

/** Returns the response's JSON, and throws unless its status is 2xx. */
export async function callApi(
  account: Account | null,
  method: string,
  route: string,
  body?: object,
) {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await fetch(getUrls().api + route, {
    method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.accessToken}` }),
      ...(isJson && { 'Content-Type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
  });
  const text = await response.text();
  if (!response.ok) {
    throw new Error(`${method} ${route} answered ${response.status}: ${text}`);
  }
  return text ? JSON.parse(text) : null;
}

export function signIn(email: string): Promise<Account> {
  return callApi(null, 'POST', '/auth/login', { email, password: PASSWORD });
}

/** The sink keeps every test's messages, so each test needs its own contacts. */
export function generateEmail(): string {
  return `resident-${randomUUID().slice(0, 8)}@example.com`;
}

/** Returns a Ghana mobile number in E.164 form. */
export function generatePhone(): string {
  return `+23324${randomInt(1_000_000, 10_000_000)}`;
}

export function createResident(overrides: object = {}): Promise<Account> {
  return callApi(null, 'POST', '/auth/signup', {
    email: generateEmail(),
    password: PASSWORD,
    displayName: 'Test Resident',
    ...overrides,
  });
}

export async function createModerator(): Promise<Account> {
  const { user } = await createResident({ displayName: 'Test Moderator' });
  await executeSql(
    `UPDATE users SET is_moderator = true WHERE email = '${user.email}'`,
  );
  return signIn(user.email);
}

function getIllustrationPath(fileName: string): string {
  return path.join(PROJECT_DIRECTORY, 'dev', 'illustrations', fileName);
}

/** Uploads a file from dev/illustrations, and returns its media id. */
export async function uploadMedia(
  uploader: Account,
  reportId: string,
  fileName: string,
  order = 0,
): Promise<string> {
  const form = new FormData();
  form.set('id', randomUUID());
  form.set('reportId', reportId);
  form.set('kind', MEDIA_KINDS[path.extname(fileName)]);
  form.set('order', String(order));
  form.set('file', await openAsBlob(getIllustrationPath(fileName)), fileName);
  const media = await callApi(uploader, 'POST', '/media', form);
  return media.id;
}

/** By default, a flood with one photo, where the preview's device stands. */
export async function createReport(
  author: Account,
  {
    fileNames = ['flooding.jpg'],
    ...overrides
  }: { fileNames?: string[]; [field: string]: unknown } = {},
) {
  const id = randomUUID();
  const mediaIds = await Promise.all(
    fileNames.map((fileName, order) =>
      uploadMedia(author, id, fileName, order),
    ),
  );
  return callApi(author, 'POST', '/reports', {
    id,
    mediaIds,
    category: 'flooding',
    title: 'Market road under water',
    description: '',
    ...KANESHIE_FIX,
    locationSource: 'gps',
    anonymous: false,
    ...overrides,
  });
}

export function createUpdate(
  author: Account,
  reportId: string,
  fields: { text: string; kind?: 'comment' | 'progress'; mediaId?: string },
) {
  return callApi(author, 'POST', `/reports/${reportId}/updates`, {
    id: randomUUID(),
    kind: 'comment',
    ...fields,
  });
}
