import Clipboard from '@react-native-clipboard/clipboard';
import { Share } from 'react-native';
import FileShare from 'react-native-share';
import { sharing } from '../../../src/services/native/sharing';
import { storedFiles } from './support/blobUtilMock';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));

const file = {
  fileName: 'data.json',
  mimeType: 'application/json',
  text: '"Ɔdɔ Street"',
};

it('shares text through the system sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

  await sharing.shareText('Report 4821');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Report 4821' });
});

it('copies text to the clipboard', async () => {
  await sharing.copyText('Report 4821');

  expect(Clipboard.setString).toHaveBeenCalledWith('Report 4821');
});

it('shares a UTF-8 file from the cache directory', async () => {
  await sharing.shareFile(file);

  expect(storedFiles.get('/cache/shared/data.json').toString()).toBe(file.text);
  expect(FileShare.open.mock.lastCall[0]).toMatchObject({
    url: 'file:///cache/shared/data.json',
    type: 'application/json',
  });
});

it('deletes the files that it shared', async () => {
  await sharing.shareFile(file);

  await sharing.deleteSharedFiles();

  expect([...storedFiles.keys()]).toEqual([]);
});

it('resolves when the file sheet is dismissed', async () => {
  FileShare.open.mockImplementationOnce(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
  });

  await expect(sharing.shareFile(file)).resolves.toBeUndefined();
});
