import { focusManager } from '@tanstack/react-query';
import { HttpResponse } from 'msw';
import { capturePhotos } from '../../../src/services/media/capture';
import {
  enqueueOutboxItem,
  retryOutboxItem,
} from '../../../src/services/outbox/outbox';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { endSession, startSession } from '../../../src/stores/sessionStore';
import { useActiveToastStore } from '../../../src/stores/toastStore';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import {
  buildMedia,
  buildReportDetail,
  buildSession,
  buildUser,
  createLocalMedia,
} from '../../support/factories';
import { stubPickedPhotos } from '../../support/mediaFiles';
import { advanceTime, installFakeClock } from '../../support/clock';
import {
  createReportAction,
  createSignedInServices,
  launchOutbox,
  mockSubmitRoutes,
} from '../../support/outbox';

const REPORT = { reportId: 'report-1', reportTitle: 'Burst pipe' };
const UNAVAILABLE = buildErrorResponse(503, 'service_unavailable');
const HOUR_MS = 3_600_000;

let services, stopOutbox, uploadRequests, reportRequests;

beforeEach(async () => {
  installFakeClock();
  services = createSignedInServices();
  ({ uploadRequests, reportRequests } = mockSubmitRoutes());
  stopOutbox = await launchOutbox(services);
});
afterEach(() => stopOutbox());

async function submitAction(action = createReportAction(services)) {
  await enqueueOutboxItem(action);
  await advanceTime();
}

function clearCacheDirectory() {
  for (const uri of services.files.bytesByUri.keys()) {
    if (uri.startsWith('file:///cache/')) {
      services.files.bytesByUri.delete(uri);
    }
  }
}

it('posts two queued photos after the OS clears the cache directory', async () => {
  const media = [];
  stubPickedPhotos(services, 2);
  await capturePhotos('gallery', 2, {
    signal: new AbortController().signal,
    onProgress: jest.fn(),
    onCaptured: photos => media.push(...photos),
  });
  services.connectivity.setOnline(false);
  await submitAction(createReportAction(services, { media }));

  clearCacheDirectory();
  services.connectivity.setOnline(true);
  await advanceTime();

  expect(reportRequests).toMatchObject([
    { body: { mediaIds: [media[0].id, media[1].id] } },
  ]);
});

