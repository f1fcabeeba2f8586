import { createFakeServices } from '../../fakes/services';
import { buildUser } from '../../support/factories';
import { buildOutboxItem, createReportAction } from '../../support/outbox';
import { renderApp } from '../../support/renderApp';
import { writeStoredState } from '../../support/storedState';

export function renderSegment(
  segment = 'mine',
  services = createFakeServices(),
) {
  return renderApp({
    user: buildUser(),
    route: 'Tabs',
    params: { screen: 'MyReports', params: { segment } },
    services,
  });
}

export function renderFailedReport(fields = {}) {
  const services = createFakeServices();
  const action = createReportAction(services);
  writeStoredState(services.storage, 'dawuro.outbox', {
    items: [
      buildOutboxItem(action, {
        state: 'failed',
        lastError: 'validation_failed',
        ...fields,
      }),
    ],
    uploadedMediaIds: [action.media[0].id],
  });
  return renderSegment('mine', services);
}
