import { randomUUID } from 'node:crypto';
import type {
  OutboxAction,
  OutboxItem,
  ReportAction,
} from '../../src/services/outbox/types';
import {
  connectServices,
  restoreDeviceState,
} from '../../src/services/startup';
import { enqueueOutboxItem } from '../../src/services/outbox/outbox';
import { startOutbox } from '../../src/services/outbox/scheduler';
import { createFakeServices, type FakeServices } from '../fakes/services';
import { buildErrorResponse, mockRoute } from './apiServer';
import { advanceTime } from './clock';
import {
  buildMedia,
  buildReportDetail,
  buildSession,
  createLocalMedia,
} from './factories';
import { writeStoredState } from './storedState';

export const UNAVAILABLE_RESPONSE = buildErrorResponse(
  503,
  'service_unavailable',
);

export function createReportAction(
  services: FakeServices,
  fields: Partial<ReportAction> = {},
): ReportAction {
  return {
    kind: 'report',
    reportId: randomUUID(),
    media: fields.media ?? [createLocalMedia(services)],
    location: { lat: 5.566, lng: -0.235, accuracyM: 12, locationSource: 'gps' },
    details: {
      category: 'flooding',
      title: 'Market road under water',
      description: '',
      anonymous: false,
    },
    ...fields,
  };
}

export function buildOutboxItem(
  action: OutboxAction,
  fields: Partial<OutboxItem> = {},
): OutboxItem {
  return {
    localId: randomUUID(),
    userId: buildSession().user.id,
    action,
    state: 'queued',
    attempts: 0,
    lastError: null,
    nextAttemptAt: 0,
    isRateLimited: false,
    wasSent: false,
    ...fields,
  };
}

/** Mocks the routes of a report that posts at the first attempt. */
export function mockSubmitRoutes() {
  mockRoute('POST /auth/refresh', buildSession());
  return {
    uploadRequests: mockRoute('POST /media', buildMedia()),
    reportRequests: mockRoute('POST /reports', ({ body }) =>
      buildReportDetail({ ...body, isAuthor: true }),
    ),
  };
}

export function createSignedInServices(): FakeServices {
  const services = createFakeServices();
  writeStoredState(services.secureStorage, 'dawuro.session', {
    session: buildSession(),
  });
  return services;
}

/** Runs the outbox without the screens. Resolves the function that stops it. */
export async function launchOutbox(services: FakeServices) {
  connectServices(services);
  await restoreDeviceState();
  return startOutbox();
}

/** Queues `action` and runs its first attempt. It needs the fake clock. */
export async function submitAction(action: OutboxAction) {
  await enqueueOutboxItem(action);
  await advanceTime();
}
