import { randomUUID } from 'node:crypto';
import type { SessionResponse, UserResponse } from '../../src/api/generated';
import type { LocalMedia } from '../../src/types/media';
import type { FakeServices } from '../fakes/services';

const CREATED_AT = '2027-01-02T07:32:00Z';

export function buildUser(fields: Partial<UserResponse> = {}): UserResponse {
  return {
    id: 'user-1',
    displayName: 'Ama O.',
    signUpContact: 'email',
    email: 'ama@example.com',
    emailVerified: false,
    phoneE164: null,
    phoneVerified: false,
    homeArea: null,
    homePoint: null,
    isModerator: false,
    isSuspended: false,
    createdAt: CREATED_AT,
    ...fields,
  };
}

export function buildSession(
  fields: Partial<SessionResponse> = {},
): SessionResponse {
  return {
    accessToken: 'access-token',
    refreshToken: 'refresh-token',
    user: buildUser(),
    ...fields,
  };
}

export function buildPage<Item>(items: Item[], nextPage: number | null = null) {
  return { items, nextPage, createdBefore: CREATED_AT };
}

/** Writes a file to the fake media directory and returns its record. */
export function createLocalMedia(
  { files }: FakeServices,
  fields: Partial<LocalMedia> = {},
): LocalMedia {
  const id = randomUUID();
  const media: LocalMedia = {
    id,
    kind: 'photo',
    fileName: `${id}.jpg`,
    posterFileName: null,
    mimeType: 'image/jpeg',
    bytes: 120 * 1024,
    durationS: null,
    ...fields,
  };
  files.bytesByUri.set(files.getUri(media.fileName), new Uint8Array(16));
  return media;
}
