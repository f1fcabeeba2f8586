import { act } from '@testing-library/react-native';
import { signOut } from '../../src/services/signOut';
import { buildUser } from '../support/factories';
import { renderApp } from '../support/renderApp';
import {
  rejectOutboxWrites,
  rejectWritesWhileFilesExist,
} from '../support/storedState';
import { createServicesWithWork } from './storedWork';

const ACCOUNT_TEXT_PATTERN =
  /Burst pipe|Ɛkwan|Still flooded|Drained|Two potholes|refresh-token/;

let services;

beforeEach(async () => {
  services = await renderApp({
    user: buildUser(),
    services: createServicesWithWork(),
  });
});

function readStoredText() {
  return [
    ...services.storage.valuesByKey.values(),
    ...services.secureStorage.valuesByKey.values(),
  ].join();
}

describe.each([
  ['with free disk space', false],
  ['on a disk that its files fill', true],
])('sign-out %s', (_, isDiskFull) => {
  beforeEach(() => {
    if (isDiskFull) {
      rejectWritesWhileFilesExist(services);
    }
  });

  it("removes the account's text", async () => {
    await act(signOut);

    expect(readStoredText()).not.toMatch(ACCOUNT_TEXT_PATTERN);
  });

  it("deletes the account's files", async () => {
    await act(signOut);

    expect(await services.files.listFileNames()).toEqual([]);
  });
});

it('deletes shared files even if the outbox cannot be written', async () => {
  rejectOutboxWrites(services);

  await act(signOut);

  expect(services.sharing.deleteSharedFiles).toHaveBeenCalled();
});

it('deletes temporary media', async () => {
  services.files.deleteTemporaryMedia.mockClear();

  await act(signOut);

  expect(services.files.deleteTemporaryMedia).toHaveBeenCalledTimes(1);
});
