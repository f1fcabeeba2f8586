import { createVideoThumbnail, Image, Video } from 'react-native-compressor';
import { compressor } from '../../../src/services/native/compressor';
import { storedFiles } from './support/blobUtilMock';
import { setPlatform } from './support/platform';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-compressor', () => ({
  Image: { compress: jest.fn() },
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
  createVideoThumbnail: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

describe('compressPhoto', () => {
  it('decodes base64 that has Android line breaks', async () => {
    storedFiles.set('/cache/a.jpg', Buffer.of(1));
    Image.compress.mockResolvedValue('/9j/\n2Q==\n');

    expect(await compressor.compressPhoto('file:///cache/a.jpg')).toEqual(
      Uint8Array.of(0xff, 0xd8, 0xff, 0xd9),
    );
  });

  it.each([
    ['ios', 'base64', 'AQ=='],
    ['android', 'uri', 'file:///cache/a.jpg'],
  ])(
    'on %s passes the photo as %s',
    async (platform, input, expectedSource) => {
      setPlatform(platform);
      storedFiles.set('/cache/a.jpg', Buffer.of(1));
      Image.compress.mockResolvedValue('');

      await compressor.compressPhoto('file:///cache/a.jpg');

      expect(Image.compress.mock.lastCall).toMatchObject([
        expectedSource,
        { input },
      ]);
    },
  );

  it.each(['missing.jpg', 'empty.jpg'])(
    'rejects %s without calling the library',
    async fileName => {
      storedFiles.set('/cache/empty.jpg', Buffer.alloc(0));

      await expect(
        compressor.compressPhoto('file:///cache/' + fileName),
      ).rejects.toThrow(fileName);
      expect(Image.compress).not.toHaveBeenCalled();
    },
  );
});

describe('compressVideo', () => {
  function compressVideo({
    signal = new AbortController().signal,
    onProgress = jest.fn(),
  } = {}) {
    return compressor.compressVideo('file:///cache/a.mov', {
      signal,
      onProgress,
    });
  }

  it('resolves the URI of the output', async () => {
    Video.compress.mockResolvedValue('file:///cache/b.mp4');

    expect(await compressVideo()).toBe('file:///cache/b.mp4');
  });

  it('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    Video.compress.mockImplementation(async (_uri, _options, reportProgress) =>
      reportProgress(0.4),
    );

    await compressVideo({ onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });

  it('rejects when the encoder fails', async () => {
    Video.compress.mockRejectedValue(new Error('no video track'));

    await expect(compressVideo()).rejects.toThrow('no video track');
  });

  it('cancels the encoder when the signal aborts', async () => {
    const controller = new AbortController();
    Video.compress.mockImplementation((_uri, { getCancellationId }) => {
      getCancellationId('job-1');
      return new Promise(() => {});
    });
    const compression = compressVideo({ signal: controller.signal });

    controller.abort();

    await expect(compression).rejects.toThrow('aborted');
    expect(Video.cancelCompression).toHaveBeenCalledWith('job-1');
  });

  it('does not start with an aborted signal', async () => {
    await expect(
      compressVideo({ signal: AbortSignal.abort() }),
    ).rejects.toThrow('aborted');
    expect(Video.compress).not.toHaveBeenCalled();
  });
});

it.each(['file:///cache/poster.jpg', '/cache/poster.jpg'])(
  'returns a URI for the poster path %s',
  async path => {
    createVideoThumbnail.mockResolvedValue({ path });

    expect(await compressor.createVideoPoster('file:///cache/a.mp4')).toBe(
      'file:///cache/poster.jpg',
    );
  },
);
