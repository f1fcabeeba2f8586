import { AppState } from 'react-native';
import {
  capturePhotos,
  captureVideo,
} from '../../../src/services/media/capture';
import {
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
} from '../../../src/services/media/limits';
import { getMediaFileNames } from '../../../src/services/media/localMedia';
import { setServices } from '../../../src/services/registry';
import type { LocalMedia } from '../../../src/types/media';
import { createFakeServices, type FakeServices } from '../../fakes/services';
import {
  buildJpeg,
  buildEsdsBox,
  buildMp4Box,
  buildMp4WithAudio,
  createTemporaryFile,
  GPS_TEXT,
  joinBytes,
  stubPickedPhotos,
  stubPickedVideo,
} from '../../support/mediaFiles';
import { setPlatform } from '../native/support/platform';

let services: FakeServices;
let capturedMedia: LocalMedia[];

beforeEach(() => {
  services = createFakeServices();
  setServices(services);
  stubPickedPhotos(services);
  stubPickedVideo(services);
  capturedMedia = [];
});

function buildOptions(signal = new AbortController().signal) {
  return {
    signal,
    onProgress: jest.fn(),
    onCaptured: (media: LocalMedia[]) => capturedMedia.push(...media),
  };
}

function listFileUris() {
  return [...services.files.bytesByUri.keys()];
}

describe.each([
  ['capturePhotos', options => capturePhotos('camera', 4, options)],
  ['captureVideo', options => captureVideo('camera', options)],
])('%s', (_, captureMedia) => {
  it('removes the GPS data that the compressor copied', async () => {
    await captureMedia(buildOptions());

    const { bytesByUri, getUri } = services.files;
    const bytes = bytesByUri.get(getUri(capturedMedia[0].fileName));
    expect(Buffer.from(bytes).toString()).not.toContain(GPS_TEXT);
  });

  it('leaves files in the media directory only', async () => {
    await captureMedia(buildOptions());

    expect(listFileUris()).toEqual(
      getMediaFileNames(capturedMedia).map(services.files.getUri),
    );
  });

  it('leaves no file when a write fails midway', async () => {
    const { appendBytes } = services.files;
    services.files.appendBytes = async (fileName, bytes) => {
      await appendBytes(fileName, bytes.subarray(0, 1));
      throw new Error('ENOSPC');
    };

    await expect(captureMedia(buildOptions())).rejects.toThrow('ENOSPC');
    expect(listFileUris()).toEqual([]);
  });

  it('discards the result when it is aborted', async () => {
    await captureMedia(buildOptions(AbortSignal.abort()));

    expect([capturedMedia, listFileUris()]).toEqual([[], []]);
  });
});

describe('photo limits', () => {
  it('refuses a photo over 2 MB after compression', async () => {
    services.compressor.compressPhoto.mockResolvedValue(
      buildJpeg([], new Uint8Array(MAX_PHOTO_BYTES)),
    );

    await expect(
      capturePhotos('gallery', 4, buildOptions()),
    ).rejects.toMatchObject({ code: 'photo_too_large' });
  });

  it('keeps the other photos when one is unreadable', async () => {
    stubPickedPhotos(services, 3);
    services.compressor.compressPhoto.mockRejectedValueOnce(
      new Error('unreadable'),
    );

    await expect(capturePhotos('gallery', 4, buildOptions())).rejects.toThrow(
      'unreadable',
    );
    expect(capturedMedia).toHaveLength(2);
  });

  it('keeps only maxCount photos when the picker ignores the limit', async () => {
    stubPickedPhotos(services, 6);

    await expect(
      capturePhotos('gallery', 4, buildOptions()),
    ).rejects.toMatchObject({ code: 'too_many_photos' });
    expect(listFileUris()).toHaveLength(4);
  });
});

