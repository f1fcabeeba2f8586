import type {
  MediaPickerService,
  PickedAsset,
  PickResult,
} from '../../../src/services/mediaTypes';
import { copyIllustration, loadVideo } from './blobs';

const CAMERA_PHOTOS = [
  'flooding.jpg',
  'drainage.jpg',
  'road.jpg',
  'waste_dumping.jpg',
];
const CAMERA_VIDEO = 'flooding.mp4';

function chooseFiles(accept: string, multiple: boolean): Promise<string[]> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    Object.assign(input, { type: 'file', hidden: true, accept, multiple });
    input.onchange = input.oncancel = () => {
      resolve([...(input.files ?? [])].map(file => URL.createObjectURL(file)));
      input.remove();
    };
    document.body.append(input);
    input.click();
  });
}

async function createVideoAsset(uri: string): Promise<PickedAsset> {
  const video = await loadVideo(uri).catch(() => null);
  return { uri, durationS: video?.duration ?? null };
}

function createPickResult(assets: PickedAsset[]): PickResult {
  return assets.length ? { status: 'picked', assets } : { status: 'cancelled' };
}

/** The camera returns the illustrations in turn; the gallery is a file input. */
export function createMediaPicker(): MediaPickerService {
  let photoCount = 0;

  function takePhoto(): Promise<string> {
    return copyIllustration(CAMERA_PHOTOS[photoCount++ % CAMERA_PHOTOS.length]);
  }

  return {
    async pickPhotos(source, maxCount) {
      const uris =
        source === 'camera'
          ? [await takePhoto()]
          : await chooseFiles('image/*', maxCount > 1);
      return createPickResult(uris.map(uri => ({ uri, durationS: null })));
    },
    async pickVideo(source) {
      const uris =
        source === 'camera'
          ? [await copyIllustration(CAMERA_VIDEO)]
          : await chooseFiles('video/*', false);
      return createPickResult(await Promise.all(uris.map(createVideoAsset)));
    },
  };
}
