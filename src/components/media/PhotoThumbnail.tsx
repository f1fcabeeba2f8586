import type { ComponentProps } from 'react';
import type { MediaResponse } from '../../api/generated';
import { resolveRemoteMedia } from './displayMedia';
import PhotoTile from './PhotoTile';

type Props = Omit<ComponentProps<typeof PhotoTile>, 'photo'> & {
  photo: MediaResponse;
};

/** A `PhotoTile` for a photo on the server. */
export default function PhotoThumbnail({ photo, ...tileProps }: Props) {
  return <PhotoTile photo={resolveRemoteMedia(photo)} {...tileProps} />;
}
