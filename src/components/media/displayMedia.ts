import type { MediaResponse } from '../../api/generated';
import { resolveApiUrl } from '../../api/urls';
import { getServices } from '../../services/registry';
import type { LocalMedia } from '../../types/media';

/** What the players and viewers need of a file on the server or the phone. */
export type DisplayMedia = {
  id: string;
  uri: string;
  /** A remote photo's thumbnail or a video's poster. */
  previewUri: string | null;
  durationS: number | null;
  bytes: number;
  isRemote: boolean;
};

export const MEDIA_ASPECT_RATIO = 5 / 3;

export function resolveRemoteMedia(media: MediaResponse): DisplayMedia {
  return {
    ...media,
    uri: resolveApiUrl(media.remoteUrl),
    previewUri: media.thumbUrl && resolveApiUrl(media.thumbUrl),
    isRemote: true,
  };
}

export function resolveLocalMedia(media: LocalMedia): DisplayMedia {
  const { files } = getServices();
  return {
    ...media,
    uri: files.getUri(media.fileName),
    previewUri: media.posterFileName && files.getUri(media.posterFileName),
    isRemote: false,
  };
}
