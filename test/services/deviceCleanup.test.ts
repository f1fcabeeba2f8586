import { getDraft } from '../../src/stores/draftStore';
import { getOutboxItems } from '../../src/stores/outboxStore';
import { buildUser, createLocalMedia } from '../support/factories';
import { buildOutboxItem, createReportAction } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { writeStoredState } from '../support/storedState';
import { createServicesWithWork } from './storedWork';

const user = buildUser();

it('deletes only the files that nothing refers to', async () => {
  const services = createServicesWithWork();
  createLocalMedia(services, { fileName: 'orphan.jpg' });

  await renderApp({ services });

  expect(await services.files.listFileNames()).toEqual([
    'draft.m4a',
    'unsent.jpg',
  ]);
});

it('deletes the temporary media that an earlier process left', async () => {
  const { files } = await renderApp();

  expect(files.deleteTemporaryMedia).toHaveBeenCalledTimes(1);
});

it('drops a draft that is already in the outbox', async () => {
  const services = createServicesWithWork();
  const { valuesByKey } = services.storage;
  valuesByKey.set(
    'dawuro.drafts',
    valuesByKey.get('dawuro.drafts').replace('report-1', 'report-2'),
  );

  await renderApp({ user, services });

  expect(getDraft(user.id)).toBeUndefined();
  expect(getOutboxItems()).toHaveLength(1);
});

describe('a launch that finds no files', () => {
  let services;

  beforeEach(() => {
    services = createServicesWithWork();
    services.files.bytesByUri.clear();
  });

  it('returns the draft to its media step', async () => {
    await renderApp({ user, services });

    expect(getDraft(user.id)).toMatchObject({ step: 'media', media: [] });
  });

  it('fails a report that has a file to upload', async () => {
    await renderApp({ user, services });

    expect(getOutboxItems()).toMatchObject([
      { state: 'failed', lastError: 'file_missing' },
    ]);
  });

  it.each([
    ['keeps a queued report whose files are uploaded', 'queued', null],
    [
      'names the cause on a failed report whose files are uploaded',
      'failed',
      'file_missing',
    ],
  ])('%s', async (_case, state, expectedError) => {
    const action = createReportAction(services);
    services.files.bytesByUri.clear();
    writeStoredState(services.storage, 'dawuro.outbox', {
      items: [buildOutboxItem(action, { state })],
      uploadedMediaIds: [action.media[0].id],
    });

    await renderApp({ user, services });

    expect(getOutboxItems()).toMatchObject([
      { state, lastError: expectedError },
    ]);
  });
});
