import { randomUUID } from 'node:crypto';
import type {
  MediaResponse,
  ReportDetail,
  ReportSummary,
  SessionResponse,
  UserResponse,
} from '../../src/api/generated';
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

export function buildReportSummary(
  fields: Partial<ReportSummary> = {},
): ReportSummary {
  return {
    id: randomUUID(),
    reportNumber: 4821,
    title: 'Deep pothole near the trotro station',
    category: 'road',
    status: 'open',
    areaName: 'Dansoman, Accra',
    lat: 5.545,
    lng: -0.265,
    confirmCount: 0,
    createdAt: CREATED_AT,
    mediaKind: 'photo',
    thumbUrl: '/thumbnail.jpg',
    durationS: null,
    ...fields,
  };
}

export function buildMedia(fields: Partial<MediaResponse> = {}): MediaResponse {
  return {
    id: randomUUID(),
    kind: 'photo',
    remoteUrl: '/photo.jpg',
    thumbUrl: '/thumbnail.jpg',
    durationS: null,
    bytes: 120 * 1024,
    order: 0,
    ...fields,
  };
}

export function buildReportDetail(
  fields: Partial<ReportDetail> = {},
): ReportDetail {
  return {
    ...buildReportSummary(),
    description: 'It takes up the whole lane.',
    authorName: 'Kofi A.',
    anonymous: false,
    media: [buildMedia()],
    resolutionPhoto: null,
    duplicateOfId: null,
    duplicateOf: null,
    followerCount: 0,
    shareUrl: 'https://dawuro.example/r/4821',
    updatedAt: CREATED_AT,
    resolvedAt: null,
    editableUntil: '2027-01-03T07:32:00Z',
    locationSource: null,
    accuracyM: null,
    isAuthor: false,
    isFollowing: false,
    hasConfirmed: false,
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
