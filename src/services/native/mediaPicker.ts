import BlobUtil from 'react-native-blob-util';
import {
  launchCamera,
  launchImageLibrary,
  type CameraOptions,
  type ImageLibraryOptions,
  type ImagePickerResponse,
} from 'react-native-image-picker';
import type {
  MediaPickerService,
  MediaSource,
  PickResult,
} from '../mediaTypes';
import { getCachePath, PICKER_FILE_PREFIX } from './filePaths';

const { fs } = BlobUtil;

async function listPickerFileNames(): Promise<string[]> {
  const fileNames = await fs.ls(fs.dirs.CacheDir);
  return fileNames.filter(name => name.startsWith(PICKER_FILE_PREFIX));
}

/** Android leaves extra cache copies of each gallery pick, GPS metadata included. */
async function deletePickerFilesExcept(retainedNames: string[]): Promise<void> {
  const fileNames = await listPickerFileNames();
  await Promise.allSettled(
    fileNames
      .filter(name => !retainedNames.includes(name))
      .map(name => fs.unlink(getCachePath(name))),
  );
}

function parseResponse(response: ImagePickerResponse): PickResult {
  const { didCancel, errorCode, assets = [] } = response;
  if (didCancel) {
    return { status: 'cancelled' };
  }
  if (errorCode) {
    const reason = errorCode === 'others' ? 'other' : errorCode;
    return { status: 'failed', reason };
  }
  // A file that the OS cannot decode has no width.
  const pickedAssets = assets.flatMap(({ uri, width = 0, duration = null }) =>
    uri ? [{ uri, durationS: duration, isUndecodable: width <= 0 }] : [],
  );
  return pickedAssets.length > 0 && pickedAssets.length === assets.length
    ? { status: 'picked', assets: pickedAssets }
    : { status: 'failed', reason: 'other' };
}

async function pickMedia(
  source: MediaSource,
  options: CameraOptions & ImageLibraryOptions,
): Promise<PickResult> {
  const earlierNames = await listPickerFileNames();
  const launchPicker = source === 'camera' ? launchCamera : launchImageLibrary;
  const result = parseResponse(
    await launchPicker({ ...options, presentationStyle: 'fullScreen' }),
  );
  const assets = result.status === 'picked' ? result.assets : [];
  await deletePickerFilesExcept([
    ...earlierNames,
    ...assets.map(({ uri }) => uri.slice(uri.lastIndexOf('/') + 1)),
  ]);
  return result;
}

export const mediaPicker: MediaPickerService = {
  pickPhotos: (source, maxCount) =>
    pickMedia(source, { mediaType: 'photo', selectionLimit: maxCount }),

  pickVideo: (source, maxDurationS) =>
    pickMedia(source, {
      mediaType: 'video',
      durationLimit: maxDurationS,
      // Android treats every other quality as low.
      videoQuality: 'high',
      // Skips an iOS transcoding pass that the compressor would repeat.
      assetRepresentationMode: 'current',
    }),
};
