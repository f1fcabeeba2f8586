import type { LocalMedia } from '../../types/media';
import type {
  MediaSource,
  PickedAsset,
  PickResult,
  RecordingProgress,
} from '../mediaTypes';
import { getServices } from '../registry';
import { MAX_VIDEO_DURATION_S } from './limits';
import { deleteFiles, deleteLocalMedia } from './localMedia';
import { MediaError } from './mediaError';
import { preparePhoto, prepareVideo } from './preparation';
import { recordVoiceNote } from './recording';

type CaptureOptions<Progress> = {
  signal: AbortSignal;
  onProgress(progress: Progress): void;
  /** Not called when the user cancels. */
  onCaptured(media: LocalMedia[]): void;
};

/**
 * Progress is the number of photos being prepared. If some fail, the others
 * are still delivered, and the promise then rejects with the first error.
 */
export async function capturePhotos(
  source: MediaSource,
  maxCount: number,
  options: CaptureOptions<number>,
): Promise<void> {
  const pickedAssets = await pickAssets(source, () =>
    getServices().mediaPicker.pickPhotos(source, maxCount),
  );
  const assets = pickedAssets.slice(0, maxCount);
  options.onProgress(assets.length);
  await deleteFiles(pickedAssets.slice(maxCount).map(asset => asset.uri));

  const photos: LocalMedia[] = [];
  const errors: unknown[] = [];
  // In sequence: decoding several camera photos at once exhausts memory.
  for (const asset of assets) {
    try {
      photos.push(await preparePhoto(asset));
    } catch (error) {
      errors.push(error);
    }
  }
  await deliverMediaUnlessAborted(photos, options);

  if (errors.length > 0) {
    throw errors[0];
  }
  if (pickedAssets.length > maxCount) {
    throw new MediaError(
      'too_many_photos',
      `photo count ${pickedAssets.length} exceeds maxCount ${maxCount}`,
    );
  }
}

/** Progress is the compressed fraction, from 0 to 1. */
export async function captureVideo(
  source: MediaSource,
  options: CaptureOptions<number>,
): Promise<void> {
  const { signal, onProgress } = options;
  const [asset] = await pickAssets(source, () =>
    getServices().mediaPicker.pickVideo(source, MAX_VIDEO_DURATION_S),
  );
  if (!asset) {
    return;
  }
  onProgress(0);
  try {
    const video = await prepareVideo(asset, { signal, onProgress });
    await deliverMediaUnlessAborted([video], options);
  } catch (error) {
    if (!signal.aborted) {
      throw error;
    }
  }
}

/** Aborting `signal` ends the recording and delivers it. */
export async function captureVoiceNote({
  signal,
  onProgress,
  onCaptured,
}: CaptureOptions<RecordingProgress>): Promise<void> {
  await requirePermission('microphone');
  if (!signal.aborted) {
    onProgress({ elapsedMs: 0, level: 0 });
    onCaptured([await recordVoiceNote(signal, onProgress)]);
  }
}

async function requirePermission(name: 'camera' | 'microphone') {
  const status = await getServices().permissions.requestPermission(name);
  if (status !== 'granted') {
    throw new MediaError(`${name}_${status}`, `${name} permission ${status}`);
  }
}

async function pickAssets(
  source: MediaSource,
  launchPicker: () => Promise<PickResult>,
): Promise<PickedAsset[]> {
  if (source === 'camera') {
    await requirePermission('camera');
  }
  const result = await launchPicker();
  if (result.status === 'failed') {
    const isCameraBlocked =
      source === 'camera' && result.reason === 'permission';
    throw new MediaError(
      isCameraBlocked ? 'camera_blocked' : `${source}_unavailable`,
      `${source} picker failed with reason ${result.reason}`,
    );
  }
  return result.status === 'picked' ? result.assets : [];
}

async function deliverMediaUnlessAborted(
  media: LocalMedia[],
  { signal, onCaptured }: CaptureOptions<number>,
) {
  if (signal.aborted) {
    await deleteLocalMedia(media);
  } else if (media.length > 0) {
    onCaptured(media);
  }
}
