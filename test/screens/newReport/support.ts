import { createFakeServices } from '../../fakes/services';
import { buildUser } from '../../support/factories';
import { createReportAction } from '../../support/outbox';
import { renderApp } from '../../support/renderApp';
import { writeStoredState } from '../../support/storedState';

export const user = buildUser();

export function renderStep(step, fields = {}, services = createFakeServices()) {
  const { reportId, media, location, details } = createReportAction(services);
  const draft = { reportId, step, media, location, details, ...fields };
  writeStoredState(services.storage, 'dawuro.drafts', {
    draftsByUserId: { [user.id]: draft },
  });
  return renderApp({ user, route: 'NewReport', services });
}
