import type { LocalMedia } from '../../types/media';
import Thumbnail from '../reports/Thumbnail';
import { resolveLocalMedia } from './displayMedia';

type Props = { media: LocalMedia; size: number };

export default function LocalMediaThumbnail({ media, size }: Props) {
  const { uri, previewUri } = resolveLocalMedia(media);

  return (
    <Thumbnail
      kind={media.kind}
      uri={media.kind === 'photo' ? uri : previewUri}
      durationS={media.durationS}
      style={{ width: size, height: size }}
    />
  );
}
