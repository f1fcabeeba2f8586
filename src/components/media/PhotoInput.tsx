import type { MediaCapture } from '../../hooks/media/useMediaCapture';
import PhotoGrid from './PhotoGrid';
import SourceTiles from './SourceTiles';

type Props = { capture: MediaCapture; size?: 'regular' | 'compact' };

export default function PhotoInput({ capture, size }: Props) {
  const { media, maxPhotoCount, isBusy } = capture;
  const { pendingPhotoCount = 0, pendingSource } = capture.progress;
  const tileCount = media.length + pendingPhotoCount;

  return (
    <>
      {tileCount > 0 && (
        <PhotoGrid
          photos={media}
          pendingCount={pendingPhotoCount}
          isDisabled={isBusy}
          onChange={capture.replaceMedia}
        />
      )}
      {tileCount < maxPhotoCount && (
        <SourceTiles
          kind="photo"
          size={size}
          isDisabled={isBusy}
          pendingSource={pendingSource}
          onSelect={capture.addPhotos}
        />
      )}
    </>
  );
}
