import {
  MAX_PHOTO_BYTES,
  MAX_VIDEO_BYTES,
  MAX_VIDEO_DURATION_S,
} from '../../services/media/limits';
import type { MediaErrorCode } from '../../services/media/mediaError';
import { formatBytes } from '../../utils/formatQuantity';

type MediaErrorText = {
  title: string;
  message: string;
  actions?: ('gallery' | 'settings')[];
};

const PHOTO_LIMIT = formatBytes(MAX_PHOTO_BYTES);
const VIDEO_LIMIT = formatBytes(MAX_VIDEO_BYTES);

export const MEDIA_ERROR_TEXT: Record<MediaErrorCode, MediaErrorText> = {
  camera_denied: {
    title: 'Camera not allowed',
    message:
      'Dawuro needs the camera only to show the problem. Try again and allow it, or use your gallery.',
    actions: ['gallery', 'settings'],
  },
  camera_blocked: {
    title: 'Camera is turned off',
    message:
      'Dawuro needs the camera only to show the problem. Turn it on in Settings, or use your gallery.',
    actions: ['gallery', 'settings'],
  },
  camera_unavailable: {
    title: 'The camera did not open',
    message: 'Try again, or use your gallery.',
    actions: ['gallery'],
  },
  gallery_unavailable: {
    title: 'The gallery did not open',
    message: 'Try again, or use the camera.',
  },
  microphone_denied: {
    title: 'Microphone not allowed',
    message:
      'Dawuro listens only while you record. Try again and allow it, or add a photo from your gallery.',
    actions: ['gallery', 'settings'],
  },
  microphone_blocked: {
    title: 'Microphone is turned off',
    message:
      'Dawuro listens only while you record. Turn it on in Settings, or add a photo from your gallery.',
    actions: ['gallery', 'settings'],
  },
  too_many_photos: {
    title: 'Too many photos',
    message: 'The first ones were added. The rest were left out.',
  },
  photo_too_large: {
    title: 'This photo is too large',
    message: `A photo can be up to ${PHOTO_LIMIT}. Try another one.`,
  },
  photo_failed: {
    title: 'A photo could not be added',
    message: 'Try another one, and check that your phone has free space.',
  },
  video_too_large: {
    title: 'This video is too large',
    message: `A video can be up to ${VIDEO_LIMIT}. Try a shorter one.`,
  },
  video_too_long: {
    title: 'This video is too long',
    message: `A video can be up to ${MAX_VIDEO_DURATION_S} seconds. Trim it in your gallery, or record a new one.`,
  },
  video_unsupported: {
    title: 'This kind of video cannot be added',
    message:
      'It would not play on other phones. Choose another one, or record a new one.',
  },
  video_failed: {
    title: 'The video could not be added',
    message: 'Try another one, and check that your phone has free space.',
  },
  recording_too_short: {
    title: 'That was too short',
    message: 'Tap once to start, say what is wrong, then tap again to stop.',
  },
  recording_failed: {
    title: 'Recording did not work',
    message: 'A call or another app may be using the microphone. Try again.',
  },
};
