import { createFakeServices } from '../fakes/services';
import { createLocalMedia } from '../support/factories';
import storedVersion1 from './storedVersion1.json';

/** A phone that holds a draft and an unsent report, as format version 1 wrote them. */
export function createServicesWithWork() {
  const services = createFakeServices();
  services.connectivity.setOnline(false);
  for (const [key, value] of Object.entries(storedVersion1)) {
    services.storage.valuesByKey.set(key, JSON.stringify(value));
  }
  createLocalMedia(services, { fileName: 'draft.m4a' });
  createLocalMedia(services, { fileName: 'unsent.jpg' });
  return services;
}
