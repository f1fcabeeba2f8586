import { focusManager } from '@tanstack/react-query';
import { retryOutboxItem } from '../../../src/services/outbox/outbox';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import { createDeferred } from '../../support/deferred';
import {
  buildMedia,
  buildReportDetail,
  createLocalMedia,
} from '../../support/factories';
import { advanceTime, installFakeClock } from '../../support/clock';
import {
  createReportAction,
  createSignedInServices,
  launchOutbox,
  mockSubmitRoutes,
  submitAction,
  UNAVAILABLE_RESPONSE,
} from '../../support/outbox';

const HOUR_MS = 3_600_000;

let services, stopOutbox, uploadRequests;

beforeEach(async () => {
  installFakeClock();
  services = createSignedInServices();
  ({ uploadRequests } = mockSubmitRoutes());
  stopOutbox = await launchOutbox(services);
});
afterEach(() => stopOutbox());

it('waits 30 s, 2 min and 10 min, then fails', async () => {
  const requestTimesS: number[] = [];
  const startTime = Date.now();
  mockRoute('POST /reports', () => {
    requestTimesS.push((Date.now() - startTime) / 1000);
    return UNAVAILABLE_RESPONSE;
  });

  await submitAction(createReportAction(services));
  for (let stepIndex = 0; stepIndex < 150; stepIndex++) {
    await advanceTime(10_000);
  }

  expect(requestTimesS).toEqual([0, 30, 150, 750]);
  expect(getOutboxItems()).toMatchObject([{ state: 'failed' }]);
});

it('does not send an uploaded file again', async () => {
  const media = [createLocalMedia(services), createLocalMedia(services)];
  const requests = mockRoute('POST /media', () =>
    requests.length === 2 ? UNAVAILABLE_RESPONSE : buildMedia(),
  );

  await submitAction(createReportAction(services, { media }));
  await advanceTime(30_000);

  expect(requests.map(({ body }) => body.id)).toEqual([
    media[0].id,
    media[1].id,
    media[1].id,
  ]);
});

it('uploads expired media again', async () => {
  mockRoute('POST /reports', () =>
    uploadRequests.length === 1
      ? buildErrorResponse(422, 'media_not_found')
      : buildReportDetail(),
  );

  await submitAction(createReportAction(services));

  expect(uploadRequests).toHaveLength(2);
  expect(getOutboxItems()).toEqual([]);
});

it('queues a stalled upload again after 30 s', async () => {
  mockRoute('POST /media', () => new Promise(() => {}));

  await submitAction(createReportAction(services));
  await advanceTime(29_999);
  expect(getOutboxItems()).toMatchObject([{ state: 'uploading' }]);
  await advanceTime(1);

  expect(getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

it('uses no attempt when the connection drops during an upload', async () => {
  mockRoute('POST /media', () => new Promise(() => {}));

  await submitAction(createReportAction(services));
  services.connectivity.setOnline(false);
  await advanceTime(HOUR_MS);

  expect(getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 0 }]);
});

it.each([
  ['reconnecting', value => services.connectivity.setOnline(value)],
  ['foregrounding', value => focusManager.setFocused(value)],
])('retries at once on %s', async (_, setState) => {
  const requests = mockRoute('POST /reports', () => Response.error());
  await submitAction(createReportAction(services));

  setState(false);
  setState(true);
  await advanceTime();

  expect(requests).toHaveLength(2);
});

describe('a request that spans a suspension of the app', () => {
  function toggleAppFocus() {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  }

  /** Returns the requests sent after the one that `startRequest` causes. */
  async function resolveResponseAfterBackground(startRequest, response) {
    const deferredResponse = createDeferred();
    mockRoute('POST /reports', () => deferredResponse.promise);
    await startRequest();
    await advanceTime();
    toggleAppFocus();
    const { reportRequests } = mockSubmitRoutes();
    deferredResponse.resolve(response);
    await advanceTime();
    return reportRequests;
  }

  const submitReport = () => submitAction(createReportAction(services));

  it('is repeated at once if a first attempt was lost', async () => {
    const requests = await resolveResponseAfterBackground(
      submitReport,
      Response.error(),
    );

    expect(requests).toHaveLength(1);
  });

  it('is repeated at once if an expedited retry was lost', async () => {
    mockRoute('POST /reports', () => Response.error());
    await submitReport();

    const requests = await resolveResponseAfterBackground(
      toggleAppFocus,
      Response.error(),
    );

    expect(requests).toHaveLength(1);
  });

  it('does not shorten a longer backoff', async () => {
    mockRoute('POST /reports', () => Response.error());
    await submitReport();
    await advanceTime(30_000);
    const [{ nextAttemptAt }] = getOutboxItems();

    toggleAppFocus();
    focusManager.setFocused(false);
    await advanceTime();

    expect(getOutboxItems()).toMatchObject([{ attempts: 2, nextAttemptAt }]);
  });

  it('is not repeated after a 429', async () => {
    const requests = await resolveResponseAfterBackground(
      submitReport,
      buildErrorResponse(429, 'report_limit_reached', { retryAfterS: 60 }),
    );

    expect(requests).toHaveLength(0);
  });
});

describe('in the background', () => {
  beforeEach(() => focusManager.setFocused(false));

  it('uses no attempt for lost requests', async () => {
    mockRoute('POST /reports', () => Response.error());

    await submitAction(createReportAction(services));
    await advanceTime(30_000);

    expect(getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it('waits before it repeats a lost request', async () => {
    const requests = mockRoute('POST /reports', () => Response.error());

    await submitAction(createReportAction(services));
    await advanceTime(29_000);

    expect(requests).toHaveLength(1);
  });
});

it('uses no attempt for an expedited retry', async () => {
  mockRoute('POST /reports', () => Response.error());
  await submitAction(createReportAction(services));

  for (let launchIndex = 0; launchIndex < 4; launchIndex++) {
    stopOutbox();
    stopOutbox = await launchOutbox(services);
    await advanceTime(1000);
  }

  expect(getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 1 }]);
});

it('waits for the retryAfterS of a 429 even after reconnecting', async () => {
  const requests = mockRoute(
    'POST /reports',
    buildErrorResponse(429, 'report_limit_reached', { retryAfterS: 3600 }),
  );
  await submitAction(createReportAction(services));

  services.connectivity.setOnline(false);
  services.connectivity.setOnline(true);
  await advanceTime(HOUR_MS - 1);
  const requestCountBefore = requests.length;
  await advanceTime(1);

  expect([requestCountBefore, requests.length]).toEqual([1, 2]);
});

it('posts a failed report on a manual retry', async () => {
  mockRoute('POST /reports', buildErrorResponse(403, 'account_suspended'));
  await submitAction(createReportAction(services));
  mockSubmitRoutes();

  await retryOutboxItem(getOutboxItems()[0]);
  await advanceTime();

  expect(getOutboxItems()).toEqual([]);
});
