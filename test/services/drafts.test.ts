import { discardDraft, moveReportToDraft } from '../../src/services/drafts';
import { getOutboxItems } from '../../src/stores/outboxStore';
import { getDraft, setDraft } from '../../src/stores/draftStore';
import { buildUser } from '../support/factories';
import { createReportAction } from '../support/outbox';
import { renderApp } from '../support/renderApp';
import { rejectWritesWhileFilesExist } from '../support/storedState';
import { createServicesWithWork } from './storedWork';

it('keeps the files of a report that a failed write left in both stores', async () => {
  const services = await renderApp({
    user: buildUser(),
    services: createServicesWithWork(),
  });
  const item = getOutboxItems().find(({ action }) => action.kind === 'report');
  await setDraft(item.userId, { ...item.action, step: 'review' });

  await moveReportToDraft(item, item.action);

  expect(await services.files.listFileNames()).toContain('unsent.jpg');
});

it('discards a draft from a disk that its files fill', async () => {
  const user = buildUser();
  const services = await renderApp({ user });
  const action = createReportAction(services);
  await setDraft(user.id, { ...action, step: 'review' });
  rejectWritesWhileFilesExist(services);

  await discardDraft(user.id);

  expect(services.storage.valuesByKey.get('dawuro.drafts')).not.toContain(
    action.reportId,
  );
});

it('edits a report without its files from the media step', async () => {
  const services = await renderApp({
    user: buildUser(),
    services: createServicesWithWork(),
  });
  const item = getOutboxItems().find(({ action }) => action.kind === 'report');
  services.files.bytesByUri.clear();

  await moveReportToDraft(item, item.action);

  expect(getDraft(item.userId)).toMatchObject({
    step: 'media',
    media: [],
    details: item.action.details,
  });
});
