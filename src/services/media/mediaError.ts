export type MediaErrorCode =
  | 'camera_denied'
  | 'camera_blocked'
  | 'camera_unavailable'
  | 'gallery_unavailable'
  | 'microphone_denied'
  | 'microphone_blocked'
  | 'too_many_photos'
  | 'photo_too_large'
  | 'photo_failed'
  | 'video_too_large'
  | 'video_too_long'
  | 'video_unsupported'
  | 'video_failed'
  | 'recording_too_short'
  | 'recording_failed';

/** A capture or preparation failure that has its own message for the user. */
export class MediaError extends Error {
  readonly code: MediaErrorCode;

  constructor(code: MediaErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}
