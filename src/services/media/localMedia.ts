import type { LocalMedia } from '../../types/media';
import { getServices } from '../registry';

/** Lists every file in the media directory that belongs to `media`. */
export function getMediaFileNames(media: LocalMedia[]): string[] {
  return media.flatMap(({ fileName, posterFileName }) =>
    posterFileName ? [fileName, posterFileName] : [fileName],
  );
}

/** Never rejects: a leftover file must not fail the caller's operation. */
export async function deleteFiles(uris: string[]): Promise<void> {
  const { files } = getServices();
  await Promise.allSettled(uris.map(uri => files.deleteFile(uri)));
}

export async function deleteLocalMedia(media: LocalMedia[]): Promise<void> {
  const { files } = getServices();
  await deleteFiles(getMediaFileNames(media).map(name => files.getUri(name)));
}
