import BlobUtil from 'react-native-blob-util';
import { files } from '../../../src/services/native/files';
import { storedFiles } from './support/blobUtilMock';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));

beforeEach(() => jest.clearAllMocks());

it('lists no files on a first launch', async () => {
  expect(await files.listFileNames()).toEqual([]);
});

it('excludes the media directory from iOS backups', async () => {
  await files.appendBytes('a.jpg', Uint8Array.of(1));

  expect(BlobUtil.ios.excludeFromBackupKey).toHaveBeenCalledWith(
    '/documents/media',
  );
});

it('rejects when the media directory cannot be created', async () => {
  jest.spyOn(BlobUtil.fs, 'mkdir').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(files.appendBytes('a.jpg', Uint8Array.of(1))).rejects.toThrow(
    'ENOSPC',
  );
});

it.each(['file:///cache/my%20clip.mp4', 'file:/cache/my%20clip.mp4'])(
  'moves %s into the media directory',
  async uri => {
    storedFiles.set('/cache/my clip.mp4', Buffer.of(1));

    await files.moveFile(uri, 'a.mp4');

    expect([...storedFiles.keys()]).toEqual(['/documents/media/a.mp4']);
  },
);

it('overwrites the destination of a move', async () => {
  await files.appendBytes('a.mp4', Uint8Array.of(1));
  storedFiles.set('/cache/clip.mp4', Buffer.of(2, 3));

  await files.moveFile('file:///cache/clip.mp4', 'a.mp4');

  expect(await files.getSizeBytes(files.getUri('a.mp4'))).toBe(2);
});

it('assembles a file from bytes and ranges', async () => {
  storedFiles.set('/cache/clip.mp4', Buffer.of(0, 1, 2, 3));

  await files.appendBytes('a.mp4', Uint8Array.of(255));
  await files.appendRange('a.mp4', 'file:///cache/clip.mp4', 1, 3);

  expect(storedFiles.get('/documents/media/a.mp4')).toEqual(
    Buffer.of(255, 1, 2),
  );
});

it('reads a range that excludes its end', async () => {
  storedFiles.set('/cache/clip.mp4', Buffer.of(0, 1, 2, 3));

  expect(await files.readRange('file:///cache/clip.mp4', 1, 3)).toEqual(
    Uint8Array.of(1, 2),
  );
});

it('makes no existence check when it reads a range', async () => {
  storedFiles.set('/cache/clip.mp4', Buffer.of(0, 1));
  jest.spyOn(BlobUtil.fs, 'exists');

  await files.readRange('file:///cache/clip.mp4', 0, 1);

  expect(BlobUtil.fs.exists).not.toHaveBeenCalled();
});

it('deletes the temporary slice when an append fails', async () => {
  storedFiles.set('/cache/clip.mp4', Buffer.of(0, 1));
  jest
    .spyOn(BlobUtil.fs, 'appendFile')
    .mockRejectedValueOnce(new Error('ENOSPC'));

  const append = files.appendRange('a.mp4', 'file:///cache/clip.mp4', 0, 1);

  await expect(append).rejects.toThrow('ENOSPC');
  expect([...storedFiles.keys()]).toEqual(['/cache/clip.mp4']);
});

it('rejects an append that wrote too few bytes', async () => {
  storedFiles.set('/cache/clip.mp4', Buffer.of(0, 1));
  await files.appendBytes('a.mp4', Uint8Array.of(255));
  jest.spyOn(BlobUtil.fs, 'appendFile').mockResolvedValueOnce(2);

  const append = files.appendRange('a.mp4', 'file:///cache/clip.mp4', 0, 2);

  await expect(append).rejects.toThrow('appended 0 bytes to a.mp4, expected 2');
});

it('resolves the deletion of a missing file', async () => {
  await expect(
    files.deleteFile('file:///cache/missing.jpg'),
  ).resolves.toBeUndefined();
});

it('rejects a deletion that leaves the file', async () => {
  storedFiles.set('/cache/a.jpg', Buffer.of(1));
  jest.spyOn(BlobUtil.fs, 'unlink').mockRejectedValueOnce(new Error('EACCES'));

  await expect(files.deleteFile('file:///cache/a.jpg')).rejects.toThrow(
    'EACCES',
  );
});

it('gives an upload part the scheme and type that Android requires', () => {
  expect(files.createUploadPart('a.jpg', 'image/jpeg')).toEqual({
    uri: 'file:///documents/media/a.jpg',
    name: 'a.jpg',
    type: 'image/jpeg',
  });
});

it.each([
  ['/cache/rn_image_picker_lib_temp_1', false],
  ['/cache/recording.m4a', false],
  ['/cache/thumbnails/poster.jpeg', false],
  ['/tmp/IMG_0001.MOV', false],
  ['/cache/image_cache/thumbnail.jpg', true],
  ['/cache/cookies.db', true],
  ['/documents/media/draft.jpg', true],
])('after deleting temporary media, %s exists: %s', async (path, expected) => {
  storedFiles.set(path, Buffer.of(1));

  await files.deleteTemporaryMedia();

  expect(storedFiles.has(path)).toBe(expected);
});
