import { BYTES_PER_MB } from '../../utils/formatQuantity';

export const MAX_PHOTO_COUNT = 4;
export const MAX_PHOTO_BYTES = 2 * BYTES_PER_MB;
export const MAX_VIDEO_BYTES = 25 * BYTES_PER_MB;
export const MAX_VIDEO_DURATION_S = 60;
export const MIN_VOICE_NOTE_DURATION_S = 1;
export const MAX_VOICE_NOTE_DURATION_S = 120;
/** Cameras overshoot their limit. The server allows the same tolerance. */
export const DURATION_TOLERANCE_S = 2;
