/**
 * A compressed, metadata-free file in the app's media directory. It is stored
 * in drafts and the outbox, so a change to it needs a new format version.
 */
export type LocalMedia = {
  /** The id that the file is uploaded under. */
  id: string;
  kind: 'photo' | 'video' | 'audio';
  /** Relative, because the iOS container path changes with each app update. */
  fileName: string;
  /** A video's local preview frame. It is never uploaded. */
  posterFileName: string | null;
  mimeType: string;
  bytes: number;
  durationS: number | null;
};
