import type { MediaSource, PickedAsset, PickResult } from '../mediaTypes';
import { getServices } from '../registry';
import { MAX_VIDEO_DURATION_S } from './limits';
import { MediaError } from './mediaError';

export async function requirePermission(
  name: 'camera' | 'microphone',
): Promise<void> {
  const status = await getServices().permissions.requestPermission(name);
  if (status !== 'granted') {
    throw new MediaError(`${name}_${status}`, `${name} permission ${status}`);
  }
}

/** Resolves an empty list if the user cancels. */
export function pickPhotos(
  source: MediaSource,
  maxCount: number,
): Promise<PickedAsset[]> {
  const { mediaPicker } = getServices();
  return pickAssets(source, () => mediaPicker.pickPhotos(source, maxCount));
}

/** Resolves undefined if the user cancels. */
export async function pickVideo(
  source: MediaSource,
): Promise<PickedAsset | undefined> {
  const { mediaPicker } = getServices();
  const [asset] = await pickAssets(source, () =>
    mediaPicker.pickVideo(source, MAX_VIDEO_DURATION_S),
  );
  return asset;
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
