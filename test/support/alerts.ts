import type {
  AlertPreferencesResponse,
  NotificationResponse,
} from '../../src/api/generated';
import { mockRoute } from './apiServer';

export function buildNotification(
  fields: Partial<NotificationResponse> = {},
): NotificationResponse {
  return {
    id: 'notification-1',
    kind: 'comment',
    headline: 'Kofi A. commented',
    reportId: 'report-1',
    reportTitle: 'Refuse heap behind the clinic',
    mediaKind: 'photo',
    thumbUrl: '/media/media-1/thumb.jpg',
    isRead: false,
    createdAt: new Date().toISOString(),
    ...fields,
  };
}

/** Mocks the alert settings routes, and returns the recorded PATCH requests. */
export function mockAlertSettings(
  fields: Partial<AlertPreferencesResponse> = {},
  availability = {},
) {
  const channels = { email: true, sms: true, whatsapp: true, ...availability };
  const preferences: AlertPreferencesResponse = {
    push: true,
    email: false,
    sms: false,
    whatsapp: false,
    onMine: true,
    onFollowed: true,
    nearbyRadiusKm: 0,
    ...fields,
  };
  mockRoute('GET /config', { channels, alertChannels: channels });
  mockRoute('GET /me/alerts', preferences);
  return mockRoute('PATCH /me/alerts', ({ body }) =>
    Object.assign(preferences, body),
  );
}
