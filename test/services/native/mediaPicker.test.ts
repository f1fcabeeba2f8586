import { launchCamera, launchImageLibrary } from 'react-native-image-picker';
import { mediaPicker } from '../../../src/services/native/mediaPicker';
import { storedFiles } from './support/blobUtilMock';

jest.mock('react-native-blob-util', () => require('./support/blobUtilMock'));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

const PICKED_PATH = '/cache/rn_image_picker_lib_temp_picked';
const COPY_PATH = '/cache/rn_image_picker_lib_temp_copy';
const asset = { uri: 'file://' + PICKED_PATH, width: 4128 };

it('returns a camera photo without a duration', async () => {
  launchCamera.mockResolvedValue({ assets: [asset] });

  expect(await mediaPicker.pickPhotos('camera', 1)).toEqual({
    status: 'picked',
    assets: [{ uri: asset.uri, durationS: null, isUndecodable: false }],
  });
});

it('limits the gallery selection to maxCount', async () => {
  launchImageLibrary.mockResolvedValue({ assets: [asset] });

  await mediaPicker.pickPhotos('gallery', 3);

  expect(launchImageLibrary.mock.lastCall[0]).toMatchObject({
    mediaType: 'photo',
    selectionLimit: 3,
  });
});

it('gives the camera its duration limit in seconds', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  await mediaPicker.pickVideo('camera', 60);

  expect(launchCamera.mock.lastCall[0]).toMatchObject({
    mediaType: 'video',
    durationLimit: 60,
  });
});

it('returns the duration of a gallery video that exceeds the limit', async () => {
  launchImageLibrary.mockResolvedValue({
    assets: [{ ...asset, duration: 95 }],
  });

  const result = await mediaPicker.pickVideo('gallery', 60);

  expect(result.assets[0].durationS).toBe(95);
});

it('reports a cancellation', async () => {
  launchCamera.mockResolvedValue({ didCancel: true });

  expect(await mediaPicker.pickPhotos('camera', 1)).toEqual({
    status: 'cancelled',
  });
});

it.each([
  ['camera_unavailable', 'camera_unavailable'],
  ['permission', 'permission'],
  ['others', 'other'],
])('maps the error code %s to %s', async (errorCode, reason) => {
  launchCamera.mockResolvedValue({ errorCode });

  expect(await mediaPicker.pickPhotos('camera', 1)).toEqual({
    status: 'failed',
    reason,
  });
});

it.each([
  ['no asset', []],
  ['an asset without a URI', [{ width: 10 }]],
])('fails on a response with %s', async (_description, assets) => {
  launchImageLibrary.mockResolvedValue({ assets });

  expect(await mediaPicker.pickPhotos('gallery', 4)).toEqual({
    status: 'failed',
    reason: 'other',
  });
});

it.each([0, -1, undefined])(
  'marks only the asset with width %s as undecodable',
  async width => {
    launchImageLibrary.mockResolvedValue({
      assets: [asset, { ...asset, width }],
    });

    const { assets } = await mediaPicker.pickPhotos('gallery', 4);

    expect(assets).toMatchObject([
      { isUndecodable: false },
      { isUndecodable: true },
    ]);
  },
);

it('deletes the extra cache copies of a pick', async () => {
  launchImageLibrary.mockImplementation(async () => {
    storedFiles.set(COPY_PATH, Buffer.of(1)).set(PICKED_PATH, Buffer.of(1));
    return { assets: [asset] };
  });

  await mediaPicker.pickVideo('gallery', 60);

  expect([...storedFiles.keys()]).toEqual([PICKED_PATH]);
});

it('keeps the file of an earlier pick', async () => {
  storedFiles.set(PICKED_PATH, Buffer.of(1));
  launchCamera.mockResolvedValue({ didCancel: true });

  await mediaPicker.pickPhotos('camera', 1);

  expect(storedFiles.has(PICKED_PATH)).toBe(true);
});
