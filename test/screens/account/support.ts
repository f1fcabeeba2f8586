import { waitFor } from '@testing-library/react-native';
import { rootNavigation } from '../../../src/navigation/rootNavigation';
import { createFakeServices } from '../../fakes/services';
import { buildOutboxItem, createReportAction } from '../../support/outbox';
import { writeStoredState } from '../../support/storedState';

export const ACCOUNT_TAB = { route: 'Tabs', params: { screen: 'Account' } };

export function createServicesWithUnsentReport() {
  const services = createFakeServices();
  writeStoredState(services.storage, 'dawuro.outbox', {
    items: [buildOutboxItem(createReportAction(services), { state: 'failed' })],
    uploadedMediaIds: [],
  });
  return services;
}

export function waitForScreenToClose() {
  return waitFor(() =>
    expect(rootNavigation.getRootState().routes).toHaveLength(1),
  );
}
