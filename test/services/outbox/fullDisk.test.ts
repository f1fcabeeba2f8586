import {
  discardOutboxItem,
  retryOutboxItem,
} from '../../../src/services/outbox/outbox';
import { getOutboxItems } from '../../../src/stores/outboxStore';
import {
  enqueueToast,
  useActiveToastStore,
} from '../../../src/stores/toastStore';
import { mockRoute } from '../../support/apiServer';
import { advanceTime, installFakeClock } from '../../support/clock';
import { buildReportDetail } from '../../support/factories';
import {
  createReportAction,
  createSignedInServices,
  launchOutbox,
  mockSubmitRoutes,
  submitAction,
} from '../../support/outbox';
import { rejectWritesWhileFilesExist } from '../../support/storedState';

const REPORT = { reportId: 'report-1', reportTitle: 'Burst pipe' };

let services, stopOutbox;

beforeEach(async () => {
  installFakeClock();
  services = createSignedInServices();
  mockSubmitRoutes();
  stopOutbox = await launchOutbox(services);
});
afterEach(() => stopOutbox());

it('rejects an action that cannot be stored', async () => {
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  await expect(submitAction(createReportAction(services))).rejects.toThrow(
    'disk full',
  );
  expect(getOutboxItems()).toEqual([]);
});

it('announces a posted report although the disk has filled meanwhile', async () => {
  mockRoute('POST /reports', () => {
    services.storage.setItem.mockRejectedValue(new Error('disk full'));
    return buildReportDetail();
  });

  await submitAction(createReportAction(services));

  expect(useActiveToastStore.getState().toast?.message).toBe(
    'Your report is posted.',
  );
});

it('keeps an earlier refusal on screen when an attempt cannot be stored', async () => {
  services.connectivity.setOnline(false);
  await submitAction({ kind: 'confirm', ...REPORT });
  enqueueToast('Refused', 'error');
  services.storage.setItem.mockRejectedValue(new Error('disk full'));

  services.connectivity.setOnline(true);
  await advanceTime();

  expect(useActiveToastStore.getState()).toMatchObject({
    toast: { message: 'Refused' },
    queuedToasts: [{ message: expect.stringMatching(/^Could not save/) }],
  });
});

it('discards a report from a disk that its files fill', async () => {
  services.connectivity.setOnline(false);
  const action = createReportAction(services);
  await submitAction(action);
  rejectWritesWhileFilesExist(services);

  await discardOutboxItem(getOutboxItems()[0]);

  expect(services.storage.valuesByKey.get('dawuro.outbox')).not.toContain(
    action.reportId,
  );
});

describe('a queued confirmation on a full disk', () => {
  const FAILED_ITEM = { state: 'failed', lastError: 'storage_error' };

  beforeEach(async () => {
    services.connectivity.setOnline(false);
    await submitAction({ kind: 'confirm', ...REPORT });
    services.storage.setItem.mockRejectedValue(new Error('disk full'));
    services.connectivity.setOnline(true);
    await advanceTime();
  });

  it('stays in the outbox with the reason', () => {
    expect(getOutboxItems()).toMatchObject([FAILED_ITEM]);
  });

  it('fails again on Retry instead of waiting', async () => {
    await retryOutboxItem(getOutboxItems()[0]);
    await advanceTime();

    expect(getOutboxItems()).toMatchObject([FAILED_ITEM]);
  });

  it('says so if its Discard cannot be stored', async () => {
    await discardOutboxItem(getOutboxItems()[0]);

    expect(useActiveToastStore.getState().toast?.message).toMatch(
      /^Could not discard this/,
    );
  });

  it('stays listed if its Discard cannot be stored', async () => {
    await discardOutboxItem(getOutboxItems()[0]);

    expect(getOutboxItems()).toMatchObject([
      { state: 'failed', lastError: 'discard_error' },
    ]);
  });
});
