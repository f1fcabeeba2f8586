import fc from 'fast-check';
import { enqueueOutboxItem } from '../../../src/services/outbox/outbox';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import {
  apiServer,
  buildErrorResponse,
  mockRoute,
} from '../../support/apiServer';
import {
  buildMedia,
  buildReportDetail,
  buildSession,
  createLocalMedia,
} from '../../support/factories';
import { advanceTime, installFakeClock } from '../../support/clock';
import {
  createReportAction,
  createSignedInServices,
  launchOutbox,
} from '../../support/outbox';

const LATENCY_MS = 100;
const LONGEST_BACKOFF_MS = 600_000;
const MAX_DRAIN_STEP_COUNT = 60;

const faultsArbitrary = fc.array(
  fc.constantFrom('none', 'none', 'lostRequest', 'lostResponse', 'serverError'),
  { minLength: 10, maxLength: 30 },
);
const eventsArbitrary = fc.array(
  fc.constantFrom(
    'submit',
    'disconnect',
    'reconnect',
    'restart',
    'tick',
    'tick',
  ),
  { minLength: 5, maxLength: 20 },
);

/** Records what the server applied. Each request takes the next fault. */
function mockFaultyRoutes(faults: string[]) {
  const remainingFaults = [...faults];
  const uploadedMediaIds = new Set<string>();
  const reportsById = new Map<string, { title: string; isComplete: boolean }>();

  function addFault(applyRequest) {
    return async ({ body }) => {
      const fault = remainingFaults.shift() ?? 'none';
      await new Promise(resolve => setTimeout(resolve, LATENCY_MS));
      if (fault === 'serverError') {
        return buildErrorResponse(503, 'service_unavailable');
      }
      const response = fault !== 'lostRequest' && applyRequest(body);
      return fault === 'none' ? response : Response.error();
    };
  }

  apiServer.resetHandlers();
  mockRoute('POST /auth/refresh', buildSession());
  mockRoute(
    'POST /media',
    addFault(({ id }) => {
      uploadedMediaIds.add(id);
      return buildMedia();
    }),
  );
  mockRoute(
    'POST /reports',
    addFault(({ id, title, mediaIds }) => {
      const isComplete =
        mediaIds.length === 2 &&
        mediaIds.every(mediaId => uploadedMediaIds.has(mediaId));
      reportsById.set(id, { title, isComplete });
      return buildReportDetail({ id });
    }),
  );
  return reportsById;
}

/** Copies what is on disk at this instant. The old process's later writes are lost. */
function copyDevice({ storage, files, connectivity }) {
  const copy = createSignedInServices();
  storage.valuesByKey.forEach((value, key) =>
    copy.storage.valuesByKey.set(key, value),
  );
  files.bytesByUri.forEach((bytes, uri) =>
    copy.files.bytesByUri.set(uri, bytes),
  );
  copy.connectivity.setOnline(connectivity.isOnline());
  return copy;
}

async function runEvents(events: string[]) {
  const submittedTitles: string[] = [];
  let services = createSignedInServices();
  let stopOutbox = await launchOutbox(services);

  const eventHandlers = {
    disconnect: () => services.connectivity.setOnline(false),
    reconnect: () => services.connectivity.setOnline(true),
    tick: () => advanceTime(LATENCY_MS),
    async submit() {
      const media = [createLocalMedia(services), createLocalMedia(services)];
      const action = createReportAction(services, { media });
      action.details.title = `Report ${submittedTitles.length}`;
      await enqueueOutboxItem(action);
      submittedTitles.push(action.details.title);
    },
    async restart() {
      services = copyDevice(services);
      stopOutbox();
      await advanceTime(LATENCY_MS);
      stopOutbox = await launchOutbox(services);
    },
  };
  for (const event of ['submit', ...events, 'reconnect']) {
    await eventHandlers[event]();
    await advanceTime();
  }

  const hasPendingItem = () =>
    getOutboxItems().some(({ state }) => state !== 'failed');
  for (
    let stepIndex = 0;
    stepIndex < MAX_DRAIN_STEP_COUNT && hasPendingItem();
    stepIndex++
  ) {
    const isUploading = getOutboxItems().some(
      ({ state }) => state === 'uploading',
    );
    await advanceTime(isUploading ? LATENCY_MS : LONGEST_BACKOFF_MS);
  }
  stopOutbox();
  return { submittedTitles, fileNames: await services.files.listFileNames() };
}

it('posts each report exactly once, or shows it as failed with its files', async () => {
  installFakeClock();

  await fc.assert(
    fc.asyncProperty(
      faultsArbitrary,
      eventsArbitrary,
      async (faults, events) => {
        const reportsById = mockFaultyRoutes(faults);

        const { submittedTitles, fileNames } = await runEvents(events);

        for (const title of submittedTitles) {
          const posts = [...reportsById.values()].filter(
            report => report.title === title,
          );
          const item = getOutboxItems().find(
            ({ action }) => action.details.title === title,
          );
          if (item) {
            expect(item.state).toBe('failed');
            expect(fileNames).toEqual(
              expect.arrayContaining(
                item.action.media.map(media => media.fileName),
              ),
            );
            expect(posts.length).toBeLessThanOrEqual(item.wasSent ? 1 : 0);
          } else {
            expect(posts).toEqual([{ title, isComplete: true }]);
          }
        }
      },
    ),
    { seed: 20270109, numRuns: 40 },
  );
});
