import { capturePhotos } from '../../../src/services/media/capture';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import { endSession, startSession } from '../../../src/stores/sessionStore';
import { useActiveToastStore } from '../../../src/stores/toastStore';
import { buildErrorResponse, mockRoute } from '../../support/apiServer';
import {
  buildReportDetail,
  buildSession,
  buildUser,
} from '../../support/factories';
import { stubPickedPhotos } from '../../support/mediaFiles';
import { advanceTime, installFakeClock } from '../../support/clock';
import {
  createReportAction,
  createSignedInServices,
  launchOutbox,
  mockSubmitRoutes,
  submitAction,
  UNAVAILABLE_RESPONSE,
} from '../../support/outbox';

const REPORT = { reportId: 'report-1', reportTitle: 'Burst pipe' };

let services, stopOutbox, reportRequests;

beforeEach(async () => {
  installFakeClock();
  services = createSignedInServices();
  ({ reportRequests } = mockSubmitRoutes());
  stopOutbox = await launchOutbox(services);
});
afterEach(() => stopOutbox());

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
    await submitAction(createReportAction(services));

    expect(reportRequests).toHaveLength(1);
    expect(getOutboxItems()).toEqual([]);
  });

  it('has its local files deleted', async () => {
    await submitAction(createReportAction(services));

    expect(await services.files.listFileNames()).toEqual([]);
  });

  it('has held the screen on only for its upload', async () => {
    await submitAction(createReportAction(services));

    const [{ value: releaseWakeLock }] = services.acquireWakeLock.mock.results;
    expect(releaseWakeLock).toHaveBeenCalledTimes(1);
  });

  it('is announced to the user', async () => {
    await submitAction(createReportAction(services));

    expect(useActiveToastStore.getState().toast?.message).toBe(
      'Your report is posted.',
    );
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
    await submitAction(createReportAction(services));

    expect(getOutboxItems()).toMatchObject([
      { action: refusedAction, state: 'failed', lastError: 'outside_ghana' },
    ]);
  });

  it('drops a refused confirmation with a message that names its report', async () => {
    mockRoute(
      'POST /reports/:id/confirm',
      buildErrorResponse(403, 'own_report'),
    );

    await submitAction({ kind: 'confirm', ...REPORT });

    expect(getOutboxItems()).toEqual([]);
    expect(useActiveToastStore.getState().toast).toMatchObject({
      message: 'You cannot confirm your own report.',
      caption: REPORT.reportTitle,
    });
  });

  it('keeps the message of a refusal when the next item posts', async () => {
    mockRoute(
      'POST /reports/:id/confirm',
      buildErrorResponse(403, 'own_report'),
    );
    await submitAction({ kind: 'confirm', ...REPORT });

    await submitAction(createReportAction(services));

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
});

describe('order', () => {
  it('holds an item behind an earlier one for the same report', async () => {
    mockRoute('POST /reports/:id/follow', UNAVAILABLE_RESPONSE);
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

    await submitAction(createReportAction(services));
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
    await submitAction(createReportAction(services));
    endSession();
    services.connectivity.setOnline(true);

    startSession(buildSession({ user: buildUser({ id }) }));
    await advanceTime();

    expect(reportRequests).toHaveLength(expectedRequestCount);
  });
});
