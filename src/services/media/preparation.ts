import { Platform } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { LocalMedia } from '../../types/media';
import { subscribeToBackground, waitForForeground } from '../appState';
import type { CompressorService, PickedAsset } from '../mediaTypes';
import { getServices } from '../registry';
import { stripJpegMetadata } from './jpegMetadata';
import {
  DURATION_TOLERANCE_S,
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_S,
} from './limits';
import { deleteFiles } from './localMedia';
import { MediaError } from './mediaError';
import { checkAudioCodec } from './mp4Audio';
import { copyMp4WithoutMetadata } from './mp4Metadata';

type CompressionOptions = Parameters<CompressorService['compressVideo']>[1];

/** Deletes the temporary file at `asset.uri`, on failure too. */
export async function preparePhoto(asset: PickedAsset): Promise<LocalMedia> {
  const { compressor, files } = getServices();
  const id = createUuid();
  const fileName = `${id}.jpg`;
  try {
    checkAssetDecodable('photo', asset);
    const jpeg = stripJpegMetadata(await compressor.compressPhoto(asset.uri));
    checkSize('photo', jpeg.length, MAX_PHOTO_BYTES);
    await files.appendBytes(fileName, jpeg);
    return {
      id,
      kind: 'photo',
      fileName,
      posterFileName: null,
      mimeType: 'image/jpeg',
      bytes: jpeg.length,
      durationS: null,
    };
  } catch (error) {
    await deleteFiles([files.getUri(fileName)]);
    throw error;
  } finally {
    await deleteFiles([asset.uri]);
  }
}

/** Deletes the temporary file at `asset.uri`, on failure too. */
export async function prepareVideo(
  asset: PickedAsset,
  options: CompressionOptions,
): Promise<LocalMedia> {
  const { files } = getServices();
  const id = createUuid();
  const fileName = `${id}.mp4`;
  const temporaryUris = [asset.uri];
  try {
    checkAssetDecodable('video', asset);
    checkVideoDuration(asset.durationS);
    // Android's compressor copies audio as it is, and labels every codec as AAC.
    if (Platform.OS === 'android') {
      await checkAudioCodec(asset.uri);
    }
    const compressedUri = await compressVideoInForeground(asset.uri, options);
    temporaryUris.push(compressedUri);
    const bytes = await files.getSizeBytes(compressedUri);
    checkSize('video', bytes, MAX_VIDEO_BYTES);
    await copyMp4WithoutMetadata(compressedUri, fileName);
    return {
      id,
      kind: 'video',
      fileName,
      // The video is usable without a local preview frame.
      posterFileName: await savePoster(compressedUri, id).catch(() => null),
      mimeType: 'video/mp4',
      bytes,
      durationS: asset.durationS,
    };
  } catch (error) {
    await deleteFiles([files.getUri(fileName)]);
    throw error;
  } finally {
    await deleteFiles(temporaryUris);
  }
}

/** Moves the temporary file at `uri`, or deletes it on failure. */
export async function prepareVoiceNote(
  uri: string,
  durationS: number,
): Promise<LocalMedia> {
  const { files } = getServices();
  const id = createUuid();
  const fileName = `${id}.m4a`;
  try {
    const bytes = await files.getSizeBytes(uri);
    await files.moveFile(uri, fileName);
    return {
      id,
      kind: 'audio',
      fileName,
      posterFileName: null,
      mimeType: 'audio/mp4',
      bytes,
      durationS,
    };
  } catch (error) {
    await deleteFiles([uri]);
    throw error;
  }
}

/** iOS ends an export in the background, so that one is repeated on return. */
async function compressVideoInForeground(
  uri: string,
  options: CompressionOptions,
): Promise<string> {
  let wasInterrupted = false;
  const unsubscribe = subscribeToBackground(() => {
    wasInterrupted = true;
  });
  try {
    return await getServices().compressor.compressVideo(uri, options);
  } catch (error) {
    if (!wasInterrupted || options.signal.aborted) {
      throw error;
    }
    await waitForForeground();
    return compressVideoInForeground(uri, options);
  } finally {
    unsubscribe();
  }
}

async function savePoster(videoUri: string, mediaId: string): Promise<string> {
  const { compressor, files } = getServices();
  const fileName = `${mediaId}-poster.jpg`;
  await files.moveFile(await compressor.createVideoPoster(videoUri), fileName);
  return fileName;
}

function checkAssetDecodable(
  kind: 'photo' | 'video',
  asset: PickedAsset,
): void {
  if (asset.isUndecodable) {
    throw new MediaError(
      `${kind}_failed`,
      `cannot decode ${kind} ${asset.uri}`,
    );
  }
}

function checkSize(kind: 'photo' | 'video', bytes: number, maxBytes: number) {
  if (bytes > maxBytes) {
    throw new MediaError(
      `${kind}_too_large`,
      `${kind} size ${bytes} bytes exceeds limit ${maxBytes}`,
    );
  }
}

function checkVideoDuration(durationS: number | null) {
  // Inclusive, because Android truncates durationS: 62 can stand for 62.9.
  const limitS = MAX_VIDEO_DURATION_S + DURATION_TOLERANCE_S;
  if (durationS !== null && durationS >= limitS) {
    throw new MediaError(
      'video_too_long',
      `durationS ${durationS} exceeds limit ${MAX_VIDEO_DURATION_S}`,
    );
  }
}
