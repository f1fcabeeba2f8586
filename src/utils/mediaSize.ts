import type { LocalMedia } from '../types/media';

export function getTotalBytes(media: LocalMedia[]): number {
  return media.reduce((totalBytes, { bytes }) => totalBytes + bytes, 0);
}