describe('a posted report', () => {
  it('leaves the outbox', async () => {
    await submitAction();

    expect(reportRequests).toHaveLength(1);
    expect(getOutboxItems()).toEqual([]);
  });

  it('has its local files deleted', async () => {
    await submitAction();

    expect(await services.files.listFileNames()).toEqual([]);
  });

  it('has held the screen on only for its upload', async () => {
    await submitAction();

    const [{ value: releaseWakeLock }] = services.acquireWakeLock.mock.results;
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  it('is announced to the user', async () => {
    await submitAction();

    expect(useActiveToastStore.getState().toast?.message).toBe(
      'Your report is posted.',
    );
  });
});

describe('retries', () => {
  it('waits 30 s, 2 min and 10 min, then fails', async () => {
    const requestTimesS: number[] = [];
    const startTime = Date.now();
    mockRoute('POST /reports', () => {
      requestTimesS.push((Date.now() - startTime) / 1000);
      return UNAVAILABLE;
    });

    await submitAction();
    for (let stepIndex = 0; stepIndex < 150; stepIndex++) {
      await advanceTime(10_000);
    }

    expect(requestTimesS).toEqual([0, 30, 150, 750]);
    expect(getOutboxItems()).toMatchObject([{ state: 'failed' }]);
  });

  it('does not send an uploaded file again', async () => {
    const media = [createLocalMedia(services), createLocalMedia(services)];
    const requests = mockRoute('POST /media', () =>
      requests.length === 2 ? UNAVAILABLE : buildMedia(),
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

    await submitAction();

    expect(uploadRequests).toHaveLength(2);
    expect(getOutboxItems()).toEqual([]);
  });

  it('queues a stalled upload again after 30 s', async () => {
    mockRoute('POST /media', () => new Promise(() => {}));

    await submitAction();
    await advanceTime(29_999);
    expect(getOutboxItems()).toMatchObject([{ state: 'uploading' }]);
    await advanceTime(1);

    expect(getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 1 }]);
  });

  it('uses no attempt when the connection drops during an upload', async () => {
    mockRoute('POST /media', () => new Promise(() => {}));

    await submitAction();
    services.connectivity.setOnline(false);
    await advanceTime(HOUR_MS);

    expect(getOutboxItems()).toMatchObject([{ state: 'queued', attempts: 0 }]);
  });

  it.each([
    ['reconnecting', value => services.connectivity.setOnline(value)],
    ['foregrounding', value => focusManager.setFocused(value)],
  ])('retries at once on %s', async (_, setState) => {
    const requests = mockRoute('POST /reports', () => HttpResponse.error());
    await submitAction();

    setState(false);
    setState(true);
    await advanceTime();

    expect(requests).toHaveLength(2);
  });

  it('uses no attempt for a retry that was brought forward', async () => {
    mockRoute('POST /reports', () => HttpResponse.error());
    await submitAction();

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
    await submitAction();

    services.connectivity.setOnline(false);
    services.connectivity.setOnline(true);
    await advanceTime(HOUR_MS - 1);
    const requestCountBefore = requests.length;
    await advanceTime(1);

    expect([requestCountBefore, requests.length]).toEqual([1, 2]);
  });

  it('posts a failed report on a manual retry', async () => {
    mockRoute('POST /reports', buildErrorResponse(403, 'account_suspended'));
    await submitAction();
    mockSubmitRoutes();

    await retryOutboxItem(getOutboxItems()[0]);
    await advanceTime();

    expect(getOutboxItems()).toEqual([]);
  });
});

describe('refusals', () => {
  it('fails a refused report and posts the one behind it', async () => {
    const refusedAction = createReportAction(services);
    mockRoute('POST /reports', ({ body }) =>
      body.id === refusedAction.reportId
        ? buildErrorResponse(422, 'outside_ghana')
        : buildReportDetail(),
    );

    await submitAction(refusedAction);
    await submitAction();

    expect(getOutboxItems()).toMatchObject([
      { action: refusedAction, state: 'failed', lastError: 'outside_ghana' },
    ]);
  });

  it('drops a refused confirmation with a message', async () => {
    mockRoute(
      'POST /reports/:id/confirm',
      buildErrorResponse(403, 'own_report'),
    );

    await submitAction({ kind: 'confirm', ...REPORT });

    expect(getOutboxItems()).toEqual([]);
    expect(useActiveToastStore.getState().toast?.message).toBe(
      'You cannot confirm your own report.',
    );
  });

  it('counts "already confirmed" as success', async () => {
    mockRoute(
      'POST /reports/:id/confirm',
      buildErrorResponse(409, 'already_confirmed'),
    );

    await submitAction({ kind: 'confirm', ...REPORT });

    expect(getOutboxItems()).toEqual([]);
    expect(useActiveToastStore.getState().toast).toBeNull();
  });

  it('rejects an action that cannot be stored', async () => {
    services.storage.setItem.mockRejectedValue(new Error('disk full'));

    await expect(submitAction()).rejects.toThrow('disk full');
    expect(getOutboxItems()).toEqual([]);
  });
});

describe('order', () => {
  it('holds an item behind an earlier one for the same report', async () => {
    mockRoute('POST /reports/:id/follow', UNAVAILABLE);
    const unfollowRequests = mockRoute(
      'DELETE /reports/:id/follow',
      buildReportDetail(),
    );

    await submitAction({ kind: 'follow', ...REPORT });
    await submitAction({ kind: 'unfollow', ...REPORT });

    expect(unfollowRequests).toEqual([]);
  });

  it('does not hold an item behind the upload of another report', async () => {
    mockRoute('POST /media', () => new Promise(() => {}));
    const followRequests = mockRoute(
      'POST /reports/:id/follow',
      buildReportDetail(),
    );

    await submitAction();
    await submitAction({ kind: 'follow', ...REPORT });

    expect(followRequests).toHaveLength(1);
  });
});

describe('after the session ends', () => {
  it.each([
    ['sends the item when its user signs in', 'user-1', 1],
    ['does not send the item when another user signs in', 'user-2', 0],
  ])('%s', async (_, id, expectedRequestCount) => {
    services.connectivity.setOnline(false);
    await submitAction();
    endSession();
    services.connectivity.setOnline(true);

    startSession(buildSession({ user: buildUser({ id }) }));
    await advanceTime();

    expect(reportRequests).toHaveLength(expectedRequestCount);
  });
});