describe('video limits', () => {
  it('accepts a video that the camera let run to 61 s', async () => {
    stubPickedVideo(services, { durationS: 61 });

    await captureVideo('camera', buildOptions());

    expect(capturedMedia).toMatchObject([{ kind: 'video', durationS: 61 }]);
  });

  it('refuses a 62 s video before compressing it', async () => {
    stubPickedVideo(services, { durationS: 62 });

    await expect(captureVideo('gallery', buildOptions())).rejects.toMatchObject(
      { code: 'video_too_long' },
    );
    expect(services.compressor.compressVideo).not.toHaveBeenCalled();
  });

  it('refuses a video over 25 MB after compression', async () => {
    stubPickedVideo(services, {
      compressedBytes: new Uint8Array(MAX_VIDEO_BYTES + 1),
    });

    await expect(captureVideo('gallery', buildOptions())).rejects.toMatchObject(
      { code: 'video_too_large' },
    );
  });

  it('keeps a video whose poster cannot be made', async () => {
    services.compressor.createVideoPoster.mockRejectedValue(
      new Error('no frame'),
    );

    await captureVideo('gallery', buildOptions());

    expect(capturedMedia).toMatchObject([{ posterFileName: null }]);
  });
});

describe('a file that the OS cannot decode', () => {
  function buildAsset(name: string, isUndecodable: boolean) {
    return {
      uri: createTemporaryFile(services, name),
      durationS: null,
      isUndecodable,
    };
  }

  it('does not discard the other photos', async () => {
    services.mediaPicker.pickPhotos.mockResolvedValue({
      status: 'picked',
      assets: [buildAsset('damaged.jpg', true), buildAsset('road.jpg', false)],
    });

    await expect(
      capturePhotos('gallery', 4, buildOptions()),
    ).rejects.toMatchObject({ code: 'photo_failed' });
    expect(capturedMedia).toHaveLength(1);
  });

  it('does not reach the video compressor', async () => {
    services.mediaPicker.pickVideo.mockResolvedValue({
      status: 'picked',
      assets: [buildAsset('damaged.mp4', true)],
    });

    await expect(captureVideo('gallery', buildOptions())).rejects.toMatchObject(
      { code: 'video_failed' },
    );
    expect(services.compressor.compressVideo).not.toHaveBeenCalled();
  });
});

describe('video formats', () => {
  const WEBM_HEADER = Uint8Array.of(
    0x1a,
    0x45,
    0xdf,
    0xa3,
    0x9f,
    0x42,
    0x86,
    0x81,
  );

  it.each([
    ['AMR audio', buildMp4WithAudio('samr')],
    ['Opus audio', buildMp4WithAudio('Opus')],
    ['a WebM container', WEBM_HEADER],
    ['MP3 audio', buildMp4WithAudio('mp4a', buildEsdsBox(0x6b))],
  ])('on Android refuses a video with %s', async (_, pickedBytes) => {
    setPlatform('android');
    stubPickedVideo(services, { pickedBytes });

    await expect(captureVideo('gallery', buildOptions())).rejects.toMatchObject(
      { code: 'video_unsupported' },
    );
  });

  it.each([
    ['AAC audio', buildMp4WithAudio('mp4a', buildEsdsBox(0x40))],
    ['no audio', buildMp4Box('moov', buildMp4Box('trak'))],
    [
      'a vendor trailer',
      joinBytes(buildMp4WithAudio('mp4a'), 'not an MP4 box'),
    ],
  ])('on Android accepts a video with %s', async (_, pickedBytes) => {
    setPlatform('android');
    stubPickedVideo(services, { pickedBytes });

    await captureVideo('gallery', buildOptions());

    expect(capturedMedia).toMatchObject([{ kind: 'video' }]);
  });

  it('on iOS leaves Opus audio to the compressor, which re-encodes it', async () => {
    setPlatform('ios');
    stubPickedVideo(services, { pickedBytes: buildMp4WithAudio('Opus') });

    await captureVideo('gallery', buildOptions());

    expect(capturedMedia).toMatchObject([{ kind: 'video' }]);
  });
});

it('repeats a compression that failed in the background', async () => {
  services.compressor.compressVideo.mockImplementationOnce(async () => {
    const [, emitAppState] = AppState.addEventListener.mock.lastCall;
    emitAppState('background');
    throw new Error('export interrupted');
  });

  await captureVideo('camera', buildOptions());

  expect(capturedMedia).toMatchObject([{ kind: 'video' }]);
});
