import { act } from '@testing-library/react-native';
import { signOut } from '../../src/services/signOut';
import { useDraftStore } from '../../src/stores/draftStore';
import { buildUser } from '../support/factories';
import { renderApp } from '../support/renderApp';
import { createServicesWithWork } from './storedWork';

it("removes the account's text and files at sign-out", async () => {
  const services = await renderApp({
    user: buildUser(),
    services: createServicesWithWork(),
  });

  await act(signOut);

  const storedText = [
    ...services.storage.valuesByKey.values(),
    ...services.secureStorage.valuesByKey.values(),
  ].join();
  expect(storedText).not.toMatch(
    /Burst pipe|Ɛkwan|Still flooded|Drained|Two potholes|refresh-token/,
  );
  expect(await services.files.listFileNames()).toEqual([]);
});

it("deletes the account's files when its draft cannot be written", async () => {
  const services = await renderApp({
    user: buildUser(),
    services: createServicesWithWork(),
  });
  services.storage.setItem.mockImplementation(async key => {
    if (key === useDraftStore.persist.getOptions().name) {
      throw new Error('disk full');
    }
  });

  await act(signOut);

  expect(await services.files.listFileNames()).toEqual([]);
});
